import { z } from 'zod';

export const MEAL_NAME_LENGTH_RANGE = { minimum: 1, maximum: 60 } as const;
export const MEAL_ENERGY_RANGE_KCAL = { minimum: 0, maximum: 5000 } as const;

export const mealEntrySchema = z.object({
  id: z.uuid(),
  date: z.iso.date(),
  name: z.string().min(MEAL_NAME_LENGTH_RANGE.minimum).max(MEAL_NAME_LENGTH_RANGE.maximum),
  kcal: z.int().min(MEAL_ENERGY_RANGE_KCAL.minimum).max(MEAL_ENERGY_RANGE_KCAL.maximum),
  createdAt: z.iso.datetime(),
});

export type MealEntry = z.infer<typeof mealEntrySchema>;
