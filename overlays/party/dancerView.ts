import { clamp } from '@/core/math/scalar';

import { getLane } from './getLane';

/** A player whose position on the stage is known. */

const MAX_LABEL_WIDTH = 360;
const LANE_CLEARANCE = 36;

export function getDancerView({ session }, player) {
  const dancer = session.state.dancers[player.index];
  const { anchor } = dancer;
  return anchor && player.body && { player, dancer, anchor, bodyHeight: player.body.bodyHeight };
}

/** Draws `text` over the body, `drop` body heights below the shoulders and inside the player's area. */
export function drawBodyLabel(scene, { player: { area }, anchor, bodyHeight }, text, drop, style) {
  const maxY = scene.session.players.length === 1 ? getLane(scene).rect.y - LANE_CLEARANCE : Infinity;
  const center = {
    x: clamp(anchor.x, area.x + MAX_LABEL_WIDTH / 2, area.x + area.width - MAX_LABEL_WIDTH / 2),
    y: Math.min(anchor.y + drop * bodyHeight, maxY),
  };
  scene.painter.drawText(text, center, { ...style, maxWidth: MAX_LABEL_WIDTH, hasOutline: true });
}
