import { SIDES } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';

import { drawHairBehind, drawHead, getHeadTurn } from './drawHead';
import { drawArm, drawLeg } from './drawLimbs';
import { drawTorso, getShoulderWidthRatio } from './drawTorso';
import { getAvatarStyle } from './getAvatarStyle';
import type { AvatarOptions, AvatarView, Rig, RigPainter } from './types';

const MAX_SIDE_VIEW_SHOULDER_RATIO = 0.6;
const MIN_SIDE_VIEW_HEAD_TURN = 0.4;

function inferView(pose: Pose, bodyHeight: number): AvatarView {
  if (getShoulderWidthRatio(pose, bodyHeight) > MAX_SIDE_VIEW_SHOULDER_RATIO) return 'front';
  const headTurn = getHeadTurn(pose, bodyHeight);
  if (Math.abs(headTurn) < MIN_SIDE_VIEW_HEAD_TURN) return 'front';
  return headTurn < 0 ? 'left' : 'right';
}

/**
 * Draws a character whose joints are the keypoints of `pose`, so equipment attaches to those keypoints.
 * The head is larger than a person's: a standing figure is about 1.12 `bodyHeight` tall.
 */
export function drawAvatar(
  painter: RigPainter,
  pose: Pose,
  bodyHeight: number,
  options: AvatarOptions,
): void {
  const { avatar, view = inferView(pose, bodyHeight), expression = 'happy', hasCrown = false } = options;
  const artView = view === 'left' || view === 'right' ? 'side' : view;
  const rig: Rig = {
    ...getAvatarStyle(avatar),
    painter,
    pose,
    bodyHeight,
    artView,
    facingSign: view === 'left' ? -1 : 1,
  };

  drawHairBehind(rig);
  if (artView === 'side') {
    drawArm(rig, 'left', 'shade');
    drawLeg(rig, 'left', 'shade');
    drawLeg(rig, 'right', 'base');
  } else {
    for (const side of SIDES) drawLeg(rig, side, 'base');
  }
  if (artView === 'back') for (const side of SIDES) drawArm(rig, side, 'base');
  drawTorso(rig);
  drawHead(rig, expression, hasCrown);
  if (artView === 'front') drawArm(rig, 'left', 'base');
  if (artView !== 'back') drawArm(rig, 'right', 'base');
}
