import type { Animation } from '@/core/animation/animation';

import { READY_POSTURE } from './moves';
import type { Note } from './types';

const TRANSITION_DURATION_MS = 360;
const HOLD_DURATION_MS = 450;

/** Returns the dance that reaches each note's posture on its beat, and relaxes during long rests. */
export function createChoreography(
  notes: readonly Pick<Note, 'timeMs' | 'move'>[],
  durationMs: number,
): Animation {
  const keyframes = [{ timeMs: 0, posture: READY_POSTURE }];
  notes.forEach(({ timeMs, move: { posture } }, index) => {
    keyframes.push(
      { timeMs: timeMs - TRANSITION_DURATION_MS, posture: keyframes[keyframes.length - 1].posture },
      { timeMs, posture },
    );
    const releaseMs = timeMs + HOLD_DURATION_MS;
    if (releaseMs + 2 * TRANSITION_DURATION_MS >= (notes[index + 1]?.timeMs ?? durationMs)) return;
    keyframes.push(
      { timeMs: releaseMs, posture },
      { timeMs: releaseMs + TRANSITION_DURATION_MS, posture: READY_POSTURE },
    );
  });
  return { durationMs, keyframes, easing: 'ease' };
}
