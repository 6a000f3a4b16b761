import { COLORS } from '@/constants/theme';
import type { Rect } from '@/core/math/geometry';

import { drawScene } from '../drawScene';
import type { Painter } from '../painter/types';
import type { ActivityOverlay, Scene } from '../types';
import { getCameraPlacement } from '../viewport';

const INSET_BORDER_WIDTH = 4;

export interface VideoScene extends Pick<Scene, 'session' | 'appearance' | 'translate'> {
  overlay: ActivityOverlay;
}

/** Draws the whole stage in stage units. `drawCameraImage` fills its argument with the mirrored image. */
export function drawVideoFrame(
  painter: Painter,
  { overlay, ...scene }: VideoScene,
  drawCameraImage: (rect: Rect) => void,
): void {
  const bounds = { x: 0, y: 0, ...scene.session.stage };
  const camera = getCameraPlacement(scene.session, bounds);
  painter.drawRect(bounds, COLORS.background);
  if (!camera.isInset) drawCameraImage(camera.image);
  drawScene({ ...scene, painter, bounds, safeArea: bounds }, overlay);
  if (!camera.isInset) return;
  painter.withClip(camera.clip, () => drawCameraImage(camera.image));
  painter.drawRect(camera.clip, { stroke: COLORS.text, strokeWidth: INSET_BORDER_WIDTH }, INSET_BORDER_WIDTH);
}
