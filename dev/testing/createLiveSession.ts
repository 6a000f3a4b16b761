import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand';

import { RULES_LOADERS } from '@/core/activities/rulesRegistry';
import { createRandom } from '@/core/math/random';
import { createSession } from '@/core/session/createSession';
import { createSessionRunner } from '@/core/session/sessionRunner';
import type { SessionSettings } from '@/core/session/types';
import { SKILLED_PLAYERS, type GameId } from '@/dev/bots/botRegistry';
import { TRAINING_BOTS } from '@/dev/bots/trainingBots';
import { createSimulatedBody } from '@/dev/simulation/simulatedBody';
import { capturePose, getCameraAspectRatio, getPlacement } from '@/dev/simulation/simulatedCamera';
import { CAMERA_LATENCY_MS } from '@/dev/simulation/simulateSession';
import type { SessionController } from '@/lib/session/sessionController';

/** Not a multiple of the tick, so that poses arrive at every point between two ticks. */
const POSE_INTERVAL_MS = 37;

export interface LiveSession extends Pick<SessionController, 'id' | 'session' | 'runner' | 'endingStore'> {
  getTimeMs(): number;
  /** Lets pending promises run between poses, as a device does. */
  playUntil(isDone: () => boolean): Promise<void>;
}

/** A session in Setup, in front of skilled simulated players. */
export async function createLiveSession(settings: SessionSettings): Promise<LiveSession> {
  const session = createSession(settings, RULES_LOADERS[settings.activityId]());
  const { stage, players } = session;
  const createBot =
    TRAINING_BOTS[settings.activityId] ?? SKILLED_PLAYERS[settings.activityId as GameId].createBot;
  const bodies = players.map(() => createSimulatedBody(createBot()));
  const placements = players.map(({ index }) =>
    getPlacement(stage, index, players.length, settings.heightCm),
  );
  const noise = createRandom(1);
  let timeMs = 1000;
  const runner = createSessionRunner(session, timeMs);

  return {
    id: randomUUID(),
    session,
    runner,
    endingStore: createStore(() => null) as SessionController['endingStore'],
    getTimeMs: () => timeMs,
    async playUntil(isDone) {
      while (!isDone() && session.phase !== 'finished') {
        timeMs += POSE_INTERVAL_MS;
        const poses = placements.map((placement, index) =>
          capturePose(bodies[index].getPosture(session, index, placement), placement, stage, noise),
        );
        runner.processFrame(
          { timestampMs: timeMs - CAMERA_LATENCY_MS, aspectRatio: getCameraAspectRatio(stage), poses },
          timeMs,
        );
        await Promise.resolve();
      }
    },
  };
}
