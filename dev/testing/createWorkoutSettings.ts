import { parseCatalog } from '@/core/content/parseCatalog';
import { createWorkoutSteps } from '@/core/fitness/workoutSteps';
import { createSettings } from '@/core/session/createSettings';

const { catalog } = parseCatalog({});

export function createWorkoutSettings(entries, language = 'en') {
  const moves = entries.map(([moveId, seconds]) => ({ moveId, seconds }));
  const steps = createWorkoutSteps({ moves, rounds: 1 }, catalog.moves).map((step) => ({
    ...step,
    name: catalog.moves.find(({ exercise }) => exercise === step.exercise)?.name[language],
  }));
  return createSettings('workout', { weightKg: 60, parameters: { steps } });
}
