import type { Random } from '@/core/math/random';

import type { Direction, Maze } from './maze';
import type { Mover } from './mover';
import type { SteeringReader } from './steering';

export type ChaserStrategy = 'hunter' | 'wanderer' | 'ambusher' | 'guard';

export interface Chaser extends Mover {
  strategy: ChaserStrategy;
  /** Until this time the chaser stays in the den and causes no collision. */
  releaseMs: number;
  frightEndMs: number;
}

/** The character that one player steers. */
export interface Runner extends Mover {
  playerIndex: number;
  /** Cooperative players share one object. */
  lives: { count: number };
  /** The direction that the body shows now. */
  heldDirection: Direction | null;
  /** The direction shown last, which is kept until the next junction. */
  bufferedDirection: Direction | null;
  /** Whether the runner went straight through `tile`, so that a late turn there is still possible. */
  hasPassedStraight: boolean;
  lastMoveMs: number;
  caughtMs: number;
  magnetEndMs: number;
  freezeEndMs: number;
}

export interface LevelState {
  /** 1 at the start. */
  level: number;
  maze: Maze;
  levelStartMs: number;
  phase: 'playing' | 'cleared' | 'lost';
  phaseStartMs: number;
  /** By player index. */
  runners: Runner[];
  chasers: Chaser[];
  chaserRandom: Random;
  chaserFreezeEndMs: number;
}

export interface MazeChaseState extends LevelState {
  /** By player index. */
  steeringReaders: SteeringReader[];
}
