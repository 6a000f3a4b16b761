import type { ActivityId } from '@/core/activities/ids';
import type { ActivityDefinition, ActivityRules, ModeSelection } from '@/core/activities/types';
import type { BodyState, BodyTracker } from '@/core/detectors/types';
import type { Point, Rect, Size } from '@/core/math/geometry';
import type { Random } from '@/core/math/random';
import type { FramingHint } from '@/core/pose/framingHint';
import type { Pose } from '@/core/pose/types';
import type { PlayerMode, PlayerResult } from '@/core/schemas/session';
import type { UnitSystem } from '@/core/units/units';

import type { ControlGesture } from './controlGesture';
import type { SoundName } from './sounds';

/** Everything besides the input that determines a session's result. It is plain JSON. */
export interface SessionSettings extends ModeSelection {
  activityId: ActivityId;
  playerMode: PlayerMode;
  seed: number;
  heightCm: number;
  weightKg: number;

  /** The delay between playing a sound and hearing it. */
  audioOffsetMs: number;

  /** For displayed and spoken distances; metric when absent. It never affects a result. */
  unitSystem?: UnitSystem;

  /** A live match: it starts only on a `start` input and never pauses. */
  arenaRoomId?: string;
  pkTargetId?: string;

  /** The per-second totals of the record that is being challenged. */
  rivalTimeline?: readonly number[];

  /** Activity-specific JSON, such as the moves of a routine. */
  parameters?: unknown;
}

/** A translation key with its interpolation values. */
export interface Message {
  key: string;
  values?: Record<string, string | number>;
}

export type AudioCue = { type: 'sound'; sound: SoundName } | { type: 'speech'; message: Message };

/** A hit or miss that the shared effect layer draws for a moment. */
export interface ScoreEffect {
  type: 'hit' | 'miss';
  startMs: number;
  position: Point;
  points: number;
  label?: Message;
}

/** Positions are in stage units, mirrored like the display. */
export interface SessionPlayer extends PlayerResult {
  /** 0 is the account holder, on the screen's left. */
  readonly index: number;

  /** The whole stage, or this player's half of it. */
  readonly area: Rect;

  /** The part of `area` that the camera image covers. A target outside it cannot be hit. */
  visibleArea: Rect;

  /** Null while the player is not visible. */
  pose: Pose | null;

  /** The latest known state, kept while the player is not visible. */
  body: BodyState | null;

  /** The latest known pose, smoothed at tick rate. It is for drawing only. */
  displayPose: Pose | null;
  framingHint: FramingHint | null;

  /** On the `clockMs` clock. */
  lastSeenMs: number;
  combo: number;

  /** On the `elapsedMs` clock. */
  lastHitMs: number;
}

export interface TrackedPlayer extends SessionPlayer {
  pose: Pose;
  body: BodyState;
}

/** The part of a session that activity rules see. */
export interface ActivityContext {
  readonly settings: SessionSettings;
  readonly stage: Size;
  readonly random: Random;
  readonly players: readonly SessionPlayer[];

  /** Active time: it excludes Setup, countdowns and pauses. */
  elapsedMs: number;
  pauseCount: number;

  /** Output queue, emptied by whoever plays the sounds. */
  audioCues: AudioCue[];
  effects: ScoreEffect[];
  hint: { message: Message; endMs: number } | null;
}

export type SessionPhase = 'setup' | 'countdown' | 'running' | 'paused' | 'finished';

export type PauseReason = 'user' | 'background' | 'bodyLost';

export interface Session<State = unknown> extends ActivityContext {
  readonly definition: ActivityDefinition;
  readonly rules: ActivityRules<State>;
  readonly state: State;
  phase: SessionPhase;

  /** On the `clockMs` clock. */
  phaseStartMs: number;

  /** Ticks since creation, in every phase; `clockMs` is the same quantity in milliseconds. */
  tickCount: number;
  clockMs: number;
  activeTickCount: number;

  /** The `elapsedMs` at which the player entered a running live match; the record starts there. */
  joinTimeMs: number;
  countdownRemainingMs: number;

  /** How long every player has been framed correctly; negative while the automatic start is held. */
  framedDurationMs: number;
  pauseReason: PauseReason | null;
  isCompleted: boolean;
  bodyTrackers: BodyTracker[];
  controlGesture: ControlGesture;
  cameraAspectRatio: number | null;

  /** Capture time of the latest frame, on the `clockMs` clock. */
  lastFrameMs: number | null;

  /** Capture time of the latest frame that reached the rules, on the `elapsedMs` clock. */
  lastCaptureTimeMs: number;
  averageFrameIntervalMs: number;
  frameCount: number;
  confidentFrameCount: number;

  /** The integral of MET over active time. */
  metSeconds: number;
  countTimeline: number[];
  scoreTimeline: number[];
}

export interface PosesInput {
  type: 'poses';

  /** On the `clockMs` clock. */
  captureClockMs: number;
  aspectRatio: number;

  /** By player index, in the camera image's coordinates. */
  poses: readonly (Pose | null)[];
}

export type SessionInput =
  | PosesInput
  /** A negative `countdownMs` joins a live match that has already started. */
  | { type: 'start'; countdownMs: number }
  | { type: 'holdStart'; durationMs: number }
  | { type: 'pause'; reason: PauseReason }
  | { type: 'resume' }
  | { type: 'finish' }
  | { type: 'command'; name: string; value: number };
