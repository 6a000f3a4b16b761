import { roundToDecimals } from '@/core/math/scalar';
import { isMinor, type Profile } from '@/core/schemas/profile';

/** The World Health Organization's classes for adults. Each `limit` is exclusive. */
export const BMI_CLASSES = [
  { category: 'underweight', limit: 18.5 },
  { category: 'healthy', limit: 25 },
  { category: 'overweight', limit: 30 },
  { category: 'obese', limit: Infinity },
] as const;

export type BmiCategory = (typeof BMI_CLASSES)[number]['category'];

export interface BodyMassIndex {
  /** Rounded to one decimal, so that the category agrees with the displayed value. */
  value: number;
  /** Undefined for a minor, to whom the adult classes do not apply. */
  category: BmiCategory | undefined;
}

export function computeBodyMassIndex(
  { weightKg, heightCm, birthYear }: Pick<Profile, 'weightKg' | 'heightCm' | 'birthYear'>,
  currentYear: number,
): BodyMassIndex {
  const value = roundToDecimals(weightKg / (heightCm / 100) ** 2, 1);
  const adultCategory = BMI_CLASSES.find(({ limit }) => value < limit)?.category;
  return { value, category: isMinor(birthYear, currentYear) ? undefined : adultCategory };
}
