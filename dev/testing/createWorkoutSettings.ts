import { parseCatalog } from '@/core/content/parseCatalog';
import { createWorkoutSteps } from '@/core/fitness/workoutSteps';
import { createSettings } from '@/core/session/createSettings';
import type { SessionSettings } from '@/core/session/types';

const { catalog } = parseCatalog({});

/** Returns the settings of one round of shipped moves, for a 60 kg player. */
export function createWorkoutSettings(
  entries: readonly (readonly [moveId: string, seconds: number])[],
  language: 'en' | 'zh-CN' = 'en',
): SessionSettings {
  const moves = entries.map(([moveId, seconds]) => ({ moveId, seconds }));
  const steps = createWorkoutSteps({ moves, rounds: 1 }, catalog.moves).map((step) => ({
    ...step,
    name: catalog.moves.find(({ exercise }) => exercise === step.exercise)?.name[language],
  }));
  return createSettings('workout', { weightKg: 60, parameters: { steps } });
}
