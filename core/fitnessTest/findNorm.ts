import { roundToDecimals } from '@/core/math/scalar';
import type { Norm, TestItem, TestSubject } from '@/core/schemas/fitnessTest';

import { NORM_TABLES, type Sex } from './normTables';
import { ITEM_PROTOCOLS } from './protocols';

/** Pupils of school grade 1 are 6 years old. */
const SCHOOL_GRADE_AGE_OFFSET_YEARS = 5;

function findNormBySex(item: TestItem, sex: Sex, ageYears: number): Norm {
  const candidates = NORM_TABLES[item].flatMap((row) => {
    const thresholds = row[sex];
    const distanceYears = Math.max(0, row.ages[0] - ageYears, ageYears - row.ages[1]);
    return thresholds ? [{ row, thresholds, distanceYears }] : [];
  });
  const { row, thresholds, distanceYears } = candidates.reduce((nearest, candidate) =>
    candidate.distanceYears < nearest.distanceYears ? candidate : nearest,
  );
  const isEstimate = distanceYears > 0 || row.source === 'japanDerived' || row.interpolatedSex === sex;
  return { thresholds, sources: [row.source], isEstimate };
}

/** Returns the lowest measurable result that reaches `value`, so that no threshold is half a repetition. */
function roundUpToResolution(item: TestItem, value: number): number {
  const factor = 10 ** ITEM_PROTOCOLS[item].decimalCount;
  // Rounding a small negative value up gives -0, which would be displayed with its sign.
  return Math.ceil(roundToDecimals(value * factor, 6)) / factor || 0;
}

/** Selects by school grade when there is one, otherwise by age. An age without a row takes the nearest. */
export function findNorm(item: TestItem, { gender, ageYears, schoolGrade }: TestSubject): Norm {
  const rowAgeYears = schoolGrade === undefined ? ageYears : schoolGrade + SCHOOL_GRADE_AGE_OFFSET_YEARS;
  if (gender !== 'other') return findNormBySex(item, gender, rowAgeYears);
  const male = findNormBySex(item, 'male', rowAgeYears);
  const female = findNormBySex(item, 'female', rowAgeYears);
  return {
    thresholds: male.thresholds.map((value, index) =>
      roundUpToResolution(item, (value + female.thresholds[index]) / 2),
    ),
    sources: [...new Set([...male.sources, ...female.sources])],
    isEstimate: true,
  };
}
