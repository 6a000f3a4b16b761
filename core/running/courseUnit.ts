import type { SessionSettings } from '@/core/session/types';
import type { UnitSystem } from '@/core/units/units';

interface CourseUnit {
  symbol: 'm' | 'yd';
  lengthM: number;
}

const COURSE_UNITS: Record<UnitSystem, CourseUnit> = {
  metric: { symbol: 'm', lengthM: 1 },
  imperial: { symbol: 'yd', lengthM: 0.9144 },
};

/** Returns the unit of the distances in a scene, which are too short for kilometres and miles. */
export function getCourseUnit({ unitSystem = 'metric' }: Pick<SessionSettings, 'unitSystem'>): CourseUnit {
  return COURSE_UNITS[unitSystem];
}
