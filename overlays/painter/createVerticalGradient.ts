import type { Gradient } from './types';

export function createVerticalGradient(topY: number, bottomY: number, colors: readonly string[]): Gradient {
  return { type: 'linear', from: { x: 0, y: topY }, to: { x: 0, y: bottomY }, colors };
}
