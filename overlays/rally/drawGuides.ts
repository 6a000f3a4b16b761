import { ARROW_ART } from '@/assets/art/funSports/equipment';
import { COLORS } from '@/constants/theme';
import { isWithinReach } from '@/core/activities/rally/athletes';
import { getIncomingContact } from '@/core/activities/rally/shot';
import { projectPoint } from '@/core/physics/perspective';

import { drawTimingRing } from '../guides/drawTimingRing';
import { drawArt } from '../painter/drawArt';
import type { RallyView } from './types';

const ARROW_SIZE = 64;
const ARROW_PERIOD_MS = 110;

/** Marks the floor under the contact, with an arrow while the player is too far from it. */
export function drawStepMarker({ scene, venue, camera, playerIndex }: RallyView): void {
  const { painter, session } = scene;
  const contact = getIncomingContact(session.state, playerIndex);
  if (!contact) return;
  const athlete = session.state.athletes[playerIndex];
  const isInReach = isWithinReach(venue.sport, athlete, contact.position);
  const color = isInReach ? COLORS.text : COLORS.highlight;
  const center = projectPoint(camera, [contact.position[0], 0, contact.position[2]]);
  const radius = venue.sport.reachM * center.scale * 0.8;
  painter.drawEllipse(center, radius, radius * 0.3, { fill: color, opacity: 0.22 });
  painter.drawEllipse(center, radius, radius * 0.3, { stroke: color, strokeWidth: 5 });
  if (isInReach) return;
  const direction = Math.sign(contact.position[0] - athlete.stanceXM);
  const x = center.x + 8 * Math.sin(session.elapsedMs / ARROW_PERIOD_MS);
  drawArt(painter, ARROW_ART, ARROW_SIZE, { x, y: center.y - ARROW_SIZE / 2, rotationDeg: 90 * direction });
}

export function drawSwingTiming({ scene, venue, camera, playerIndex }: RallyView): void {
  const { state, elapsedMs } = scene.session;
  const contact = getIncomingContact(state, playerIndex);
  const swingWindowMs = state.shot?.swingWindowMs ?? 0;
  if (!contact || elapsedMs > contact.timeMs + swingWindowMs) return;
  const center = projectPoint(camera, contact.position);
  const remainingMs = contact.timeMs - elapsedMs;
  const color = remainingMs <= swingWindowMs ? COLORS.highlight : COLORS.secondPlayer;
  drawTimingRing(scene.painter, center, venue.ballSizeM * center.scale * 0.75, remainingMs, color);
}
