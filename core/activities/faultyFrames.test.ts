import { describe, expect, test } from 'vitest';

import { createRandom, type Random } from '@/core/math/random';
import type { Pose, PoseFrame } from '@/core/pose/types';
import { type PlayerMode, sessionRecordSchema } from '@/core/schemas/session';
import { createSettings } from '@/core/session/createSettings';
import { getRankingValue, isWithinRateLimit } from '@/core/session/ranking';
import { createSkilledBot } from '@/dev/simulation/createSkilledBot';
import { simulateSession } from '@/dev/simulation/simulateSession';
import { createFitnessTestSettings } from '@/dev/testing/createFitnessTestSettings';
import { createWorkoutSettings } from '@/dev/testing/createWorkoutSettings';

import { ACTIVITY_DEFINITIONS } from './definitions';
import { ACTIVITY_IDS } from './ids';
import { RULES_LOADERS } from './rulesRegistry';

type Fault = (frame: PoseFrame, random: Random) => PoseFrame | null;

const FAULT_END_MS = 30_000;
const DURATION_SEC = 55;
const PARAMETERIZED_SETTINGS = [
  createWorkoutSettings([['squat', DURATION_SEC]]),
  createFitnessTestSettings(),
];

const createPoseFault =
  (changePose: (pose: Pose, random: Random) => Pose): Fault =>
  (frame, random) => ({
    ...frame,
    poses: frame.poses.map((pose) => changePose(pose, random)),
  });
const createKeypointFault = (changes: Partial<Pose[number]>) =>
  createPoseFault((pose, random) =>
    pose.map((keypoint) => (random.getNumber() < 0.2 ? { ...keypoint, ...changes } : keypoint)),
  );

const FAULTS: Fault[] = [
  createKeypointFault({ x: NaN }),
  createKeypointFault({ y: Infinity, score: NaN }),
  createKeypointFault({ score: 0 }),
  createKeypointFault({ x: 0, y: 0, score: 0 }),
  createPoseFault((pose) => pose.slice(0, 11)),
  createPoseFault((pose) => pose.slice(0, 17)),
  createPoseFault((pose) => pose.map(() => pose[11])),
  // Each elbow and wrist coincides with its shoulder.
  createPoseFault((pose) =>
    pose.map((keypoint, index) => (index >= 7 && index <= 10 ? pose[6 - (index % 2)] : keypoint)),
  ),
  (frame) => ({ ...frame, poses: [] }),
  (frame) => ({ ...frame, poses: [...frame.poses, ...frame.poses] }),
  (frame) => ({ ...frame, aspectRatio: NaN }),
  (frame) => ({ ...frame, timestampMs: NaN }),
  (frame) => ({ ...frame, timestampMs: frame.timestampMs - 2000 }),
  (frame) => ({ ...frame, timestampMs: frame.timestampMs + 3_600_000 }),
  () => null,
];

/** Until `FAULT_END_MS`, alternates up to 1 s of each fault with up to 1 s of clean frames. */
function createFaultInjector() {
  const random = createRandom(1);
  let burst = { index: -1, endMs: 0 };
  return (frame: PoseFrame) => {
    if (frame.timestampMs >= burst.endMs)
      burst = { index: burst.index + 1, endMs: frame.timestampMs + random.getNumber(30, 1000) };
    const isClean = frame.timestampMs >= FAULT_END_MS || burst.index % 2 === 0;
    return isClean ? frame : FAULTS[(burst.index >> 1) % FAULTS.length](frame, random);
  };
}

function findNanPaths(value: unknown, path = '', visited = new Set()): string[] {
  if (Number.isNaN(value)) return [path];
  if (typeof value !== 'object' || value === null || visited.has(value)) return [];
  visited.add(value);
  return Object.entries(value).flatMap(([key, child]) => findNanPaths(child, `${path}.${key}`, visited));
}

describe.each(ACTIVITY_IDS.filter((id) => ACTIVITY_DEFINITIONS[id].inputSource === 'camera'))(
  '%s',
  (activityId) => {
    const playerModes: readonly PlayerMode[] = ACTIVITY_DEFINITIONS[activityId].playerModes.filter(
      (mode) => mode !== 'cooperative',
    );

    test.each(playerModes)('%s play survives NaN, missing keypoints and time gaps', (playerMode) => {
      let frameCountAtFaultEnd = 0;
      const { session, record } = simulateSession({
        settings:
          PARAMETERIZED_SETTINGS.find((settings) => settings.activityId === activityId) ??
          createSettings(activityId, { playerMode }),
        rules: RULES_LOADERS[activityId](),
        createBot: () => createSkilledBot(activityId),
        maxDurationSec: DURATION_SEC,
        transformFrame: createFaultInjector(),
        onFrame({ confidentFrameCount, state, players, tickCount }, { timestampMs }) {
          if (timestampMs < FAULT_END_MS) frameCountAtFaultEnd = confidentFrameCount;
          if (tickCount % 30 < 2)
            expect(findNanPaths({ state, players }), `NaN at ${timestampMs} ms`).toEqual([]);
        },
      });

      expect(sessionRecordSchema.safeParse(record).error).toBeUndefined();
      expect(isWithinRateLimit(record)).toBe(true);
      expect(record.pauseCount).toBe(0);
      expect(getRankingValue(record)).toBeGreaterThan(0);
      if (session.phase === 'running')
        expect(record.confidentFrameCount - frameCountAtFaultEnd).toBeGreaterThan(800);
    });
  },
);
