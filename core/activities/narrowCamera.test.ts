import { expect, it } from 'vitest';

import { createSettings } from '@/core/session/createSettings';
import { SKILLED_PLAYERS } from '@/dev/bots/botRegistry';
import { simulateSession } from '@/dev/simulation/simulateSession';

import { RULES_LOADERS } from './rulesRegistry';

const PHONE_ASPECT_RATIO = 4 / 3;

function cropFrame(frame) {
  const margin = (frame.aspectRatio - PHONE_ASPECT_RATIO) / 2;
  const cropKeypoint = ({ x, y, score }) => ({
    x: x - margin,
    y,
    score: x < margin || x > margin + PHONE_ASPECT_RATIO ? 0.1 : score,
  });
  return {
    ...frame,
    aspectRatio: PHONE_ASPECT_RATIO,
    poses: frame.poses.map((pose) => pose.map(cropKeypoint)),
  };
}

it.each(['fruit-slice', 'party'])(
  '%s keeps the targets of two players inside a 4:3 camera image',
  (activityId) => {
    const { record } = simulateSession({
      settings: createSettings(activityId, { playerMode: 'competitive', heightCm: 190, seed: 11 }),
      rules: RULES_LOADERS[activityId](),
      createBot: SKILLED_PLAYERS[activityId].createBot,
      posesPerSec: 12,
      transformFrame: cropFrame,
    });
    expect(record.count).toBeGreaterThan(60);
    expect(record.missCount).toBe(0);
  },
);
