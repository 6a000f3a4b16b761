import type { Rect } from '@/core/math/geometry';

import type { Scene } from './types';

/** Returns the player's part of `scene.bounds`. Two players split it at the stage's centre. */
export function getPlayerBounds({ bounds, session }: Scene, playerIndex: number): Rect {
  if (session.players.length === 1) return bounds;
  const centerX = session.stage.width / 2;
  return playerIndex === 0
    ? { ...bounds, width: centerX - bounds.x }
    : { ...bounds, x: centerX, width: bounds.x + bounds.width - centerX };
}
