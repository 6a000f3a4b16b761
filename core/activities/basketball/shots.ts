import { interpolate } from '@/core/math/scalar';

export interface Shot {
  distanceM: number;
  points: number;
  /** The last ball at each spot counts double. */
  isGolden: boolean;
  /** In [0, 1], from the nearest spot to the furthest. */
  difficulty: number;
  /** The drop of the shoulders that sends the ball to the hoop's centre, in body heights. */
  idealCrouch: number;
  crouchTolerance: number;
}

export const THREE_POINT_DISTANCE_M = 6.25;
export const SPOT_DISTANCES_M = [3.6, 4.6, 5.5, 6.8, 7.6];
const BALLS_PER_SPOT = 3;

export const SHOTS: readonly Shot[] = SPOT_DISTANCES_M.flatMap((distanceM, spotIndex) =>
  Array.from({ length: BALLS_PER_SPOT }, (_, ballIndex) => {
    const difficulty = spotIndex / (SPOT_DISTANCES_M.length - 1);
    const isGolden = ballIndex === BALLS_PER_SPOT - 1;
    return {
      distanceM,
      points: (distanceM > THREE_POINT_DISTANCE_M ? 3 : 2) * (isGolden ? 2 : 1),
      isGolden,
      difficulty,
      idealCrouch: interpolate(0.13, 0.23, difficulty),
      crouchTolerance: interpolate(0.04, 0.026, difficulty),
    };
  }),
);
