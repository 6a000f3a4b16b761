import { createRandom } from '@/core/math/random';
import type { PoseFrame } from '@/core/pose/types';
import type { Session } from '@/core/session/types';

import { createSimulatedBody } from './simulatedBody';
import { capturePose, getCameraAspectRatio, getPlacement } from './simulatedCamera';
import type { Bot } from './types';

export interface SimulatedPlayers {
  captureFrame(timestampMs: number): PoseFrame;
}

/** One bot per player of `session`, each `settings.heightCm` tall, in front of the simulated camera. */
export function createSimulatedPlayers<State>(
  session: Session<State>,
  createBot: (playerIndex: number) => Bot<State>,
): SimulatedPlayers {
  const { stage, players, settings } = session;
  const noise = createRandom(settings.seed + 1);
  const bodies = players.map(({ index }) => createSimulatedBody(createBot(index)));
  return {
    captureFrame: (timestampMs) => ({
      timestampMs,
      aspectRatio: getCameraAspectRatio(stage),
      poses: bodies.map((body, index) => {
        const placement = getPlacement(stage, index, players.length, settings.heightCm);
        return capturePose(body.getPosture(session, index, placement), placement, stage, noise);
      }),
    }),
  };
}
