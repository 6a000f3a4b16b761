import { type Animation, sampleAnimation } from '@/core/animation/animation';
import {
  BACKHAND_ANIMATION,
  OVERHEAD_ANIMATION,
  RACKET_SWING_ANIMATION,
} from '@/core/animation/movements/racketSwing';
import type { Posture } from '@/core/animation/posture';
import type { RacketStroke } from '@/core/detectors/types';
import { clamp } from '@/core/math/scalar';

const STROKES: Record<RacketStroke, { animation: Animation; contactMs: number }> = {
  forehand: { animation: RACKET_SWING_ANIMATION, contactMs: 850 },
  backhand: { animation: BACKHAND_ANIMATION, contactMs: 850 },
  overhead: { animation: OVERHEAD_ANIMATION, contactMs: 1100 },
};

/** Returns a right-handed `stroke` at `sinceContactMs`, and the ready stance before and after it. */
export function getStrokePosture(stroke: RacketStroke, sinceContactMs: number): Posture {
  const { animation, contactMs } = STROKES[stroke];
  return sampleAnimation(animation, clamp(contactMs + sinceContactMs, 0, animation.durationMs));
}
