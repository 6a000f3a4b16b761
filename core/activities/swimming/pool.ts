import type { RaceCourse } from '../sportsShow/race';

export const POOL_LENGTH_M = 25;
export const LENGTH_COUNT = 4;

export const SWIMMING_COURSE: RaceCourse = {
  lengthM: POOL_LENGTH_M * LENGTH_COUNT,
  timeLimitSec: 150,
  rivalTimesSec: [53, 63, 78],
};
