import { sampleAnimation, type Animation } from '@/core/animation/animation';
import { projectPosture } from '@/core/animation/projectPosture';
import { toRadians, type Point } from '@/core/math/geometry';
import type { PoseFrame } from '@/core/pose/types';

import { CENTER_X, createFrames } from './syntheticMotion';

export interface Camera {
  heightM: number;
  /** From the plane in which the figure's centre moves. */
  distanceM: number;
  /** Positive is upwards. */
  pitchDeg: number;
  /** To the right of the animation's origin. */
  offsetM?: number;
  verticalFieldOfViewDeg?: number;
}

/** Projects a point in metres (right, up, and away from the camera) to image heights. */
function projectToImage([x, y, z]: readonly number[], camera: Camera): Point {
  const { heightM, distanceM, pitchDeg, offsetM = 0, verticalFieldOfViewDeg = 55 } = camera;
  const [sine, cosine] = [Math.sin(toRadians(pitchDeg)), Math.cos(toRadians(pitchDeg))];
  const depthM = (distanceM + z) * cosine + (y - heightM) * sine;
  const scale = 1 / (2 * Math.tan(toRadians(verticalFieldOfViewDeg / 2)) * depthM);
  return {
    x: CENTER_X + (x - offsetM) * scale,
    y: 0.5 - ((y - heightM) * cosine - (distanceM + z) * sine) * scale,
  };
}

/** Returns one loop of `animation`, performed by a person of `heightCm`, as `camera` sees it. */
export function createPerspectiveFrames(animation: Animation, camera: Camera, heightCm = 170): PoseFrame[] {
  const placement = { x: 0, floorY: 0, bodyHeight: heightCm / 100 };
  return createFrames(animation.durationMs, (timeMs) => {
    const posture = sampleAnimation(animation, timeMs);
    // After a quarter turn, the orthographic x is the distance towards the camera.
    const turnedPose = projectPosture({ ...posture, yawDeg: posture.yawDeg + 90 }, placement);
    return [
      projectPosture(posture, placement).map(({ x, y, score }, index) => ({
        ...projectToImage([x, -y, -turnedPose[index].x], camera),
        score,
      })),
    ];
  });
}
