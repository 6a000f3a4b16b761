import type { CameraOrientation, Frame } from 'react-native-vision-camera';

import type { CameraImage } from '@/core/pose/inference/types';

/** `Frame.orientation` tells how the pixels are turned; these clockwise rotations undo that. */
const UPRIGHT_ROTATIONS_DEG: Record<CameraOrientation, CameraImage['rotationDeg']> = {
  up: 0,
  left: 90,
  down: 180,
  right: 270,
};

/** Describes an RGB frame of a camera with `mirrorMode="on"`. Valid until the frame is disposed. */
export function toCameraImage(frame: Frame): CameraImage {
  'worklet';
  return {
    buffer: frame.getPixelBuffer(),
    width: frame.width,
    height: frame.height,
    bytesPerRow: frame.bytesPerRow,
    channelOrder: frame.pixelFormat === 'rgb-bgra-8-bit' ? 'bgra' : 'rgba',
    rotationDeg: UPRIGHT_ROTATIONS_DEG[frame.orientation],
    // The flag means that mirroring is still to be done: iOS mirrors the pixels, Android sets the flag.
    isMirrored: !frame.isMirrored,
  };
}
