import { expect, test } from 'vitest';

import { RUN_IN_PLACE_RULES } from '@/core/activities/runInPlace/rules';
import { createSettings } from '@/core/session/createSettings';
import { createRunInPlaceBot } from '@/dev/bots/runInPlace';
import { collectSceneTexts } from '@/dev/rendering/collectSceneTexts';

import { RUN_IN_PLACE_OVERLAY } from './overlay';

test('under imperial units, the course shows and speaks yards', async () => {
  const options = {
    settings: createSettings('run-in-place', { unitSystem: 'imperial', heightCm: 230, target: 30 }),
    rules: RUN_IN_PLACE_RULES,
    createBot: createRunInPlaceBot,
  };
  const texts = await collectSceneTexts(options, RUN_IN_PLACE_OVERLAY, 'en');
  expect(texts).toEqual(expect.arrayContaining(['25 yd', 'est. yards', '100 yards']));
  expect(texts.filter((text) => /\bm\b|metres/.test(text))).toEqual([]);
});
