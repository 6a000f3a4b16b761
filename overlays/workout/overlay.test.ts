import { expect, test } from 'vitest';

import { WORKOUT_RULES } from '@/core/activities/workout/rules';
import { createWorkoutBot } from '@/dev/bots/workout';
import { collectSceneTexts } from '@/dev/rendering/collectSceneTexts';
import { createTranslator } from '@/dev/rendering/createTranslator';
import { createWorkoutSettings } from '@/dev/testing/createWorkoutSettings';

import { WORKOUT_OVERLAY } from './overlay';

const ENTRIES = Object.entries({ squat: 15, 'quad-stretch': 8, rest: 6, plank: 6, 'sit-up': 6 });

test.each(['en', 'zh-CN'])(
  'counted, timed, held and rest steps show and speak complete %s text',
  async (language) => {
    const options = {
      settings: createWorkoutSettings(ENTRIES, language),
      rules: WORKOUT_RULES,
      createBot: createWorkoutBot,
    };
    const texts = await collectSceneTexts(options, WORKOUT_OVERLAY, language);
    expect(texts).toContain(createTranslator(language)({ key: 'fitness.positions.supine' }));
    expect(texts.filter((text) => /{{|\$t|fitness\.|undefined|NaN/.test(text))).toEqual([]);
  },
);
