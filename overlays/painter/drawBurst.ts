import type { Point } from '@/core/math/geometry';
import { hashToFraction } from '@/core/math/random';
import { easeOut } from '@/core/math/scalar';

import type { Painter } from './types';

interface Burst {
  center: Point;
  /** The burst is visible while this is in [0, 1). */
  progress: number;
  radius: number;
  colors: readonly string[];
  /** Any number that differs between bursts, such as the start time. */
  seed: number;
  particleCount?: number;
  particleRadius?: number;
  /** Vertical drift over the whole burst; negative rises. */
  fallDistance?: number;
}

/** Draws particles as a pure function of `progress`, so that no particle state is kept. */
export function drawBurst(painter: Painter, burst: Burst): void {
  const {
    center,
    progress,
    radius,
    colors,
    particleCount = 10,
    particleRadius = 7,
    fallDistance = 0,
  } = burst;
  if (progress < 0 || progress >= 1) return;
  for (let index = 0; index < particleCount; index++) {
    const key = Math.round(burst.seed) * 101 + index * 3;
    const angleRad = ((index + hashToFraction(key)) / particleCount) * 2 * Math.PI;
    const distance = radius * (0.45 + 0.55 * hashToFraction(key + 1)) * easeOut(progress);
    painter.drawCircle(
      {
        x: center.x + Math.cos(angleRad) * distance,
        y: center.y + Math.sin(angleRad) * distance + fallDistance * progress ** 2,
      },
      particleRadius * (0.5 + hashToFraction(key + 2)) * (1 - progress),
      colors[index % colors.length],
    );
  }
}
