import { createRandom } from '@/core/math/random';
import { roundToDecimals } from '@/core/math/scalar';
import { addBonus, announceHint } from '@/core/session/feedback';
import { TICK_MS, TICK_SEC } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import { createCallout } from './showFeedback';
import { RIVAL_INDICES } from './standings';
import type { ShowEvent } from './types';

export interface RaceCourse {
  lengthM: number;
  timeLimitSec: number;
  /** Typical times of the rivals, fastest first. */
  rivalTimesSec: readonly number[];
}

export interface Race {
  course: RaceCourse;
  rivalTimesSec: readonly number[];
  distanceM: number;
  penaltySec: number;
  /** When the player crossed the line. */
  finishMs: number | null;
}

const RIVAL_SEED_OFFSET = 102;
const RIVAL_TIME_SPREAD = 0.025;
const RIVAL_LAUNCH_SEC = 1.4;
/** The share of the course by which a rival is ahead of an even pace at halfway, so there is someone to chase. */
const RIVAL_EARLY_LEAD = 0.025;
const FINAL_STRETCH_FRACTION = 0.92;
const RUN_OUT_DURATION_MS = 1500;
/** For matching the fastest rival's typical time; the award grows with the cube of the average speed. */
const FINISH_POINTS = 3000;

export function createRace(course: RaceCourse, seed: number): Race {
  const random = createRandom(seed + RIVAL_SEED_OFFSET);
  const rivalTimesSec = course.rivalTimesSec.map((timeSec) =>
    roundToDecimals(timeSec * (1 + random.getNumber(-RIVAL_TIME_SPREAD, RIVAL_TIME_SPREAD)), 2),
  );
  return { course, rivalTimesSec, distanceM: 0, penaltySec: 0, finishMs: null };
}

export function getRivalDistanceM(race: Race, athleteIndex: number, elapsedMs: number): number {
  const getCruisingSec = (timeSec: number): number =>
    timeSec - RIVAL_LAUNCH_SEC * (1 - Math.exp(-timeSec / RIVAL_LAUNCH_SEC));
  const progress = getCruisingSec(elapsedMs / 1000) / getCruisingSec(race.rivalTimesSec[athleteIndex - 1]);
  return race.course.lengthM * (progress + RIVAL_EARLY_LEAD * Math.sin(Math.PI * Math.min(1, progress)));
}

/** Returns the player's time with penalties, which stops at the finish. */
export function getRaceTimeSec({ finishMs, penaltySec }: Race, elapsedMs: number): number {
  return roundToDecimals((finishMs ?? elapsedMs) / 1000 + penaltySec, 2);
}

export function getRaceRank(race: Race, elapsedMs: number): number {
  const timeMs = getRaceTimeSec(race, elapsedMs) * 1000;
  const distanceM = Math.min(race.distanceM, race.course.lengthM);
  return 1 + RIVAL_INDICES.filter((index) => getRivalDistanceM(race, index, timeMs) > distanceM).length;
}

/** Moves the player along the course for one tick. */
export function advanceRace(race: Race, context: ActivityContext, speedMPerSec: number): void {
  const { lengthM, rivalTimesSec } = race.course;
  const stepM = speedMPerSec * TICK_SEC;
  const previousDistanceM = race.distanceM;
  race.distanceM += stepM;
  const hasCrossed = (markM: number): boolean => previousDistanceM < markM && race.distanceM >= markM;
  if (hasCrossed(lengthM * FINAL_STRETCH_FRACTION)) announceHint(context, { key: 'sportsShow.finalStretch' });
  if (!hasCrossed(lengthM)) return;

  race.finishMs = context.elapsedMs - (TICK_MS * (race.distanceM - lengthM)) / stepM;
  if (context.players[0].count === 0) return;
  const points = FINISH_POINTS * (rivalTimesSec[0] / getRaceTimeSec(race, race.finishMs)) ** 3;
  addBonus(context, 0, { points, ...createCallout('sportsShow.finish', 'whistle') });
}

/** The parts of `ShowEvent` that all races share. */
export const RACE_EVENT: Pick<
  ShowEvent<{ race: Race }>,
  'unit' | 'getDeadlineMs' | 'isOver' | 'getResults'
> = {
  unit: 'seconds',
  getDeadlineMs: ({ race }) => (race.finishMs === null ? race.course.timeLimitSec * 1000 : null),
  isOver: ({ race }, { elapsedMs }) =>
    elapsedMs >=
    (race.finishMs === null ? race.course.timeLimitSec * 1000 : race.finishMs + RUN_OUT_DURATION_MS),
  getResults: ({ race }) => [
    race.finishMs === null ? null : getRaceTimeSec(race, race.finishMs),
    ...race.rivalTimesSec,
  ],
};
