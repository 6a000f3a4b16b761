import { z } from 'zod';

import { MEAL_ENERGY_RANGE_KCAL, MEAL_NAME_LENGTH_RANGE, type MealEntry } from '@/core/schemas/meal';
import { WEIGHT_RANGE_KG } from '@/core/schemas/profile';
import type { WeightEntry } from '@/core/schemas/weight';
import type { Unit } from '@/core/units/units';

import { createNameField, createNumberField, createQuantityField, type Translate } from './fieldSchemas';

export function createMealFormSchema(
  translate: Translate,
): z.ZodType<Pick<MealEntry, 'name' | 'kcal'>, { name: string; kcal: string }> {
  return z.object({
    name: createNameField(MEAL_NAME_LENGTH_RANGE, translate),
    kcal: createNumberField({ ...MEAL_ENERGY_RANGE_KCAL, isInteger: true }, translate),
  });
}

export function createWeightFormSchema(
  unit: Unit,
  initialWeightKg: number,
  translate: Translate,
): z.ZodType<Pick<WeightEntry, 'date' | 'weightKg'>, { date: string; weight: string }> {
  const weightField = createQuantityField(
    { range: WEIGHT_RANGE_KG, unit, initialValue: initialWeightKg },
    translate,
  );
  return z
    .object({ date: z.iso.date(), weight: weightField })
    .transform(({ date, weight }) => ({ date, weightKg: weight }));
}
