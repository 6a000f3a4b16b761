import type { Point } from '@/core/math/geometry';

import type { Scene } from '../types';

/** 96 points on a stage that fills the smallest phone. */
export const MAIN_NUMBER_SIZE = 144;
/** Four digits at `MAIN_NUMBER_SIZE`. */
export const MAIN_NUMBER_WIDTH = 392;
/** Keeps the top row clear of the Pause button and the recording badge. */
export const TOP_ROW_MARGIN = 84;
const TOP_NUMBER_OFFSET = 66;
const PULSE_MARGIN = 14;

export function getTopSlotWidth({ safeArea }: Scene, slotCount: number): number {
  return (safeArea.width - 2 * TOP_ROW_MARGIN) / slotCount;
}

export function getTopNumberCenter({ session, safeArea }: Scene): Point {
  return { x: session.stage.width / 2, y: safeArea.y + TOP_NUMBER_OFFSET };
}

/** Returns one of two players' part of the top row, beside a centre column of `centerWidth`. */
export function getPlayerSlot(
  scene: Scene,
  playerIndex: number,
  centerWidth: number,
): Point & { maxWidth: number } {
  const { x, y } = getTopNumberCenter(scene);
  const maxWidth = Math.min(MAIN_NUMBER_WIDTH, getTopSlotWidth(scene, 2) - centerWidth / 2 - PULSE_MARGIN);
  return { x: x + ((playerIndex === 0 ? -1 : 1) * (centerWidth + maxWidth)) / 2, y, maxWidth };
}
