import { getGroundPosition } from '@/core/activities/golf/ballMotion';
import { rotateToBearing } from '@/core/activities/golf/shot';
import type { GolfGame } from '@/core/activities/golf/types';
import { getPhaseAgeMs } from '@/core/activities/sportsShow/phase';
import { interpolatePoint, type Point } from '@/core/math/geometry';
import { clamp, easeInOut, getFraction } from '@/core/math/scalar';
import { projectPoint, type PerspectiveCamera, type ProjectedPoint } from '@/core/physics/perspective';

import type { Scene } from '../types';

export const HORIZON_Y = 170;
export const FOCAL_LENGTH = 900;
const SETBACK_PER_HEIGHT = 2.85;
/** The camera rises with the length of the shot, so that the target never collapses into the horizon. */
const HEIGHT_PER_DISTANCE = 0.17;
const HEIGHT_RANGE_M = { minimum: 2.2, maximum: 26 };
/** From so high a camera, a true flight would look flat. A larger factor lifts the ball behind the HUD. */
const HEIGHT_EXAGGERATION = 1.4;
const FOLLOW = { startMs: 500, endMs: 2600, share: 0.86 };

export interface CourseView {
  /** Stage units per metre at the ball, before the stroke. */
  addressScale: number;
  projectToStage(position: Point, heightM?: number): ProjectedPoint;
}

export function createCourseView({ session }: Scene, game: GolfGame): CourseView {
  const { shot, ball, phase } = game;
  const heightM = clamp(
    shot.pinDistanceM * HEIGHT_PER_DISTANCE,
    HEIGHT_RANGE_M.minimum,
    HEIGHT_RANGE_M.maximum,
  );
  const setbackM = heightM * SETBACK_PER_HEIGHT;
  const camera: PerspectiveCamera = {
    position: [0, heightM, -setbackM],
    focalLength: FOCAL_LENGTH,
    vanishingPoint: { x: 480, y: HORIZON_Y },
  };
  const progress =
    phase === 'flight'
      ? easeInOut(getFraction(getPhaseAgeMs(game, session), FOLLOW.startMs, FOLLOW.endMs))
      : 1;
  const focus = interpolatePoint(
    shot.origin,
    getGroundPosition(ball),
    shot.club === 'putter' ? 0 : FOLLOW.share * progress,
  );
  const [xAxis, yAxis] = [rotateToBearing({ x: 1, y: 0 }, shot), rotateToBearing({ x: 0, y: 1 }, shot)];
  return {
    addressScale: FOCAL_LENGTH / setbackM,
    projectToStage(position, pointHeightM = 0) {
      const [x, y] = [position.x - focus.x, position.y - focus.y];
      return projectPoint(camera, [
        x * xAxis.x + y * yAxis.x,
        pointHeightM * HEIGHT_EXAGGERATION,
        Math.max(-0.75 * setbackM, x * xAxis.y + y * yAxis.y),
      ]);
    },
  };
}
