import { z } from 'zod';

import {
  DAILY_GOAL_RANGE_MIN,
  DEFAULT_DAILY_GOAL_MIN,
  GENDERS,
  NICKNAME_LENGTH_RANGE,
  WEIGHT_RANGE_KG,
  type Gender,
  type ProfileDetails,
} from '@/core/schemas/profile';
import { getUnit, toDisplayValue, type UnitSystem } from '@/core/units/units';

import { createNameField, createNumberField, createQuantityField, type Translate } from './fieldSchemas';
import { createHeightField, formatHeightText, type HeightText } from './heightField';

export const NO_SCHOOL_GRADE = 0;
const AGE_RANGE_YEARS = { minimum: 2, maximum: 120 } as const;

export interface ProfileFormValues {
  nickname: string;
  gender: Gender | '';
  birthYear: string;
  height: HeightText;
  weight: string;
  dailyGoalMin: string;
  schoolGrade: number;
}

/** The exact values behind the rounded height and weight that the form displays. */
export type BodySize = Partial<Pick<ProfileDetails, 'heightCm' | 'weightKg'>>;

export interface ProfileFormSchemas {
  birthYear: z.ZodType<number, string>;
  height: z.ZodType<number, HeightText>;
  weight: z.ZodType<number, string>;
  form: z.ZodType<ProfileDetails, ProfileFormValues>;
}

export function formatProfileForm(
  details: Partial<ProfileDetails>,
  unitSystem: UnitSystem,
): ProfileFormValues {
  const { weightKg } = details;
  return {
    nickname: details.nickname ?? '',
    gender: details.gender ?? '',
    birthYear: String(details.birthYear ?? ''),
    height: formatHeightText(details.heightCm),
    weight: weightKg === undefined ? '' : String(toDisplayValue(weightKg, getUnit('weight', unitSystem))),
    dailyGoalMin: String(details.dailyGoalMin ?? DEFAULT_DAILY_GOAL_MIN),
    schoolGrade: details.schoolGrade ?? NO_SCHOOL_GRADE,
  };
}

export function createProfileFormSchemas(
  { unitSystem, bodySize, currentYear }: { unitSystem: UnitSystem; bodySize: BodySize; currentYear: number },
  translate: Translate,
): ProfileFormSchemas {
  const fields = {
    birthYear: createNumberField(
      {
        minimum: currentYear - AGE_RANGE_YEARS.maximum,
        maximum: currentYear - AGE_RANGE_YEARS.minimum,
        isInteger: true,
      },
      translate,
    ),
    height: createHeightField(unitSystem, bodySize.heightCm, translate),
    weight: createQuantityField(
      { range: WEIGHT_RANGE_KG, unit: getUnit('weight', unitSystem), initialValue: bodySize.weightKg },
      translate,
    ),
  };
  const form = z
    .object({
      ...fields,
      nickname: createNameField(NICKNAME_LENGTH_RANGE, translate),
      gender: z.enum([...GENDERS, '']).pipe(z.enum(GENDERS, translate('profile.input.chooseOne', {}))),
      dailyGoalMin: createNumberField({ ...DAILY_GOAL_RANGE_MIN, isInteger: true }, translate),
      schoolGrade: z.number().transform((grade) => (grade === NO_SCHOOL_GRADE ? undefined : grade)),
    })
    .transform(({ height, weight, ...details }) => ({ ...details, heightCm: height, weightKg: weight }));
  return { ...fields, form };
}
