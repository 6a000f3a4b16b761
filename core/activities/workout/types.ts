import { z } from 'zod';

import type { Detector } from '@/core/detectors/types';
import type { StepResult } from '@/core/fitness/workoutResult';
import { moveSchema } from '@/core/schemas/move';

const namedStepSchema = moveSchema.pick({ exercise: true, met: true }).extend({
  moveId: z.string(),
  /** In the user's language. */
  name: z.string(),
  durationSec: z.int().min(1),
});

/** The `parameters` of a workout's settings. They are self-contained, so a replay needs no catalogue. */
export const workoutParametersSchema = z.object(
  { steps: z.array(namedStepSchema).min(1) },
  'settings.parameters must hold the steps of a workout',
);

export type NamedStep = z.infer<typeof namedStepSchema>;
export type WorkoutParameters = z.infer<typeof workoutParametersSchema>;

/** Times are on the `elapsedMs` clock. */
export interface WorkoutState {
  readonly steps: readonly NamedStep[];
  /** One entry for each step that has begun. */
  readonly results: StepResult[];
  stepIndex: number;
  stepTickCount: number;
  /** Null during a rest or a timed move. */
  detector: Detector | null;
  isFinished: boolean;
  /** Counts and corrections are not spoken before this time, because speech replaces speech. */
  promptEndMs: number;
  /** The time of the latest repetition, correction or reminder, or the start of the step. */
  lastFeedbackMs: number;
}
