import { DEFAULT_AVATAR } from '@/core/schemas/profile';
import { drawScene } from '@/overlays/drawScene';
import { drawFigure } from '@/overlays/guides/drawFigure';
import { createViewport, getCameraPlacement, getStageTransform } from '@/overlays/viewport';

const ROOM_COLOR = '#23272f';
const BODY_COLOR = '#7b808c';

export function drawSessionPreview(painter, screen, session, overlay, translate) {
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
