import type { Dancer, PartyState } from '@/core/activities/party/types';
import type { Point } from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';
import type { SessionPlayer } from '@/core/session/types';

import type { TextStyle } from '../painter/types';
import type { Scene } from '../types';
import { getLane } from './getLane';

/** A player whose position on the stage is known. */
export interface DancerView {
  player: SessionPlayer;
  dancer: Dancer;
  anchor: Point;
  bodyHeight: number;
}

const MAX_LABEL_WIDTH = 360;
const LANE_CLEARANCE = 36;
/** Two players have their combo and star meter at the bottom. */
const METER_CLEARANCE = 130;

export function getDancerView({ session }: Scene<PartyState>, player: SessionPlayer): DancerView | null {
  const dancer = session.state.dancers[player.index];
  const { anchor } = dancer;
  return anchor && player.body && { player, dancer, anchor, bodyHeight: player.body.bodyHeight };
}

/** Draws `text` over the body, `drop` body heights below the shoulders and inside the player's area. */
export function drawBodyLabel(
  scene: Scene<PartyState>,
  { player: { area }, anchor, bodyHeight }: DancerView,
  text: string,
  drop: number,
  style: TextStyle,
): void {
  const { session, safeArea } = scene;
  const maxY =
    session.players.length === 1
      ? getLane(scene).rect.y - LANE_CLEARANCE
      : safeArea.y + safeArea.height - METER_CLEARANCE;
  const center = {
    x: clamp(anchor.x, area.x + MAX_LABEL_WIDTH / 2, area.x + area.width - MAX_LABEL_WIDTH / 2),
    y: Math.min(anchor.y + drop * bodyHeight, maxY),
  };
  scene.painter.drawText(text, center, { ...style, maxWidth: MAX_LABEL_WIDTH, hasOutline: true });
}
