import { z } from 'zod';

import type { Detector } from '@/core/detectors/types';
import { testSubjectSchema, type ItemResult, type TestItem } from '@/core/schemas/fitnessTest';
import type { ControlGesture } from '@/core/session/controlGesture';

export const testParametersSchema = z.object({ subject: testSubjectSchema });

export type TestParameters = z.infer<typeof testParametersSchema>;

/** Every item passes through these in order; only a timed item has a countdown. */
export type ItemPhase = 'framing' | 'countdown' | 'measuring' | 'rest';

export type MeasurementFailure = 'interrupted' | 'bodyLost' | 'nothingMeasured';

/** `advance` leaves the current item with whatever result it has. */
export type TestCommand = 'retake' | 'advance';

export interface FitnessTestState extends TestParameters {
  results: Partial<Record<TestItem, ItemResult>>;
  itemIndex: number;
  isFinished: boolean;
  phase: ItemPhase;
  phaseTickCount: number;
  /** The session's pause count when the phase began. */
  initialPauseCount: number;
  controlGesture: ControlGesture;
  framedDurationMs: number;
  /** Consecutive failed measurements of the current item, oldest first. */
  failures: MeasurementFailure[];
  /** Null outside `measuring`. */
  detector: Detector | null;
  repetitionCount: number;
  attemptsCm: number[];
  /** These two are on the `elapsedMs` clock. */
  lastPoseMs: number;
  lastAttemptMs: number;
  untrackedDurationMs: number;
}
