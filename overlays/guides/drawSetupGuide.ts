import { COLORS } from '@/constants/theme';
import { sampleAnimation } from '@/core/animation/animation';
import { projectPosture } from '@/core/animation/projectPosture';
import { getRectCenter } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';
import type { Framing } from '@/core/pose/types';
import { getSegment } from '@/core/session/selectors';
import { FRAMING_DURATION_MS } from '@/core/session/timing';
import type { SessionPlayer } from '@/core/session/types';

import { PILL_STYLE } from '../hud/drawPill';
import type { Painter } from '../painter/types';
import type { ActivityOverlay, Scene } from '../types';
import { drawFigure } from './drawFigure';
import { drawSkeleton } from './drawSkeleton';

/** Outlines are 100 units long and centred on the origin. */
const STANDING_OUTLINE =
  'M-3 -36.5A7.2 7.2 0 1 1 3 -36.5L3.5 -34Q13 -33.5 15 -27L22.5 0Q23 5 19.5 5Q17.5 5 16.5 1L10.5 -19L10.5 0L11.5 46Q12 50 7.5 50Q3.5 50 3.5 46L0 8L-3.5 46Q-3.5 50 -7.5 50Q-12 50 -11.5 46L-10.5 0L-10.5 -19L-16.5 1Q-17.5 5 -19.5 5Q-23 5 -22.5 0L-15 -27Q-13 -33.5 -3.5 -34Z';
const FLOOR_OUTLINE =
  'M-33 24A7.2 7.2 0 1 1 -33 17Q-30 14 -24 14L0 15L15 -4Q19 -8 23 -4L38 22L45 24Q47 28 43 28L32 28L19 8L7 26Q5 28 0 28L-27 28Q-31 28 -33 24Z';

/** `scale` and `centerY` are in stage heights. */
export interface Outline {
  path: string;
  scale: number;
  centerY: number;
}

export const OUTLINES: Record<Framing, Outline> = {
  'full-body': { path: STANDING_OUTLINE, scale: 0.0078, centerY: 0.5 },
  'upper-body': { path: STANDING_OUTLINE, scale: 0.012, centerY: 0.78 },
  floor: { path: FLOOR_OUTLINE, scale: 0.01, centerY: 0.5 },
};

const HOW_TO_CARD = { width: 132, height: 156 };
const HOW_TO_BODY_HEIGHT = 96;
/** Setup's side panel shrinks a landscape stage, which has room beside one player's outline. */
const LANDSCAPE_HOW_TO_SCALE = 1.9;

export function getFramingColor(player: SessionPlayer): string {
  return player.framingHint === null ? COLORS.success : COLORS.warning;
}

/** The outline turns green around a player who is in position, and fills while they stay there. */
export function drawOutline(
  painter: Painter,
  player: SessionPlayer,
  outline: Outline,
  framedDurationMs: number,
): void {
  const { path, scale: relativeScale, centerY } = outline;
  const area = player.visibleArea;
  const scale = Math.min(relativeScale * area.height, path === FLOOR_OUTLINE ? area.width / 110 : Infinity);
  const color = getFramingColor(player);
  const progress = getFraction(framedDurationMs, 0, FRAMING_DURATION_MS);
  painter.withClip(area, () =>
    painter.withTransform({ x: getRectCenter(area).x, y: area.height * centerY, scale }, () => {
      painter.drawPath(path, { fill: color, opacity: 0.08 + 0.3 * progress });
      painter.drawPath(path, { stroke: color, strokeWidth: 5 / scale, dashLength: 13 / scale });
    }),
  );
}

function drawHowTo(scene: Scene, overlay: ActivityOverlay): void {
  const { painter, session } = scene;
  const isSolo = session.players.length === 1;
  const scale = isSolo && session.stage.width > session.stage.height ? LANDSCAPE_HOW_TO_SCALE : 1;
  const x = isSolo ? 4 * scale : (session.stage.width - HOW_TO_CARD.width) / 2;
  const card = { x, y: 100, width: HOW_TO_CARD.width * scale, height: HOW_TO_CARD.height * scale };
  const bodyHeight = HOW_TO_BODY_HEIGHT * scale;
  const animation = overlay.getHowToAnimation(scene);
  const placement = {
    x: getRectCenter(card).x,
    floorY: card.y + card.height - 16 * scale,
    bodyHeight,
  };
  const pose = projectPosture(sampleAnimation(animation, session.clockMs), placement);
  painter.drawRect(card, PILL_STYLE, 22);
  painter.withClip(card, () => {
    drawFigure(painter, pose, bodyHeight, COLORS.text);
    overlay.drawHowToProps?.(painter, pose, bodyHeight, session.clockMs % animation.durationMs);
  });
}

export function drawSetupGuide(scene: Scene, overlay: ActivityOverlay): void {
  const { painter, session } = scene;
  for (const player of session.players) {
    drawOutline(painter, player, OUTLINES[getSegment(session).framing], session.framedDurationMs);
    if (player.pose && player.displayPose) drawSkeleton(painter, player.displayPose, getFramingColor(player));
  }
  drawHowTo(scene, overlay);
}
