import { GOAL_CAMERA } from '@/core/activities/goalkeeper/goal';
import type { GoalkeeperState } from '@/core/activities/goalkeeper/rules';
import { RUN_UP_DURATION_MS } from '@/core/activities/goalkeeper/shots';
import { createAnimation, sampleAnimation } from '@/core/animation/animation';
import { mirrorPosture } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import { clamp, getFraction } from '@/core/math/scalar';
import { projectPlacement } from '@/core/physics/perspective';

import { applyReaction } from '../avatar/applyReaction';
import { drawAvatar } from '../avatar/drawAvatar';
import { drawGroundShadow } from '../avatar/drawGroundShadow';
import { getAppearance } from '../avatar/getAppearance';
import type { Scene } from '../types';

const STRIKER_HEIGHT_M = 2.1;
const RUN_UP_DISTANCE_M = 1.5;
const STANCE_OFFSET_M = 0.35;

/** Two strides and a right-footed kick at the end of the run-up. */
const STRIKE_ANIMATION = createAnimation(RUN_UP_DURATION_MS + 600, {
  0: {},
  [RUN_UP_DURATION_MS - 570]: { rightFoot: [0.06, 0.2, -0.1], leftHand: [-0.06, -0.12, 0.16] },
  [RUN_UP_DURATION_MS - 360]: { leftFoot: [-0.06, 0.2, -0.1], rightHand: [0.06, -0.12, 0.16] },
  [RUN_UP_DURATION_MS - 130]: { rollDeg: -10, rightFoot: [0.24, 0.26, -0.25], leftHand: [-0.3, 0.06, 0] },
  [RUN_UP_DURATION_MS]: { rollDeg: -12, rightFoot: [0.14, 0.06, 0.05], leftHand: [-0.31, 0, 0] },
  [RUN_UP_DURATION_MS + 170]: {
    rightFoot: [-0.12, 0.3, 0.35],
    leftHand: [-0.2, -0.1, 0],
    rightHand: [0.28, -0.1, 0],
  },
});

export function drawStriker(scene: Scene<GoalkeeperState>): void {
  const { state, elapsedMs } = scene.session;
  const { shot, outcome } = state.attempt;
  const [ballXM, , ballZM] = shot.kickedBall.position;
  const strikeTimeMs = clamp(elapsedMs - shot.kickMs + RUN_UP_DURATION_MS, 0, STRIKE_ANIMATION.durationMs);
  const offsetM = STANCE_OFFSET_M + RUN_UP_DISTANCE_M * getFraction(strikeTimeMs, RUN_UP_DURATION_MS, 0);
  const placement = projectPlacement(
    GOAL_CAMERA,
    [ballXM + Math.sign(ballXM) * offsetM, 0, ballZM + offsetM],
    STRIKER_HEIGHT_M,
  );
  const strikePosture = sampleAnimation(STRIKE_ANIMATION, strikeTimeMs);
  const reaction = outcome && (outcome === 'goal' ? 'cheering' : 'sad');
  const posture = applyReaction(
    ballXM < 0 ? strikePosture : mirrorPosture(strikePosture),
    reaction,
    elapsedMs - shot.arrivalMs,
  );
  drawGroundShadow(scene.painter, placement);
  drawAvatar(scene.painter, projectPosture(posture, placement), placement.bodyHeight, {
    ...getAppearance(scene, 1 + shot.index),
    view: 'front',
    expression: reaction ?? 'focused',
  });
}
