import type { Vector3 } from '@/core/animation/vector3';
import type { Detector, RacketStroke } from '@/core/detectors/types';
import type { Random } from '@/core/math/random';
import type { Ball } from '@/core/physics/ballFlight';
import type { Side } from '@/core/pose/types';
import type { SoundName } from '@/core/session/sounds';

import type { Court, Fault, Trajectory } from './trajectory';

// Each athlete has a frame of their own, in metres: the net is at z = 0 and the athlete is at a negative z.

export type ShotKind = 'serve' | 'clear' | 'drop' | 'smash' | 'forehand' | 'backhand' | 'lob' | 'mishit';
export type MissReason = 'noSwing' | 'tooEarly' | 'tooLate' | 'tooFar' | 'wrongSide' | 'waving';

export interface ShotPlan {
  kind: ShotKind;
  /** The first impact, in the hitter's frame. */
  target: Vector3;
  /** The minimum flight time; clearing the net can extend it. */
  durationSec: number;
  /** Subtracted from the opponent's endurance. */
  pressure: number;
}

export interface Shot {
  kind: ShotKind;
  hitterIndex: number;
  /** False for the computer's shots and for an automatic serve. */
  isSwung: boolean;
  startMs: number;
  /** In the hitter's frame. */
  trajectory: Trajectory;
  /** The ideal return, on the `elapsedMs` clock and in the receiver's frame. Null for a fault. */
  contact: Trajectory['contact'];
  hasHumanReceiver: boolean;
  swingWindowMs: number;
}

export interface ReturnAttempt {
  stroke: RacketStroke;
  intensity: number;
  /** From -1 at the start of the swing window to 1 at its end. */
  timing: number;
  /** The sign of the hand's velocity along x. */
  direction: -1 | 1;
  /** From the athlete's stance to the contact, along x. */
  ballOffsetM: number;
  leanDeg: number;
  /** The swing is one of many in quick succession, and `timing` includes the penalty for that. */
  isWaving?: boolean;
}

export interface RallyContext {
  incomingKind: ShotKind;
  shotCount: number;
}

export interface Athlete {
  position: Vector3;
  /** The x from which reach is measured; `position` follows it with smoothing. */
  stanceXM: number;
  racketHand: Side;
  /** The times of the recent swings that hit nothing. */
  emptySwingTimesMs: number[];
  /** The computer's animated stroke. */
  swing: { stroke: RacketStroke; contactMs: number } | null;
}

export interface OpponentLevel {
  enduranceRange: [minimum: number, maximum: number];
  durationFactor: number;
  /** The fraction of the aiming width that the opponent uses. */
  spread: number;
  smashProbability: number;
  /** The largest timing error of a player's swing that still hits the ball. */
  swingWindowMs: number;
}

export interface Opponent {
  level: OpponentLevel;
  /** Drawn at each serve. Below 0 the opponent misses or hits a fault. */
  endurance: number;
  isInReach: boolean;
}

export interface GameFormat {
  pointsToWin: number;
  /** Wins without a two-point lead. */
  maxPoints: number;
}

/** The parameters of one sport. Each `aim` is a position across the court in [-1, 1]. */
export interface RallySport {
  court: Court;
  format: GameFormat;
  hitSound: SoundName;
  homeDepthM: number;
  /** From the server's position to the ball. */
  serveOffset: Vector3;
  /** How far the athlete moves when the player steps one body height. */
  stepGainM: number;
  reachM: number;
  /** The shortest flight towards a person. */
  minReturnableDurationSec: number;
  /** The sideways distance between an athlete and the ball at contact. */
  strokeOffsetM: number;
  getServerIndex(points: readonly number[], pointWinnerIndex: number): number;
  isContactPoint(ball: Ball, hasLanded: boolean, kind: ShotKind): boolean;
  planServe(origin: Vector3, aim: number): ShotPlan;
  planReturn(attempt: ReturnAttempt, rally: RallyContext): ShotPlan;
  planFault(fault: Fault, aim: number): ShotPlan;
  planOpponentReturn(opponent: Opponent, rally: RallyContext, random: Random): ShotPlan;
}

export interface RallyState {
  phase: 'ready' | 'serve' | 'rally' | 'point' | 'gameOver';
  phaseStartMs: number;
  points: [number, number];
  serverIndex: number;
  pointWinnerIndex: number;
  athletes: [Athlete, Athlete];
  /** By player index. */
  detectors: Detector[];
  /** Null when two people play. */
  opponent: Opponent | null;
  /** Reseeded at each serve, so that a rally does not depend on the length of earlier ones. */
  random: Random;
  shot: Shot | null;
  shotCount: number;
  longestRallyShotCount: number;
  /** An accepted swing that waits for the ball's arrival. */
  pendingReturn: ReturnAttempt | null;
  missReason: MissReason;
}
