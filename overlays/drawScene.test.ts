import { describe, expect, it } from 'vitest';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { RULES_LOADERS } from '@/core/activities/rulesRegistry';
import { createSession } from '@/core/session/createSession';
import { createSettings } from '@/core/session/createSettings';
import { SKILLED_PLAYERS } from '@/dev/bots/botRegistry';
import { createTranslator } from '@/dev/rendering/createTranslator';
import { drawSessionPreview } from '@/dev/rendering/drawSessionPreview';
import { createNodeRenderer } from '@/dev/rendering/nodeRenderer';
import { simulateSession } from '@/dev/simulation/simulateSession';

import { OVERLAY_LOADERS } from './overlayRegistry';

const SCREEN = { width: 160, height: 160 };
const FRAMES_PER_DRAWING = 47;
const renderImage = await createNodeRenderer();
const translators = ['en', 'zh-CN'].map(createTranslator);

describe.each(Object.entries(SKILLED_PLAYERS))('%s', (activityId, { createBot, settings: overrides }) => {
  it.each(ACTIVITY_DEFINITIONS[activityId].playerModes)(
    'draws a %s game in both languages without changing its result',
    async (playerMode) => {
      const [rules, overlay] = [RULES_LOADERS[activityId](), OVERLAY_LOADERS[activityId]()];
      const settings = createSettings(activityId, { ...overrides, playerMode });
      const options = { settings, rules, createBot, maxDurationSec: 120 };
      const colorCounts = [];
      const drawSession = (session) => {
        const translate = translators[colorCounts.length % translators.length];
        const { pixels } = renderImage(
          SCREEN,
          (painter) => drawSessionPreview(painter, SCREEN, session, overlay, translate),
          0.2,
        );
        colorCounts.push(new Set(new Uint32Array(pixels.buffer)).size);
      };

      drawSession(createSession(settings, rules));
      let frameIndex = 0;
      const { record } = simulateSession({
        ...options,
        onFrame(session) {
          if (frameIndex++ % FRAMES_PER_DRAWING === 0 || session.phase === 'finished') drawSession(session);
          for (const cue of session.audioCues.splice(0))
            if (cue.type === 'speech') translators[0](cue.message);
        },
      });

      expect(Math.min(...colorCounts)).toBeGreaterThan(50);
      expect(record).toEqual(simulateSession(options).record);
    },
  );
});
