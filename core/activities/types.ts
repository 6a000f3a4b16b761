import type { Framing } from '@/core/pose/types';
import type { Measurement, PlayerMode, SessionMode, SessionRecord } from '@/core/schemas/session';
import type { ActivityContext, TrackedPlayer } from '@/core/session/types';

export type Orientation = 'portrait' | 'landscape';

export type ModeSelection = Pick<SessionRecord, 'mode' | 'target' | 'variant'>;

/** What the screens and the server know about an activity without loading its rules. */
export interface ActivityDefinition {
  /** Translation prefix of `title`, `howTo`, `unit` (of the count) and `variants.<variant>`. */
  textKey: string;
  /** Increases whenever the same seed and poses would give a different result. */
  rulesVersion: number;
  met: number;
  inputSource: 'camera' | 'pedometer';
  framing: Framing;
  /** For one player; two players always play in landscape. */
  orientation: Orientation;
  /** `inset` shrinks the camera image to a corner after Setup, and the overlay paints the whole scene. */
  cameraView: 'background' | 'inset';
  modes: readonly SessionMode[];
  playerModes: readonly PlayerMode[];
  /** The choices that Setup offers, such as opponent levels. */
  variants: readonly string[];
  /** The mode that leaderboards and PK accept, or null when the activity has neither. */
  standardMode: ModeSelection | null;
  rankingField: 'count' | 'score';
  /** The highest plausible average count of one player over any 5 s. */
  maxCountPerSec: number;
  /** The highest plausible average score of one player over a whole session; 0 when there is no score. */
  maxScorePerSec: number;
}

/** The part of a workout or test that is in progress. */
export interface ActivitySegment {
  framing: Framing;
  met: number;
  pausesOnBodyLoss: boolean;
}

interface ActivityResult {
  measurement?: Measurement;
  statistics?: SessionRecord['statistics'];
  /** The activity reached its end with a part left out, so its record is not completed. */
  isIncomplete?: boolean;
  /** These two replace the session's tick-by-tick figures, for input that arrives minutes after the movement. */
  averageMet?: number;
  countTimeline?: readonly number[];
}

/**
 * Deterministic game rules, which mutate `state` in place. They read time from `context.elapsedMs`, take
 * randomness from the seed, and report through `core/session/feedback`. Only a running session calls
 * `applyPose`, `advanceState` and `applyCommand`.
 */
export interface ActivityRules<State = unknown> {
  createState(context: ActivityContext): State;
  /** Called for each new pose of each visible player. `captureTimeMs` is on the `elapsedMs` clock. */
  applyPose?(state: State, context: ActivityContext, player: TrackedPlayer, captureTimeMs: number): void;
  /** Called once per tick of `TICK_MS`. */
  advanceState?(state: State, context: ActivityContext): void;
  /** Receives input that is not a pose, such as a Skip button or a pedometer reading. */
  applyCommand?(state: State, context: ActivityContext, name: string, value: number): void;
  isFinished?(state: State, context: ActivityContext): boolean;
  /** Also called for checkpoints and early endings, so it must describe an unfinished game truthfully. */
  getResult?(state: State, context: ActivityContext): ActivityResult;
  getSegment?(state: State): ActivitySegment;
}
