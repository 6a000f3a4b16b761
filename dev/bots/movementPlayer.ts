import { sampleAnimation, type Animation } from '@/core/animation/animation';
import { PROPORTIONS, type Placement } from '@/core/animation/projectPosture';
import type { Posture } from '@/core/animation/posture';
import { addScaled, type Vector3 } from '@/core/animation/vector3';
import type { Point } from '@/core/math/geometry';
import type { Side } from '@/core/pose/types';

/** Plays one repetition of an animation at a time. */
export interface MovementPlayer {
  startMovement(animation: Animation, startMs: number, speedFactor?: number): void;
  /** Returns null before the movement's start and after its end. */
  getPosture(timeMs: number): Posture | null;
}

export function createMovementPlayer(): MovementPlayer {
  let movement: { animation: Animation; startMs: number; speedFactor: number } | null = null;
  return {
    startMovement(animation, startMs, speedFactor = 1) {
      movement = { animation, startMs, speedFactor };
    },
    getPosture(timeMs) {
      if (!movement) return null;
      const animationTimeMs = (timeMs - movement.startMs) * movement.speedFactor;
      const isPlaying = animationTimeMs >= 0 && animationTimeMs < movement.animation.durationMs;
      return isPlaying ? sampleAnimation(movement.animation, animationTimeMs) : null;
    },
  };
}

/** Moves the whole body `offsetX` body heights towards its right. */
export function shiftPosture(posture: Posture, offsetX: number): Posture {
  const shiftVector = (vector: Vector3): Vector3 => addScaled(vector, [offsetX, 0, 0]);
  return {
    ...posture,
    hip: shiftVector(posture.hip),
    leftFoot: shiftVector(posture.leftFoot),
    rightFoot: shiftVector(posture.rightFoot),
  };
}

/** Points one hand of an upright, front-facing `posture` at `target`, which is in stage units. */
export function reachForPoint(posture: Posture, side: Side, target: Point, placement: Placement): Posture {
  const shoulderX = posture.hip[0] + (side === 'left' ? -1 : 1) * PROPORTIONS.halfShoulderWidth;
  const hand: Vector3 = [
    (target.x - placement.x) / placement.bodyHeight - shoulderX,
    (placement.floorY - target.y) / placement.bodyHeight - posture.hip[1] - PROPORTIONS.torso,
    0,
  ];
  return { ...posture, [`${side}Hand`]: hand };
}
