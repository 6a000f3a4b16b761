import type { ActivityRules } from '@/core/activities/types';
import type { SessionRecord } from '@/core/schemas/session';
import { createRecord } from '@/core/session/createRecord';
import { createSession } from '@/core/session/createSession';
import { createSessionRunner } from '@/core/session/sessionRunner';
import type { Session, SessionSettings } from '@/core/session/types';
import type { PoseFrame } from '@/core/pose/types';

import { createSimulatedPlayers } from './simulatedPlayers';
import type { Bot } from './types';

export const SAMPLE_IDENTITY = {
  id: '00000000-0000-4000-8000-000000000001',
  startedAt: '2027-01-01T08:00:00.000Z',
  localDate: '2027-01-01',
};
export const CAMERA_LATENCY_MS = 30;

export interface SimulationOptions<State> {
  settings: SessionSettings;
  rules: ActivityRules<State>;
  createBot(playerIndex: number): Bot<State>;
  posesPerSec?: number;
  /** The simulation stops here if the session has not finished. */
  maxDurationSec?: number;
  /** Replaces each frame before the session receives it. Null drops the frame. */
  transformFrame?(frame: PoseFrame): PoseFrame | null;
  onFrame?(session: Session<State>, frame: PoseFrame): void;
}

/** Plays one session from its countdown, with simulated players who are `settings.heightCm` tall. */
export function simulateSession<State>(options: SimulationOptions<State>): {
  session: Session<State>;
  record: SessionRecord;
} {
  const { settings, posesPerSec = 30, maxDurationSec = 420 } = options;
  const session = createSession(settings, options.rules);
  const runner = createSessionRunner(session, 0);
  const players = createSimulatedPlayers(session, options.createBot);
  runner.dispatchInput({ type: 'start', countdownMs: 3000 });

  for (
    let timestampMs = 0;
    session.phase !== 'finished' && timestampMs < (maxDurationSec + 3) * 1000;
    timestampMs += 1000 / posesPerSec
  ) {
    runner.advanceTo(timestampMs);
    const frame = players.captureFrame(timestampMs);
    const deliveredFrame = options.transformFrame ? options.transformFrame(frame) : frame;
    if (deliveredFrame) runner.processFrame(deliveredFrame, timestampMs + CAMERA_LATENCY_MS);
    options.onFrame?.(session, frame);
  }
  return { session, record: createRecord(session, SAMPLE_IDENTITY) };
}
