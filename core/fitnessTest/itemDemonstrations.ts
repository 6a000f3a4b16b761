import type { Demonstration } from '@/core/animation/demonstration';
import { LONG_JUMP_ANIMATION } from '@/core/animation/movements/longJump';
import { DEMONSTRATIONS } from '@/core/fitness/demonstrations';
import type { TestItem } from '@/core/schemas/fitnessTest';

export const ITEM_DEMONSTRATIONS: Record<TestItem, Demonstration> = {
  rope: DEMONSTRATIONS.rope,
  'sit-up': DEMONSTRATIONS['sit-up'],
  'long-jump': { animation: LONG_JUMP_ANIMATION, stillTimeMs: 1780 },
  'sit-and-reach': DEMONSTRATIONS['seated-fold'],
};
