import type { Rect } from '@/core/math/geometry';

/** Stage units per metre on the path. */
export const PATH_SCALE = 170;
export const RUNNER_X = 205;
export const HORIZON_Y = 520;
export const SHORE_Y = 618;
export const PATH_TOP_Y = 690;
export const PATH_BOTTOM_Y = 830;

/** Calls `draw` for each item of an endless row that is within one `spacing` of `bounds`. */
export function repeatAcross(
  bounds: Rect,
  scrollX: number,
  spacing: number,
  draw: (x: number, index: number) => void,
): void {
  const lastIndex = Math.ceil((bounds.x + bounds.width + scrollX) / spacing);
  for (let index = Math.floor((bounds.x + scrollX) / spacing); index <= lastIndex; index++)
    draw(index * spacing - scrollX, index);
}
