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
/** Rasterising takes most of the time, so Skia gets only a sample of the drawings. */
const FRAMES_PER_IMAGE = 11 * FRAMES_PER_DRAWING;
const renderImage = await createNodeRenderer();
const translators = ['en', 'zh-CN'].map(createTranslator);

function hasNan(value, maxDepth = 3) {
  if (typeof value !== 'object' || maxDepth === 0) return Number.isNaN(value);
  return Object.values(value ?? {}).some((child) => hasNan(child, maxDepth - 1));
}

/** A `Painter` that draws nothing and throws on NaN, which Skia ignores silently. */
const VALIDATING_PAINTER = new Proxy(
  {},
  {
    get:
      (_target, method) =>
      (...parameters) => {
        if (hasNan(parameters)) throw new Error(`${method} received NaN: ${JSON.stringify(parameters)}`);
        if (method === 'measureText') return parameters[0].length * parameters[1] * 0.6;
        return method.startsWith('with') ? parameters[1]() : undefined;
      },
  },
);

/** Returns a deep view of `value` that throws when it is written to or a `Random` in it is advanced. */
function createReadonlyView(value, views) {
  if (typeof value !== 'object' || value === null || value instanceof Set || value instanceof Map)
    return value;
  const throwMutationError = (_target, key) => {
    throw new Error(`Drawing changed the session through ${String(key)}`);
  };
  const handler = {
    get: 'pickItem' in value ? throwMutationError : (target, key) => createReadonlyView(target[key], views),
    set: throwMutationError,
    deleteProperty: throwMutationError,
  };
  if (!views.has(value)) views.set(value, new Proxy(value, handler));
  return views.get(value);
}

describe.each(Object.entries(SKILLED_PLAYERS))('%s', (activityId, { createBot }) => {
  it.each(ACTIVITY_DEFINITIONS[activityId].playerModes)(
    'draws a %s game in both languages without changing it',
    (playerMode) => {
      const [rules, overlay] = [RULES_LOADERS[activityId](), OVERLAY_LOADERS[activityId]()];
      const settings = createSettings(activityId, { playerMode });
      const colorCounts = [];
      const renderSession = (session) => {
        const translate = translators[colorCounts.length % translators.length];
        const { pixels } = renderImage(
          SCREEN,
          (painter) => drawSessionPreview(painter, SCREEN, session, overlay, translate),
          0.2,
        );
        colorCounts.push(new Set(new Uint32Array(pixels.buffer)).size);
      };

      renderSession(createSession(settings, rules));
      const views = new WeakMap();
      let frameIndex = 0;
      simulateSession({
        settings,
        rules,
        createBot,
        maxDurationSec: 120,
        onFrame(session) {
          const isDue = (interval) => frameIndex % interval === 0 || session.phase === 'finished';
          const translate = translators[frameIndex % translators.length];
          if (isDue(FRAMES_PER_DRAWING))
            drawSessionPreview(
              VALIDATING_PAINTER,
              SCREEN,
              createReadonlyView(session, views),
              overlay,
              translate,
            );
          if (isDue(FRAMES_PER_IMAGE)) renderSession(session);
          for (const cue of session.audioCues.splice(0)) if (cue.type === 'speech') translate(cue.message);
          frameIndex++;
        },
      });

      expect(Math.min(...colorCounts)).toBeGreaterThan(50);
    },
  );
});
