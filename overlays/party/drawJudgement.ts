import { TARGET_STYLES } from '@/assets/art/party';
import { STAR_ART } from '@/assets/art/pickups';
import { COLORS } from '@/constants/theme';
import { computeTargetPositions, TARGET_RADIUS } from '@/core/activities/party/matching';
import type { Move } from '@/core/activities/party/moves';
import { isUnison } from '@/core/activities/party/scoring';
import type { Grade, Judgement, PartyState } from '@/core/activities/party/types';
import { easeOut, getFraction } from '@/core/math/scalar';

import { drawArt } from '../painter/drawArt';
import { drawBurst } from '../painter/drawBurst';
import type { Painter } from '../painter/types';
import type { Scene } from '../types';
import { drawBodyLabel, type DancerView } from './dancerView';
import { drawPoseOutline } from './drawPoseOutline';
import { getMoveColor } from './getMoveColor';

const JUDGEMENT_DURATION_MS = 600;
const GRADE_COLORS: Record<Grade, string> = {
  perfect: COLORS.highlight,
  good: COLORS.success,
  miss: COLORS.danger,
};

function drawTargetEffect(
  painter: Painter,
  view: DancerView,
  move: Move,
  grade: Grade,
  progress: number,
): void {
  const radius = TARGET_RADIUS * view.bodyHeight;
  const opacity = 1 - progress;
  for (const center of computeTargetPositions(move, view.anchor, view.bodyHeight, view.player.visibleArea)) {
    if (grade === 'miss') {
      const fall = { x: center.x, y: center.y + 4 * radius * progress ** 2, rotationDeg: 120 * progress };
      drawArt(painter, TARGET_STYLES[move.targets.length - 1].art, 2 * radius * opacity, {
        ...fall,
        opacity,
      });
      continue;
    }
    const colors = [GRADE_COLORS[grade], getMoveColor(move)];
    painter.drawCircle(center, radius * (1 + 1.2 * easeOut(progress)), {
      stroke: colors[0],
      strokeWidth: 14 * opacity,
      opacity,
    });
    drawBurst(painter, {
      center,
      progress,
      colors,
      radius: 3 * radius,
      seed: move.targets[0].x * 100,
      particleCount: 8,
      particleRadius: 10,
    });
    if (grade === 'perfect')
      drawArt(painter, STAR_ART, 2.4 * radius * opacity, { ...center, rotationDeg: 90 * progress });
  }
}

function drawPoseEffect(
  painter: Painter,
  { anchor, bodyHeight }: DancerView,
  move: Move,
  grade: Grade,
  progress: number,
): void {
  const color = GRADE_COLORS[grade];
  const growth = (grade === 'miss' ? -0.2 : 0.25) * easeOut(progress);
  painter.withTransform(
    { x: anchor.x, y: anchor.y, scale: bodyHeight * (1 + growth), opacity: (1 - progress) ** 2 },
    () => drawPoseOutline(painter, move.pose, () => color),
  );
  if (grade === 'miss') return;
  drawBurst(painter, {
    center: anchor,
    progress,
    radius: 0.55 * bodyHeight,
    colors: [color, getMoveColor(move)],
    seed: 1,
    particleCount: 14,
    particleRadius: 12,
  });
}

function getLabelName({ grade, timingErrorMs }: Judgement): Grade | 'early' | 'late' {
  if (grade !== 'good' || timingErrorMs === null) return grade;
  return timingErrorMs < 0 ? 'early' : 'late';
}

/** Draws the effect and the grade of the player's latest note. */
export function drawJudgement(scene: Scene<PartyState>, view: DancerView): void {
  const { painter, session, translate } = scene;
  const { judgements } = view.dancer;
  const judgement = judgements.at(-1);
  if (!judgement) return;
  const progress = (session.elapsedMs - judgement.judgedAtMs) / JUDGEMENT_DURATION_MS;
  if (progress >= 1) return;
  const { move } = session.state.chart.notes[judgements.length - 1];
  const drawEffect = move.kind === 'targets' ? drawTargetEffect : drawPoseEffect;
  drawEffect(painter, view, move, judgement.grade, progress);
  const labelName = isUnison(session.state, session, judgements.length - 1)
    ? 'unison'
    : getLabelName(judgement);
  const size = 78 - 20 * easeOut(getFraction(progress, 0, 0.3));
  painter.withTransform({ opacity: 1 - getFraction(progress, 0.8, 1) }, () =>
    drawBodyLabel(scene, view, translate({ key: `party.grades.${labelName}` }), 0.65, {
      size,
      color: GRADE_COLORS[judgement.grade],
    }),
  );
}
