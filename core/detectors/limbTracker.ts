import type { Point } from '@/core/math/geometry';
import type { Keypoint } from '@/core/pose/types';

import type { LimbState } from './types';

export interface LimbTracker {
  processKeypoint(keypoint: Keypoint, timestampMs: number, bodyHeight: number): LimbState;
}

interface Sample {
  position: Point;
  timestampMs: number;
}

/** Motion blur lowers the score of a fast limb, so a tracked limb is kept below the score that acquires it. */
const ACQUIRE_SCORE = 0.4;
const KEEP_SCORE = 0.2;
/** After a longer gap the path between two positions is unknown, so the limb restarts at rest. */
const MAX_GAP_MS = 400;
/** Velocity spans at least this time, so that its noise does not grow with the pose rate. */
const MIN_VELOCITY_SPAN_MS = 25;

export function createLimbTracker(): LimbTracker {
  let samples: Sample[] = [];

  return {
    processKeypoint({ x, y, score }, timestampMs, bodyHeight) {
      samples = samples.filter(
        (sample) => sample.timestampMs < timestampMs && timestampMs - sample.timestampMs <= MAX_GAP_MS,
      );
      const previous = samples.at(-1);
      const isVisible = score >= (previous ? KEEP_SCORE : ACQUIRE_SCORE);
      const position = isVisible || !previous ? { x, y } : previous.position;
      if (isVisible) samples.push({ position, timestampMs });
      if (!isVisible || !previous) {
        return { position, previousPosition: position, velocity: { x: 0, y: 0 }, speed: 0, isVisible };
      }

      while (timestampMs - samples[1].timestampMs >= MIN_VELOCITY_SPAN_MS) samples.shift();
      const [start] = samples;
      const scale = 1000 / (timestampMs - start.timestampMs) / bodyHeight;
      const velocity = { x: (x - start.position.x) * scale, y: (y - start.position.y) * scale };
      const speed = Math.hypot(velocity.x, velocity.y);
      return { position, previousPosition: previous.position, velocity, speed, isVisible };
    },
  };
}
