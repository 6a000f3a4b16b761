import type { Rect, Size } from '@/core/math/geometry';
import { getCameraImageRect } from '@/core/session/stage';
import type { Session } from '@/core/session/types';

import type { Transform } from './painter/types';

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The stage's position on a screen or video frame. */
export interface Viewport {
  /** Screen units per stage unit. */
  scale: number;
  /** The screen, in stage units. */
  bounds: Rect;
  safeArea: Rect;
}

/** The camera image fills `image` and is visible inside `clip`; both are in stage units. */
export interface CameraPlacement {
  image: Rect;
  clip: Rect;
  isInset: boolean;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
const MAX_INSET_SIZE: Size = { width: 132, height: 132 };
const INSET_MARGIN = 16;
/** Keeps the HUD near the stage on a window whose shape is far from the stage's. */
const MAX_SAFE_AREA_OVERHANG = 120;

function shrinkRect(size: Size, { top, right, bottom, left }: Insets): Rect {
  return { x: left, y: top, width: size.width - left - right, height: size.height - top - bottom };
}

/** Centres the stage, as large as fits, in the part of `screen` that `reservedInsets` leaves. */
export function createViewport(
  stage: Size,
  screen: Size,
  safeInsets = NO_INSETS,
  reservedInsets = NO_INSETS,
): Viewport {
  const area = shrinkRect(screen, reservedInsets);
  const scale = Math.min(area.width / stage.width, area.height / stage.height);
  const x = (stage.width - area.width / scale) / 2 - area.x / scale;
  const y = (stage.height - area.height / scale) / 2 - area.y / scale;
  const safeRect = shrinkRect(screen, safeInsets);
  const left = Math.max(x + safeRect.x / scale, -MAX_SAFE_AREA_OVERHANG);
  const top = Math.max(y + safeRect.y / scale, -MAX_SAFE_AREA_OVERHANG);
  const right = Math.min(x + (safeRect.x + safeRect.width) / scale, stage.width + MAX_SAFE_AREA_OVERHANG);
  const bottom = Math.min(y + (safeRect.y + safeRect.height) / scale, stage.height + MAX_SAFE_AREA_OVERHANG);
  return {
    scale,
    bounds: { x, y, width: screen.width / scale, height: screen.height / scale },
    safeArea: { x: left, y: top, width: right - left, height: bottom - top },
  };
}

/** Returns the transform from stage units to screen units. */
export function getStageTransform({ scale, bounds }: Viewport): Transform {
  return { x: -bounds.x * scale, y: -bounds.y * scale, scale };
}

export function convertRectToScreen({ x, y, width, height }: Rect, { scale, bounds }: Viewport): Rect {
  return {
    x: (x - bounds.x) * scale,
    y: (y - bounds.y) * scale,
    width: width * scale,
    height: height * scale,
  };
}

export function getCameraPlacement(
  {
    definition,
    phase,
    stage,
    cameraAspectRatio,
  }: Pick<Session, 'definition' | 'phase' | 'stage' | 'cameraAspectRatio'>,
  safeArea: Rect,
): CameraPlacement {
  const aspectRatio = cameraAspectRatio ?? stage.width / stage.height;
  if (definition.cameraView === 'background' || phase === 'setup') {
    const image = getCameraImageRect(stage, aspectRatio);
    return { image, clip: image, isInset: false };
  }
  const size = {
    ...MAX_INSET_SIZE,
    width: Math.min(MAX_INSET_SIZE.height * aspectRatio, MAX_INSET_SIZE.width),
  };
  const clip = {
    x: safeArea.x + safeArea.width - size.width - INSET_MARGIN,
    y: safeArea.y + safeArea.height - size.height - INSET_MARGIN,
    ...size,
  };
  const image = getCameraImageRect(size, aspectRatio);
  return { image: { ...image, x: clip.x + image.x, y: clip.y }, clip, isInset: true };
}
