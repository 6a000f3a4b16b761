import { expect, test } from 'vitest';

import { createProfile, type ProfileDetails } from '@/core/schemas/profile';
import type { UnitSystem } from '@/core/units/units';

import { createProfileFormSchemas, formatProfileForm, type ProfileFormValues } from './profileForm';

const DETAILS: ProfileDetails = {
  nickname: 'Mia',
  gender: 'female',
  birthYear: 1994,
  heightCm: 170,
  weightKg: 65,
  dailyGoalMin: 20,
};

function submitForm(
  details: ProfileDetails,
  unitSystem: UnitSystem,
  changes: Partial<ProfileFormValues> = {},
) {
  const { form } = createProfileFormSchemas(
    { unitSystem, bodySize: details, currentYear: 2027 },
    (key) => key,
  );
  return form.safeParse({ ...formatProfileForm(details, unitSystem), ...changes });
}

test('each whole weight from 34 to 551 lb is displayed as entered', () => {
  for (let weightLb = 34; weightLb <= 551; weightLb++) {
    const saved = submitForm(DETAILS, 'imperial', { weight: String(weightLb) }).data!;
    expect(formatProfileForm(saved, 'imperial').weight).toBe(String(weightLb));
  }
});

test('180 lb and 5 ft 11 in survive an unchanged save in metric units', () => {
  const height = { centimeters: '', feet: '5', inches: '11' };
  const entered = submitForm(DETAILS, 'imperial', { weight: '180', height }).data!;
  const saved = submitForm(entered, 'metric').data!;
  expect(saved).toEqual(entered);
  expect(formatProfileForm(saved, 'imperial')).toMatchObject({
    weight: '180',
    height: { feet: '5', inches: '11' },
  });
});

test('a nickname is stored as one line without invisible characters', () => {
  expect(submitForm(DETAILS, 'metric', { nickname: ' \u202eMia\n Lee\u200b ' }).data?.nickname).toBe(
    'Mia Lee',
  );
});

test.each<[Partial<ProfileFormValues>, string, string]>([
  [{ nickname: ' x\u200b' }, 'nickname', 'length'],
  [{ nickname: 'x'.repeat(21) }, 'nickname', 'length'],
  [{ gender: '' }, 'gender', 'chooseOne'],
  [{ birthYear: '94' }, 'birthYear', 'outOfRange'],
  [{ dailyGoalMin: '4' }, 'dailyGoalMin', 'outOfRange'],
  [{ weight: '552' }, 'weight', 'outOfRange'],
  [{ height: { centimeters: '', feet: '7', inches: '11' } }, 'height.feet', 'imperialHeight'],
])('%j is refused at %s as %s', (changes, path, cause) => {
  expect(submitForm(DETAILS, 'imperial', changes).error?.issues).toMatchObject([
    { path: path.split('.'), message: `profile.input.${cause}` },
  ]);
});

test.each([
  [2016, true],
  [2009, true],
  [2008, false],
])('in 2027, birth year %i starts with isHidden %s', (birthYear, isHidden) => {
  expect(createProfile({ ...DETAILS, birthYear }, new Date(2027, 5, 1)).isHidden).toBe(isHidden);
});
