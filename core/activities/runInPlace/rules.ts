import { createRunInPlaceDetector } from '@/core/detectors/exercises/runInPlace';
import type { Detector } from '@/core/detectors/types';
import { interpolate } from '@/core/math/scalar';
import { getSmoothingWeight } from '@/core/math/smoothing';
import { getCourseUnit } from '@/core/running/courseUnit';
import {
  addStepSample,
  createOdometer,
  getCadencePerMin,
  getStepLengthM,
  RUNNING_CADENCE_PER_MIN,
  type Odometer,
} from '@/core/running/odometer';
import { addCount, playSound, speakMessage } from '@/core/session/feedback';
import { TICK_MS, TICK_SEC } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import type { ActivityRules } from '../types';
import { advanceJogger, createJogger, JOGGER_RANGE_M, type Jogger } from './joggers';

/** Follows a stepwise value through two low-pass filters, so that its speed is continuous too. */
interface Follower {
  intermediateValue: number;
  value: number;
  ratePerSec: number;
}

export interface RunInPlaceState {
  detector: Detector;
  odometer: Odometer;
  /** The avatar's distance along the course, in metres. */
  position: Follower;
  /** The avatar's step count, which sets the phase of its legs. */
  stride: Follower;
  jogger: Jogger;
  overtakeCount: number;
  milestoneCount: number;
  /** The `elapsedMs` of the latest milestone. */
  milestoneMs: number;
}

/** In the course's unit. */
export const MILESTONE_INTERVAL = 100;
const CADENCE_TIMEOUT_MS = 1500;
const FOLLOW_WEIGHT = getSmoothingWeight(TICK_MS, 220);

export function getInPlaceCadencePerMin({ odometer }: RunInPlaceState, elapsedMs: number): number {
  return getCadencePerMin(odometer, elapsedMs, CADENCE_TIMEOUT_MS);
}

function createFollower(): Follower {
  return { intermediateValue: 0, value: 0, ratePerSec: 0 };
}

function advanceFollower(follower: Follower, target: number): void {
  follower.intermediateValue = interpolate(follower.intermediateValue, target, FOLLOW_WEIGHT);
  const increase = (follower.intermediateValue - follower.value) * FOLLOW_WEIGHT;
  follower.value += increase;
  follower.ratePerSec = increase / TICK_SEC;
}

function spawnJogger({ settings, random }: ActivityContext, number: number, positionM: number): Jogger {
  return createJogger(number, positionM, getStepLengthM(settings.heightCm, RUNNING_CADENCE_PER_MIN), random);
}

function advanceChase(state: RunInPlaceState, context: ActivityContext): void {
  const { jogger, position } = state;
  advanceJogger(jogger, position.value, position.ratePerSec);
  if (jogger.overtakenMs === null && jogger.positionM < position.value) {
    jogger.overtakenMs = context.elapsedMs;
    state.overtakeCount += 1;
    playSound(context, 'powerUp');
  }
  if (jogger.positionM < position.value - JOGGER_RANGE_M)
    state.jogger = spawnJogger(context, jogger.number + 1, position.value);
}

export const RUN_IN_PLACE_RULES: ActivityRules<RunInPlaceState> = {
  createState: (context) => ({
    detector: createRunInPlaceDetector(),
    odometer: createOdometer(context.settings.heightCm),
    position: createFollower(),
    stride: createFollower(),
    jogger: spawnJogger(context, 1, 0),
    overtakeCount: 0,
    milestoneCount: 0,
    milestoneMs: -Infinity,
  }),

  applyPose(state, context, player, captureTimeMs) {
    for (const event of state.detector.processPose(player.pose, captureTimeMs)) {
      if (event.type !== 'repetition') continue;
      addCount(context, player.index, 1);
      addStepSample(state.odometer, { timeMs: event.timestampMs, stepCount: player.count });
      playSound(context, 'step');
    }
  },

  advanceState(state, context) {
    advanceFollower(state.position, state.odometer.distanceM);
    advanceFollower(state.stride, state.odometer.latest.stepCount);
    advanceChase(state, context);
    const { symbol, lengthM } = getCourseUnit(context.settings);
    const distance = (state.milestoneCount + 1) * MILESTONE_INTERVAL;
    if (state.position.value < distance * lengthM) return;
    state.milestoneCount += 1;
    state.milestoneMs = context.elapsedMs;
    playSound(context, 'milestone');
    speakMessage(context, { key: `running.runInPlace.${symbol}.milestone`, values: { distance } });
  },

  getResult: ({ odometer, overtakeCount }) => ({
    statistics: { distanceM: Math.round(odometer.distanceM), overtakeCount },
  }),
};
