import { COLORS, TINTS } from '@/constants/theme';
import { getServeOrigin } from '@/core/activities/rally/hitBall';
import { convertToOppositeFrame, getBallPosition, getFlightTimeMs } from '@/core/activities/rally/shot';
import type { Shot } from '@/core/activities/rally/types';
import { addScaled, type Vector3 } from '@/core/animation/vector3';
import { getDirectionDeg, getDistance } from '@/core/math/geometry';
import { easeOut } from '@/core/math/scalar';
import { type ProjectedPoint, projectPoint } from '@/core/physics/perspective';

import { drawTrail } from '../guides/drawTrail';
import { drawArt } from '../painter/drawArt';
import { drawBurst } from '../painter/drawBurst';
import type { RallyView } from './types';

/** In stage units; a distant ball must still be visible from across the room. */
const MIN_BALL_SIZE = 26;
const IMPACT_DURATION_MS = 420;
const HEADING_SAMPLE_MS = 30;
const RESTING_ROTATION_DEG = 110;
const TOSS_PERIOD_MS = 260;

export function getViewedBallPosition({ scene, venue, playerIndex }: RallyView, ageMs = 0): Vector3 {
  const { state, elapsedMs } = scene.session;
  if (state.shot) return getBallPosition(venue.sport, state.shot, playerIndex, elapsedMs - ageMs);
  const position = addScaled(
    getServeOrigin(state, venue.sport),
    [0, venue.ballSizeM / 2, 0],
    Math.abs(Math.sin(elapsedMs / TOSS_PERIOD_MS)),
  );
  return state.serverIndex === playerIndex ? position : convertToOppositeFrame(position);
}

function drawImpacts({ scene, venue, camera, playerIndex }: RallyView, shot: Shot): void {
  const flightTimeMs = getFlightTimeMs(shot, scene.session.elapsedMs);
  for (const { startMs, ball, impact } of shot.trajectory.arcs) {
    const progress = (flightTimeMs - startMs) / IMPACT_DURATION_MS;
    if (progress < 0 || progress >= 1) continue;
    const center = projectPoint(
      camera,
      shot.hitterIndex === playerIndex ? ball.position : convertToOppositeFrame(ball.position),
    );
    const radius = 2 * venue.ballSizeM * center.scale;
    if (impact === 'in') {
      const rippleRadius = radius * easeOut(progress);
      scene.painter.drawEllipse(center, rippleRadius, rippleRadius * 0.4, {
        stroke: COLORS.text,
        strokeWidth: 4,
        opacity: 1 - progress,
      });
    } else {
      drawBurst(scene.painter, {
        center,
        progress,
        radius,
        colors: [COLORS.text, COLORS.highlight],
        seed: shot.startMs,
        particleCount: 7,
      });
    }
  }
}

export function drawBallShadow(view: RallyView): void {
  const { court } = view.venue.sport;
  const [x, y, z] = getViewedBallPosition(view);
  const isAboveCourt =
    Math.abs(x) <= court.halfWidthM && Math.abs(z) <= court.halfLengthM && y >= court.inBounds.contactHeightM;
  if (!isAboveCourt) return;
  const center = projectPoint(view.camera, [
    x,
    court.inBounds.contactHeightM - court.outOfBounds.contactHeightM,
    z,
  ]);
  const radius = view.venue.ballSizeM * center.scale * 0.45;
  view.scene.painter.drawEllipse(center, radius, radius * 0.4, { fill: COLORS.background, opacity: 0.35 });
}

export function drawBall(view: RallyView): void {
  const { scene, venue, camera } = view;
  const { shot } = scene.session.state;
  const getPoint = (ageMs: number): ProjectedPoint =>
    projectPoint(camera, getViewedBallPosition(view, ageMs));
  const [point, earlierPoint] = [getPoint(0), getPoint(HEADING_SAMPLE_MS)];
  const isMoving = getDistance(earlierPoint, point) > 0;
  if (shot) drawImpacts(view, shot);
  if (isMoving)
    drawTrail(
      scene.painter,
      getPoint,
      venue.ballSizeM * 0.6,
      shot?.kind === 'smash' ? TINTS.orange : COLORS.text,
    );
  const rotationDeg = isMoving ? getDirectionDeg(earlierPoint, point) : RESTING_ROTATION_DEG;
  const size = Math.max(MIN_BALL_SIZE, venue.ballSizeM * point.scale);
  scene.painter.drawCircle(point, size * 0.7, { fill: COLORS.text, opacity: 0.2 });
  drawArt(scene.painter, venue.ballArt, size, { x: point.x, y: point.y, rotationDeg });
}
