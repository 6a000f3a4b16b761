import { COLORS } from '@/constants/theme';
import type { Move } from '@/core/activities/party/moves';
import type { PartyState } from '@/core/activities/party/types';
import { sampleAnimation } from '@/core/animation/animation';
import { projectPosture } from '@/core/animation/projectPosture';
import { addScaled } from '@/core/animation/vector3';
import { interpolatePoint, type Point } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';

import { drawAvatar } from '../avatar/drawAvatar';
import { drawFigure } from '../guides/drawFigure';
import { PILL_STYLE } from '../hud/drawPill';
import type { Painter } from '../painter/types';
import type { Scene } from '../types';
import { getBeat } from './getBeat';
import { getLane } from './getLane';
import { getMoveColor } from './getMoveColor';

const PREVIEW_BEATS = 4.5;
/** In body heights. */
const COACH_BOUNCE = 0.025;

function drawPictogram(painter: Painter, move: Move, center: Point, height: number): void {
  const color = getMoveColor(move);
  painter.withTransform({ x: center.x, y: center.y - 0.27 * height, scale: height }, () => {
    drawFigure(painter, move.pose, 1, move.kind === 'targets' ? COLORS.text : color);
    for (const target of move.targets) painter.drawCircle(target, 0.115, color);
  });
}

/** Shows the track's progress and the coming moves, beside the account holder's avatar, who dances them. */
export function drawLane(scene: Scene<PartyState>): void {
  const { painter, session, appearance } = scene;
  const { chart, choreography } = session.state;
  const { rect, marker, beatStep, figureHeight, progressLine, coach } = getLane(scene);
  const { position, pulse, section } = getBeat(scene);
  const radius = Math.min(rect.width, rect.height) / 2;
  const getLanePoint = (beatsAhead: number): Point => ({
    x: marker.x + beatStep.x * beatsAhead,
    y: marker.y + beatStep.y * beatsAhead,
  });
  const trackProgress = getFraction(position * chart.track.beatMs, 0, chart.track.durationMs);

  painter.drawRect(rect, PILL_STYLE, 28);
  painter.drawLine(...progressLine, COLORS.track, 8);
  painter.drawLine(progressLine[0], interpolatePoint(...progressLine, trackProgress), COLORS.text, 8);
  painter.drawCircle(marker, radius - 6, { fill: COLORS.highlight, opacity: 0.1 + 0.25 * pulse });
  painter.drawCircle(marker, radius - 6, { stroke: COLORS.highlight, strokeWidth: 3 + 5 * pulse });
  painter.withClip(rect, () => {
    for (let beat = Math.ceil(position); beat < position + PREVIEW_BEATS; beat++)
      painter.drawCircle(getLanePoint(beat - position), 5, COLORS.textPlaceholder);
    for (const { timeMs, move } of chart.notes) {
      const beatsAhead = timeMs / chart.track.beatMs - position;
      if (beatsAhead < -0.3 || beatsAhead > PREVIEW_BEATS) continue;
      drawPictogram(painter, move, getLanePoint(Math.max(0, beatsAhead)), figureHeight);
    }
  });

  const posture = sampleAnimation(choreography, position * chart.track.beatMs);
  const pose = projectPosture(
    { ...posture, hip: addScaled(posture.hip, [0, -COACH_BOUNCE, 0], pulse) },
    coach,
  );
  const expression = section.kind === 'chorus' ? 'cheering' : 'happy';
  drawAvatar(painter, pose, coach.bodyHeight, { ...appearance, view: 'front', expression });
}
