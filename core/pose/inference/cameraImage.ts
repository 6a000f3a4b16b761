import type { Point } from '@/core/math/geometry';

import type { CameraImage } from './types';

/** Returns the width of the upright image divided by its height. */
export function getAspectRatio(image: CameraImage): number {
  'worklet';
  return image.rotationDeg % 180 === 0 ? image.width / image.height : image.height / image.width;
}

/** Maps a point of the upright, unmirrored image, in image heights, to buffer pixels. */
export function projectToBuffer(image: CameraImage, point: Point): Point {
  'worklet';
  const widthFraction = point.x / getAspectRatio(image);
  const x = image.isMirrored ? 1 - widthFraction : widthFraction;
  const { y } = point;
  switch (image.rotationDeg) {
    case 0:
      return { x: x * image.width, y: y * image.height };
    case 90:
      return { x: y * image.width, y: (1 - x) * image.height };
    case 180:
      return { x: (1 - x) * image.width, y: (1 - y) * image.height };
    case 270:
      return { x: (1 - y) * image.width, y: x * image.height };
  }
}
