import { toRadians } from '@/core/math/geometry';

import { type Animation, createAnimation, mirrorAnimation } from './animation';
import type { Posture } from './posture';
import { PROPORTIONS } from './projectPosture';
import type { Vector3 } from './vector3';

const CYCLE_KEYFRAME_COUNT = 20;

/** Sets the right hand to the given position and the left hand to its mirror image. */
export function setHands(x: number, y: number, z: number): Partial<Posture> {
  return { leftHand: [-x, y, z], rightHand: [x, y, z] };
}

/** Sets the right foot to the given position and the left foot to its mirror image. */
export function setFeet(x: number, y: number, z: number): Partial<Posture> {
  return { leftFoot: [-x, y, z], rightFoot: [x, y, z] };
}

/** Returns the wrist of a straight right arm raised sideways: 0 hangs and 180 is overhead. */
export function getAbductedHand(angleDeg: number): Vector3 {
  const reach = 1.98 * PROPORTIONS.armSegment;
  return [reach * Math.sin(toRadians(angleDeg)), -reach * Math.cos(toRadians(angleDeg)), 0];
}

/** Samples a movement along arcs, which straight interpolation would cut. `phase` spans [0, 2π). */
export function createCyclicAnimation(
  durationMs: number,
  getPosture: (phase: number) => Partial<Posture>,
): Animation {
  const keyframes = Array.from({ length: CYCLE_KEYFRAME_COUNT }, (_, index) => {
    const fraction = index / CYCLE_KEYFRAME_COUNT;
    return [Math.round(fraction * durationMs), getPosture(fraction * 2 * Math.PI)] as const;
  });
  return createAnimation(durationMs, Object.fromEntries(keyframes), 'linear');
}

/** Appends the same movement on the other side of the body, so one loop holds two repetitions. */
export function alternateSides(animation: Animation): Animation {
  const { durationMs, keyframes } = animation;
  const mirroredKeyframes = mirrorAnimation(animation).keyframes.map((keyframe) => ({
    ...keyframe,
    timeMs: keyframe.timeMs + durationMs,
  }));
  return { ...animation, durationMs: 2 * durationMs, keyframes: [...keyframes, ...mirroredKeyframes] };
}

/** Shows the whole movement from another angle; see `Posture.yawDeg`. */
export function turnAnimation(animation: Animation, yawDeg: number): Animation {
  const keyframes = animation.keyframes.map(({ timeMs, posture }) => ({
    timeMs,
    posture: { ...posture, yawDeg },
  }));
  return { ...animation, keyframes };
}
