import { expect, test } from 'vitest';

import { FITNESS_TEST_RULES } from '@/core/activities/fitnessTest/rules';
import { createFitnessTestBot } from '@/dev/bots/fitnessTest';
import { collectSceneTexts } from '@/dev/rendering/collectSceneTexts';
import { createTranslator } from '@/dev/rendering/createTranslator';
import { createFitnessTestSettings } from '@/dev/testing/createFitnessTestSettings';

import { FITNESS_TEST_OVERLAY } from './overlay';

test.each([
  ['en', 'imperial'],
  ['zh-CN', 'metric'],
])('a whole test shows and speaks complete %s text in %s units', async (language, unitSystem) => {
  const options = {
    settings: createFitnessTestSettings(unitSystem),
    rules: FITNESS_TEST_RULES,
    createBot: createFitnessTestBot,
    posesPerSec: 15,
  };
  const texts = await collectSceneTexts(options, FITNESS_TEST_OVERLAY, language);
  expect(texts).toContain(createTranslator(language)({ key: 'fitnessTest.items.sit-and-reach.prompt' }));
  expect(texts.filter((text) => /{{|\$t|fitnessTest\.|undefined|NaN/.test(text))).toEqual([]);
});
