import type { Point } from '@/core/math/geometry';
import type { Random } from '@/core/math/random';

import type { LimbTrail } from '../limbTrail';

export const FRUIT_KINDS = [
  'watermelon',
  'orange',
  'apple',
  'lemon',
  'plum',
  'strawberry',
  'pineapple',
  'dragonFruit',
] as const;

type FruitKind = (typeof FRUIT_KINDS)[number];
export type BonusKind = 'freeze' | 'frenzy';
export type ProjectileKind = FruitKind | BonusKind | 'giantMelon' | 'bomb';

/** A throw, independent of any player's size and position. */
export interface Launch {
  kind: ProjectileKind;
  timeMs: number;
  /** Lanes span [-1, 1], from the left to the right limit of the player's reach. */
  startLane: number;
  endLane: number;
  /** In body heights above the floor. */
  apexHeight: number;
  /** An overhead throw flies in a flat arc above the head, and any other starts and ends on the floor. */
  isOverhead: boolean;
  durationMs: number;
}

/** A throw in flight, in stage units. */
export interface Projectile extends Pick<Launch, 'kind' | 'isOverhead' | 'durationMs'> {
  launchTimeMs: number;
  startX: number;
  endX: number;
  /** The level of both ends of the arc. */
  baseY: number;
  apexY: number;
  radius: number;
  /** Flight time, which a freeze slows; negative while the launch is signalled. */
  ageMs: number;
  remainingCutCount: number;
  lastCutMs: number;
}

/** The end of a flight, which is kept while its effect is drawn. */
export interface Impact extends Pick<Projectile, 'kind' | 'radius'> {
  type: 'cut' | 'dropped' | 'vanished';
  position: Point;
  /** Of the cutting stroke: 0 is up and 90 is right. */
  directionDeg: number;
  timeMs: number;
}

/** One player's part of the game. */
export interface Field {
  pendingLaunches: Launch[];
  projectiles: Projectile[];
  /** Oldest first. */
  impacts: Impact[];
  /** Left hand, right hand, left foot, right foot. */
  trails: LimbTrail[];
  /** The cuts in quick succession so far; `position` is that of the first. */
  swipe: { startMs: number; fruitCount: number; position: Point } | null;
  bonusEndMs: Record<BonusKind, number>;
  stunEndMs: number;
}

export interface FruitSliceState {
  waveRandom: Random;
  waveCount: number;
  nextWaveMs: number;
  /** By player index. */
  fields: Field[];
  /** The fruit that cooperative players have cut since their jar was last full. */
  jarFruitCount: number;
  /** The most fruit that the account holder has cut in one swipe. */
  bestSwipeCount: number;
}
