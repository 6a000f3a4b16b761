import { createStore } from 'zustand';

import type { PoseFrame } from '@/core/pose/types';

import { getDevTimeMs } from './devClock';
import { generateFrame } from './frameGenerator';

export const FRAME_INTERVAL_MS = 1000 / 30;

export const simulatedFrameStore = createStore<PoseFrame>(() => ({
  timestampMs: -1,
  aspectRatio: 1,
  poses: [],
}));

/** Publishes a frame, unless the clock has not moved since the last one. */
export function emitFrame(): void {
  const timeMs = getDevTimeMs();
  if (timeMs > simulatedFrameStore.getState().timestampMs)
    simulatedFrameStore.setState(generateFrame(timeMs), true);
}
