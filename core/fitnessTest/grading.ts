import { computeSum, roundToDecimals } from '@/core/math/scalar';
import {
  GRADES,
  type Grade,
  type ItemResult,
  type TestItem,
  type TestSubject,
} from '@/core/schemas/fitnessTest';
import { isMinor, type Profile } from '@/core/schemas/profile';

import { findNorm } from './findNorm';
import { ITEM_PROTOCOLS } from './protocols';

export interface NextGrade {
  grade: Grade;
  /** The smallest measurable improvement that reaches `grade`, in the item's unit. */
  gap: number;
}

/** A school grade that is still stored after the user has come of age is ignored. */
export function getTestSubject(
  { gender, birthYear, schoolGrade }: Pick<Profile, 'gender' | 'birthYear' | 'schoolGrade'>,
  localDate: string,
): TestSubject {
  const year = parseInt(localDate, 10);
  const subject = { gender, ageYears: Math.max(0, year - birthYear) };
  return schoolGrade !== undefined && isMinor(birthYear, year) ? { ...subject, schoolGrade } : subject;
}

export function gradeItem(item: TestItem, value: number, subject: TestSubject): ItemResult {
  const norm = findNorm(item, subject);
  const grade = GRADES[norm.thresholds.filter((threshold) => value < threshold).length];
  return { item, value, unit: ITEM_PROTOCOLS[item].unit, grade, norm };
}

/** Returns null for an A. */
export function getNextGrade({ item, value, grade, norm }: ItemResult): NextGrade | null {
  const nextIndex = GRADES.indexOf(grade) - 1;
  if (nextIndex < 0) return null;
  const gap = roundToDecimals(norm.thresholds[nextIndex] - value, ITEM_PROTOCOLS[item].decimalCount);
  return { grade: GRADES[nextIndex], gap };
}

/** Returns the rounded mean of at least one grade; a mean halfway between two takes the better. */
export function computeOverallGrade(grades: readonly Grade[]): Grade {
  const meanIndex = computeSum(grades.map((grade) => GRADES.indexOf(grade))) / grades.length;
  return GRADES[Math.ceil(meanIndex - 0.5)];
}
