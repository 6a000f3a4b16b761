import type { Placement } from '@/core/animation/projectPosture';
import { clamp } from '@/core/math/scalar';
import { type PerspectiveCamera, projectPlacement } from '@/core/physics/perspective';

// The goal line is at z = 0. Every player's keeper is equally tall, so the goal fits a child and an adult.
export const KEEPER_HEIGHT_M = 1.8;
export const GOAL_HALF_WIDTH_M = 1.95;
export const GOAL_HEIGHT_M = 2.35;
export const BALL_RADIUS_M = 0.17;
/** How far the keeper moves when the player steps one body height. */
export const STEP_GAIN_M = 3.6;
const MAX_KEEPER_OFFSET_M = 1.55;

export const GOAL_CAMERA: PerspectiveCamera = {
  position: [0, 2.25, -5],
  focalLength: 790,
  vanishingPoint: { x: 480, y: 135 },
};

export function getKeeperPlacement(sideOffset: number): Placement {
  const x = clamp(sideOffset * STEP_GAIN_M, -MAX_KEEPER_OFFSET_M, MAX_KEEPER_OFFSET_M);
  return projectPlacement(GOAL_CAMERA, [x, 0, 0], KEEPER_HEIGHT_M);
}
