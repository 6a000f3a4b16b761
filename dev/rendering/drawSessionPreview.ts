import type { Size } from '@/core/math/geometry';
import { DEFAULT_AVATAR } from '@/core/schemas/profile';
import type { Session } from '@/core/session/types';
import { drawScene } from '@/overlays/drawScene';
import { drawFigure } from '@/overlays/guides/drawFigure';
import type { Painter } from '@/overlays/painter/types';
import type { ActivityOverlay, Scene } from '@/overlays/types';
import { createViewport, getCameraPlacement, getStageTransform } from '@/overlays/viewport';

const ROOM_COLOR = '#23272f';
const BODY_COLOR = '#7b808c';

/** Draws a session as a phone of size `screen` shows it, with a grey figure as the camera image. */
export function drawSessionPreview(
  painter: Painter,
  screen: Size,
  session: Session,
  overlay: ActivityOverlay,
  translate: Scene['translate'],
): void {
  const viewport = createViewport(session.stage, screen);
  const { bounds, safeArea } = viewport;
  const camera = getCameraPlacement(session, safeArea);
  painter.withTransform(getStageTransform(viewport), () =>
    painter.withClip(bounds, () => {
      painter.drawRect(bounds, ROOM_COLOR);
      for (const { pose, body } of camera.isInset ? [] : session.players) {
        if (pose && body) drawFigure(painter, pose, body.bodyHeight, BODY_COLOR);
      }
      const appearance = { avatar: DEFAULT_AVATAR, hasCrown: false };
      drawScene({ painter, session, bounds, safeArea, appearance, translate }, overlay);
      if (camera.isInset)
        painter.drawRect(camera.clip, { fill: ROOM_COLOR, stroke: '#ffffff', strokeWidth: 3 }, 14);
    }),
  );
}
