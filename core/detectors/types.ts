import type { Point } from '@/core/math/geometry';
import type { Pose, Side } from '@/core/pose/types';

/** One completed repetition or game gesture. */
export interface RepetitionEvent {
  type: 'repetition';
  /** Time of the movement's decisive moment, which can precede the pose that revealed it. */
  timestampMs: number;
  /** The hand or foot that performed a one-sided movement. */
  side?: Side;
  /** Position of that limb relative to the shoulder centre, in body heights. */
  position?: Point;
  /** Velocity of that limb, or of the trunk in a whole-body input, in body heights per second. */
  velocity?: Point;
  /** Effort in [0, 1]: 0 barely counts and 1 is a full-strength movement. */
  intensity?: number;
  stroke?: RacketStroke;
  /** The result of a long jump or a sit-and-reach attempt. */
  distanceCm?: number;
}

export type RacketStroke = 'forehand' | 'backhand' | 'overhead';

/** An attempt that did not count. The user's text is at the translation key `detectors.rejection.<reason>`. */
export interface RejectionEvent {
  type: 'rejection';
  timestampMs: number;
  reason: RejectionReason;
}

export type RejectionReason =
  | 'goLower'
  | 'goHigher'
  | 'armsHigher'
  | 'kneesHigher'
  | 'legsHigher'
  | 'hipsHigher'
  | 'hipsLower'
  | 'feetWider'
  | 'feetTogether'
  | 'feetSideBySide'
  | 'stepForward'
  | 'elbowToKnee'
  | 'reachFurther'
  | 'bendFurther'
  | 'straightenKnees'
  | 'straightenBody'
  | 'straightenBack'
  | 'jumpUp'
  | 'jumpForward'
  | 'landOnFeet'
  | 'liftFoot'
  | 'kneeOut'
  | 'holdStill'
  | 'standUp'
  | 'getIntoPlank'
  | 'faceCamera'
  | 'turnSideways'
  | 'stayInView';

export type DetectorEvent = RepetitionEvent | RejectionEvent;

export interface DetectorOptions {
  /** The player's stature, which converts body heights to centimetres. */
  heightCm: number;
}

/**
 * Follows one player. Poses have y down and equal units on both axes, at any scale, mirrored or not;
 * reported vectors use the axes of those poses. Frames in which the player is not visible are omitted.
 */
export interface Detector {
  processPose(pose: Pose, timestampMs: number): readonly DetectorEvent[];
}

export type DetectorFactory = (options: DetectorOptions) => Detector;

/** A hand or foot, in the units of the pose unless stated. */
export interface LimbState {
  position: Point;
  /** Position in the preceding pose, for hit tests along the path between two frames. */
  previousPosition: Point;
  /** In body heights per second. */
  velocity: Point;
  speed: number;
  isVisible: boolean;
}

/** The continuous game inputs of one player, in the units of the pose unless stated. */
export interface BodyState {
  /** Standing height; it stays steady through squats and jumps. */
  bodyHeight: number;
  shoulderCenter: Point;
  hipCenter: Point;
  /** The point on the floor where the player stood during calibration. */
  origin: Point;
  hands: Record<Side, LimbState>;
  feet: Record<Side, LimbState>;
  /** Trunk lean; positive is towards +x. */
  leanDeg: number;
  /** Distance of the hips from `origin` along x, in body heights. */
  sideOffset: number;
  /** Rise of the shoulders above their standing level, in body heights: negative in a squat or duck. */
  verticalOffset: number;
}

export interface BodyTracker {
  /** `isCalibrating` is true during a countdown, while `origin` and the standing level follow the player. */
  processPose(pose: Pose, timestampMs: number, isCalibrating: boolean): BodyState;
}
