import type { Vector3 } from '@/core/animation/vector3';
import type { Ball } from '@/core/physics/ballFlight';

import type { PhasedGame } from '../sportsShow/phase';
import type { Scorecard } from '../sportsShow/scorecard';
import type { Hole } from './holes';
import type { Shot } from './shot';
import type { SwingReader } from './swingReader';

type GolfPhase = 'address' | 'flight' | 'rest' | 'water' | 'holed' | 'pickedUp' | 'over';

export interface GolfGame extends PhasedGame<GolfPhase> {
  readSwing: SwingReader;
  scorecard: Scorecard;
  holes: readonly Hole[];
  holeIndex: number;
  /** On this hole, with penalties. */
  strokeCount: number;
  shot: Shot;
  ball: Ball;
  /** The ball's latest positions, oldest first. */
  trail: Vector3[];
  /** In [-1, 1]. */
  steering: number;
  /** In [0, 1]: of the backswing at address, and of the stroke afterwards. */
  power: number;
  hasPracticed: boolean;
}
