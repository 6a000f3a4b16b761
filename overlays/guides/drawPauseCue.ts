import { getControlProgress, MIN_SHOWN_CONTROL_PROGRESS } from '@/core/session/controlGesture';
import { canPauseByPose } from '@/core/session/selectors';

import type { Scene } from '../types';
import { CHOICE_OFFSET_X, CHOICE_RING_RADIUS, drawControlChoice } from './drawControlChoice';

const REST_DELAY_MS = 4000;
const SCALE = 0.7;

/** Where repetitions are counted, a player without one is resting; in a game they may be waiting for a ball. */
function isResting({ definition, players, elapsedMs, clockMs, phaseStartMs }: Scene['session']): boolean {
  return (
    definition.rankingField === 'count' &&
    clockMs - phaseStartMs > REST_DELAY_MS &&
    players.every(({ lastHitMs }) => elapsedMs - lastHitMs > REST_DELAY_MS)
  );
}

/** Shows the held pose that pauses a session without a timer, to a player who rests or is holding it. */
export function drawPauseCue({ painter, session, translate }: Scene): void {
  if (session.phase !== 'running' || !canPauseByPose(session)) return;
  const { controlGesture, players, stage } = session;
  const direction = controlGesture.direction ?? 'right';
  if (getControlProgress(controlGesture, direction) < MIN_SHOWN_CONTROL_PROGRESS && !isResting(session))
    return;
  const centerX = players.length === 2 ? stage.width / 2 : SCALE * CHOICE_RING_RADIUS + 20;
  const x = centerX - SCALE * CHOICE_OFFSET_X * (direction === 'right' ? 1 : -1);
  painter.withTransform({ x, y: stage.height * 0.55, scale: SCALE }, () =>
    drawControlChoice(painter, controlGesture, direction, translate({ key: 'activity.pause' }), 48 / SCALE),
  );
}
