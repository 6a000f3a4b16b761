import type { TestParameters } from '@/core/activities/fitnessTest/types';
import { createSettings } from '@/core/session/createSettings';
import type { SessionSettings } from '@/core/session/types';
import type { UnitSystem } from '@/core/units/units';

export function createFitnessTestSettings(unitSystem: UnitSystem = 'metric'): SessionSettings {
  const parameters: TestParameters = { subject: { gender: 'female', ageYears: 30 } };
  return createSettings('fitness-test', { parameters, unitSystem });
}
