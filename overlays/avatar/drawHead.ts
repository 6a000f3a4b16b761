import { EAR_PATHS, FACE_ART, HEAD_PATH, NOSE_PATH } from '@/assets/art/avatar/faces';
import { HAIR_SHINE_PATH } from '@/assets/art/avatar/hairStyles';
import { CROWN_ART } from '@/assets/art/crown';
import { COLORS } from '@/constants/theme';
import { getDirectionDeg, getMidpoint, interpolatePoint, type Point, toRadians } from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';
import { KEYPOINT } from '@/core/pose/keypoints';
import { getHipCenter, getShoulderCenter } from '@/core/pose/measurements';
import type { Pose } from '@/core/pose/types';

import { drawShapes } from '../painter/drawArt';
import type { Transform } from '../painter/types';
import type { AvatarExpression, Rig } from './types';

/** In body heights. */
const HEAD_ART_UNIT = 0.0034;
const NECK_LENGTH = 0.036;
const NOSE_DISTANCE = 0.06;
/** In units of the head's art. */
const HEAD_ART_RADIUS = 33;
const MAX_FACE_SHIFT = 7;
const SIDE_FACE_TRANSFORM: Transform = { x: 17, y: -1, scaleX: 0.62, scaleY: 0.92 };
const CROWN_TRANSFORM: Transform = { x: 4, y: -49, rotationDeg: 8, scale: 0.56 };

function getEarCenter(pose: Pose): Point {
  return getMidpoint(pose[KEYPOINT.leftEar], pose[KEYPOINT.rightEar]);
}

/** Measured from the chest, because the short line from the shoulders to the ears jitters. */
function getHeadTiltDeg(pose: Pose): number {
  return getDirectionDeg(
    interpolatePoint(getShoulderCenter(pose), getHipCenter(pose), 0.3),
    getEarCenter(pose),
  );
}

/** Returns how far the face is turned in [-1, 1]; positive is the screen's right for an upright head. */
export function getHeadTurn(pose: Pose, bodyHeight: number): number {
  const tiltRad = toRadians(getHeadTiltDeg(pose));
  const earCenter = getEarCenter(pose);
  const nose = pose[KEYPOINT.nose];
  const noseOffset = (nose.x - earCenter.x) * Math.cos(tiltRad) + (nose.y - earCenter.y) * Math.sin(tiltRad);
  return clamp(noseOffset / (NOSE_DISTANCE * bodyHeight), -1, 1);
}

/** Under the returned transform the head is a circle of radius 34 around the origin, which suits headgear. */
export function getHeadTransform(pose: Pose, bodyHeight: number, headScale: number): Transform {
  const rotationDeg = getHeadTiltDeg(pose);
  const scale = HEAD_ART_UNIT * bodyHeight * headScale;
  const distance = NECK_LENGTH * bodyHeight + HEAD_ART_RADIUS * scale;
  const { x, y } = getShoulderCenter(pose);
  return {
    x: x + Math.sin(toRadians(rotationDeg)) * distance,
    y: y - Math.cos(toRadians(rotationDeg)) * distance,
    rotationDeg,
    scale,
  };
}

function withHeadTransform({ painter, pose, bodyHeight, body, facingSign }: Rig, draw: () => void): void {
  painter.withTransform({ ...getHeadTransform(pose, bodyHeight, body.headScale), scaleX: facingSign }, draw);
}

export function drawHairBehind(rig: Rig): void {
  const path = rig.hair[rig.artView].behind;
  if (path) withHeadTransform(rig, () => rig.painter.drawPath(path, rig.hairTone.shade));
}

function drawFace({ painter, pose, bodyHeight, artView, skinTone }: Rig, expression: AvatarExpression): void {
  const transform =
    artView === 'side' ? SIDE_FACE_TRANSFORM : { x: MAX_FACE_SHIFT * getHeadTurn(pose, bodyHeight) };
  const nose = { path: NOSE_PATH, stroke: skinTone.shade, strokeWidth: 2.6 };
  drawShapes(painter, [nose, ...FACE_ART[expression]], transform);
}

export function drawHead(rig: Rig, expression: AvatarExpression, hasCrown: boolean): void {
  const { painter, artView, skinTone } = rig;
  withHeadTransform(rig, () => {
    if (artView !== 'side') painter.drawPath(EAR_PATHS.front, skinTone.shade);
    painter.drawPath(HEAD_PATH, skinTone.base);
    if (artView === 'side') painter.drawPath(EAR_PATHS.side, skinTone.shade);
    if (artView !== 'back') drawFace(rig, expression);
    painter.drawPath(rig.hair[artView].over, rig.hairTone.base);
    painter.drawPath(HAIR_SHINE_PATH, { stroke: COLORS.text, strokeWidth: 3.5, opacity: 0.28 });
    if (hasCrown) drawShapes(painter, CROWN_ART, CROWN_TRANSFORM);
  });
}
