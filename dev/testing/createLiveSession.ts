import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand';

import { RULES_LOADERS } from '@/core/activities/rulesRegistry';
import { createSession } from '@/core/session/createSession';
import { createSessionRunner } from '@/core/session/sessionRunner';
import type { SessionSettings } from '@/core/session/types';
import { createSkilledBot } from '@/dev/simulation/createSkilledBot';
import { createSimulatedPlayers } from '@/dev/simulation/simulatedPlayers';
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
export function createLiveSession(settings: SessionSettings): LiveSession {
  const session = createSession(settings, RULES_LOADERS[settings.activityId]());
  const players = createSimulatedPlayers(session, () => createSkilledBot(settings.activityId));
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
        runner.processFrame(players.captureFrame(timeMs - CAMERA_LATENCY_MS), timeMs);
        await Promise.resolve();
      }
    },
  };
}
