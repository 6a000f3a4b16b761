import { expect, it } from 'vitest';

import { SPORTS_SHOW_IDS } from '@/core/activities/ids';
import { RULES_LOADERS } from '@/core/activities/rulesRegistry';
import { createSettings } from '@/core/session/createSettings';
import { SKILLED_PLAYERS } from '@/dev/bots/botRegistry';
import { createFlailingBot } from '@/dev/bots/flailingBot';
import { createTranslator } from '@/dev/rendering/createTranslator';
import { drawSessionPreview } from '@/dev/rendering/drawSessionPreview';
import { simulateSession } from '@/dev/simulation/simulateSession';

import { OVERLAY_LOADERS } from '../overlayRegistry';

const FRAMES_PER_DRAWING = 10;
const translate = createTranslator('en');

/** Returns the record and every text that is drawn. A missing translation throws. */
function playEvent(settings, createBot, maxDurationSec) {
  const texts = new Set();
  const methods = {
    drawText: (text) => texts.add(text),
    withTransform: (_, draw) => draw(),
    withClip: (_, draw) => draw(),
  };
  const painter = new Proxy(methods, { get: (_, name) => methods[name] ?? (() => 0) });
  const overlay = OVERLAY_LOADERS[settings.activityId]();
  const { record } = simulateSession({
    settings,
    rules: RULES_LOADERS[settings.activityId](),
    createBot,
    maxDurationSec,
    posesPerSec: 15,
    onFrame(session) {
      for (const cue of session.audioCues.splice(0)) if (cue.type === 'speech') translate(cue.message);
      if (session.frameCount % FRAMES_PER_DRAWING === 0)
        drawSessionPreview(painter, session.stage, session, overlay, translate);
    },
  });
  return { record, texts: [...texts] };
}

it.each(SPORTS_SHOW_IDS)("%s shows complete texts through misses, and Result's score", (eventId) => {
  const { record, texts } = playEvent(createSettings(eventId), () => createFlailingBot(1));
  expect(record.missCount).toBeGreaterThan(0);
  expect(texts).toContain(`★ ${record.score}`);
  expect(texts.filter((text) => /{{|undefined|null|NaN/.test(text))).toEqual([]);
});

it.each([
  ['golf', 'metric', ['122', 'm', '2 m/s']],
  ['golf', 'imperial', ['133', 'yd', '4 mph']],
  ['penalty-kick', 'metric', [expect.stringMatching(/^\d\d km\/h$/)]],
  ['penalty-kick', 'imperial', [expect.stringMatching(/^\d\d mph$/)]],
])('%s follows the %s unit setting', (eventId, unitSystem, expectedTexts) => {
  const { texts } = playEvent(createSettings(eventId, { unitSystem }), SKILLED_PLAYERS[eventId].createBot, 4);
  expect(texts).toEqual(expect.arrayContaining(expectedTexts));
});
