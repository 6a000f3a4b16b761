import { createJumpDetector } from '@/core/detectors/inputs/jump';
import type { BodyState } from '@/core/detectors/types';
import type { Pose } from '@/core/pose/types';

import { DIRECTIONS, type Direction } from './maze';
import {
  createLeanReader,
  createStepReader,
  getArmStrength,
  getSquatStrength,
  RELEASE_STRENGTH,
} from './steeringSignals';

export interface SteeringReader {
  /** Returns the direction that the body shows, or `null` for a neutral stance. */
  readDirection(pose: Pose, body: BodyState, timeMs: number): Direction | null;
}

/** A squat must outlast the dip before a jump, and a lean a single noisy pose. */
const MIN_HOLD_MS: Record<Direction, number> = { left: 60, right: 60, up: 0, down: 190 };
/** A jump or a step is an instant, which reads as a direction for this long. */
const PULSE_DURATION_MS = 600;
/** The knees bend on landing, which is no squat. */
const LANDING_DURATION_MS = 850;
/** The trunk tips forwards in a squat, which looks like a lean from an angle, and takes this long to recover. */
const SQUAT_RECOVERY_MS = 200;

/** The signal that started last wins, so a player need not return to neutral between two turns. */
export function createSteeringReader(): SteeringReader {
  const jumpDetector = createJumpDetector();
  const readLeanStrength = createLeanReader();
  const readStepSign = createStepReader();
  const signals = DIRECTIONS.map((direction) => ({ direction, startMs: Infinity, hasFired: false }));
  const lastEventMs = { jump: -Infinity, squat: -Infinity, leftStep: -Infinity, rightStep: -Infinity };
  let heldDirection: Direction | null = null;

  function readStrengths(pose: Pose, body: BodyState, timeMs: number): Record<Direction, number> {
    const isRecent = (event: keyof typeof lastEventMs, durationMs = PULSE_DURATION_MS): boolean =>
      timeMs - lastEventMs[event] < durationMs;
    if (jumpDetector.processPose(pose, timeMs).length > 0) lastEventMs.jump = timeMs;
    const stepSign = readStepSign(pose, body, timeMs);
    if (stepSign !== 0) lastEventMs[stepSign < 0 ? 'leftStep' : 'rightStep'] = timeMs;

    const squatStrength = isRecent('jump', LANDING_DURATION_MS) ? 0 : getSquatStrength(body);
    if (squatStrength >= 1) lastEventMs.squat = timeMs;
    const leanStrength = readLeanStrength(body, timeMs) * (isRecent('squat', SQUAT_RECOVERY_MS) ? 0 : 1);
    // Arms that swing forwards for balance in a squat do not steer.
    const armStrength =
      squatStrength >= 1 ? 0 : getArmStrength(pose, body, Math.abs(leanStrength) < RELEASE_STRENGTH);
    return {
      left: isRecent('leftStep') ? 1 : -leanStrength,
      right: isRecent('rightStep') ? 1 : leanStrength,
      up: isRecent('jump') ? 1 : armStrength,
      down: squatStrength,
    };
  }

  return {
    readDirection(pose, body, timeMs) {
      const strengths = readStrengths(pose, body, timeMs);
      for (const signal of signals) {
        const { direction } = signal;
        if (strengths[direction] >= 1) signal.startMs = Math.min(signal.startMs, timeMs);
        if (strengths[direction] < RELEASE_STRENGTH) {
          signal.startMs = Infinity;
          signal.hasFired = false;
          if (heldDirection === direction) heldDirection = null;
        } else if (!signal.hasFired && timeMs - signal.startMs >= MIN_HOLD_MS[direction]) {
          signal.hasFired = true;
          heldDirection = direction;
        }
      }
      return heldDirection;
    },
  };
}
