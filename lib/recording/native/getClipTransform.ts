import { getRectCenter, type Rect, type Size } from '@/core/math/geometry';
import type { Transform } from '@/overlays/painter/types';

/**
 * Places a clip's image, centred on the origin, where the pose camera's image is `cameraRect`. A clip of another
 * shape is a centre crop of the same sensor, so it is fitted inside: filling would shift the body off the overlay.
 */
export function getClipTransform(clipSize: Size, rotationDeg: number, cameraRect: Rect): Transform {
  const isSideways = rotationDeg % 180 !== 0;
  const [width, height] = isSideways ? [clipSize.height, clipSize.width] : [clipSize.width, clipSize.height];
  const scale = Math.min(cameraRect.width / width, cameraRect.height / height);
  return { ...getRectCenter(cameraRect), rotationDeg, scale };
}
