import type { Detector } from '@/core/detectors/types';

import type { PhasedGame } from '../sportsShow/phase';
import type { Stone } from './stones';

export interface CurlingGame extends PhasedGame<'aim' | 'slide' | 'rest' | 'endScore' | 'over'> {
  detector: Detector;
  deliveries: readonly Stone[];
  deliveryIndex: number;
  /** The stone that is being aimed or was delivered last. */
  stone: Stone;
  /** The stones in play. */
  stones: Stone[];
  /** The points of completed ends, by athlete index. */
  totals: number[];
  aimXM: number;
  steering: number;
  /** Sideways, in body heights per second. */
  handSpeed: number;
  smoothedHandSpeed: number;
  /** In [0, 1]. */
  sweeping: number;
  lastSweepSoundMs: number;
}
