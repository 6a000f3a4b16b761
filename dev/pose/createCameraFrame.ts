import type { CameraOrientation, Frame } from 'react-native-vision-camera';

import type { Size } from '@/core/math/geometry';

/** Tightly packed RGBA pixels. */
export interface Bitmap extends Size {
  pixels: Uint32Array<ArrayBuffer>;
}

export interface BufferLayout {
  pixelFormat?: 'rgb-rgba-8-bit' | 'rgb-bgra-8-bit';
  paddingPx?: number;
  hasMirroredPixels?: boolean;
  orientation?: CameraOrientation;
}

const CLOCKWISE_TURN_COUNTS: Record<CameraOrientation, number> = { up: 0, right: 1, down: 2, left: 3 };
const PADDING_COLOR = 0xffffffff;

export function createBitmap({ width, height }: Size, getPixel: (x: number, y: number) => number): Bitmap {
  const pixels = new Uint32Array(width * height).map((_, index) =>
    getPixel(index % width, Math.floor(index / width)),
  );
  return { width, height, pixels };
}

function rotateClockwise({ width, height, pixels }: Bitmap): Bitmap {
  return createBitmap({ width: height, height: width }, (x, y) => pixels[(height - 1 - x) * width + y]);
}

function mirrorBitmap({ width, height, pixels }: Bitmap): Bitmap {
  return createBitmap({ width, height }, (x, y) => pixels[y * width + width - 1 - x]);
}

function swapRedAndBlue(pixel: number): number {
  return (pixel & 0xff00ff00) | ((pixel & 0xff) << 16) | ((pixel >> 16) & 0xff);
}

/** Returns the frame in which VisionCamera with `mirrorMode="on"` would deliver an upright, unmirrored scene. */
export function createCameraFrame(
  scene: Bitmap,
  {
    pixelFormat = 'rgb-rgba-8-bit',
    paddingPx = 0,
    hasMirroredPixels = false,
    orientation = 'up',
  }: BufferLayout = {},
): Frame {
  let bitmap = hasMirroredPixels ? mirrorBitmap(scene) : scene;
  for (let turn = 0; turn < CLOCKWISE_TURN_COUNTS[orientation]; turn++) bitmap = rotateClockwise(bitmap);
  const { width, height } = bitmap;
  const pixels = pixelFormat === 'rgb-bgra-8-bit' ? bitmap.pixels.map(swapRedAndBlue) : bitmap.pixels;
  const stridePx = width + paddingPx;
  const rows = new Uint32Array(stridePx * height).fill(PADDING_COLOR);
  for (let y = 0; y < height; y++) rows.set(pixels.subarray(y * width, (y + 1) * width), y * stridePx);
  return {
    width,
    height,
    bytesPerRow: stridePx * 4,
    pixelFormat,
    orientation,
    isMirrored: !hasMirroredPixels,
    // Android omits the padding of the last row.
    getPixelBuffer: () => (paddingPx > 0 ? rows.buffer.slice(0, -paddingPx * 4) : rows.buffer),
  } as Frame;
}
