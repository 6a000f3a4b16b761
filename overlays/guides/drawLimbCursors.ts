import { COLORS, PLAYER_COLORS } from '@/constants/theme';
import { JOINTS, SIDES } from '@/core/pose/keypoints';
import type { ActivityContext, SessionPlayer } from '@/core/session/types';

import type { Painter } from '../painter/types';

const CURSORS = { hands: { joint: 'wrist', radius: 15 }, feet: { joint: 'ankle', radius: 10 } } as const;

/** A single player's cursors are cyan, because red marks misses and hazards. */
export function getCursorColor({ players }: Pick<ActivityContext, 'players'>, playerIndex: number): string {
  return players.length === 1 ? COLORS.secondPlayer : PLAYER_COLORS[playerIndex];
}

/** Marks each of the player's hands or feet that the tracker sees. */
export function drawLimbCursors(
  painter: Painter,
  { pose, displayPose, body }: SessionPlayer,
  limbs: keyof typeof CURSORS,
  color: string,
): void {
  if (!pose || !displayPose || !body) return;
  const { joint, radius } = CURSORS[limbs];
  for (const side of SIDES) {
    if (!body[limbs][side].isVisible) continue;
    const center = displayPose[JOINTS[side][joint]];
    painter.drawCircle(center, radius * 1.7, { fill: color, opacity: 0.25 });
    painter.drawCircle(center, radius, { fill: COLORS.text, stroke: color, strokeWidth: radius / 3 });
  }
}
