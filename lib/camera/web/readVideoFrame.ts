import type { CameraImage } from '@/core/pose/inference/types';

/** A phone's browser reports the camera's orientation instead of turning the pixels. */
interface OrientedVideoFrame extends VideoFrame {
  rotation?: CameraImage['rotationDeg'];
  flip?: boolean;
}

let buffer = new ArrayBuffer(0);

/** Closes `frame`, which returns it to the camera. The image is valid until the next call. */
export async function readVideoFrame(frame: OrientedVideoFrame): Promise<CameraImage> {
  const { rotation = 0, flip = false } = frame;
  const { width, height } = frame.visibleRect!;
  const bytesPerRow = width * 4;
  if (buffer.byteLength !== bytesPerRow * height) buffer = new ArrayBuffer(bytesPerRow * height);
  await frame.copyTo(buffer, { format: 'RGBA' }).finally(() => frame.close());
  return {
    buffer,
    width,
    height,
    bytesPerRow,
    channelOrder: 'rgba',
    rotationDeg: rotation,
    isMirrored: flip,
  };
}
