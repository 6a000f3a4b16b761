import { COLORS } from '@/constants/theme';
import {
  getInPlaceCadencePerMin,
  MILESTONE_INTERVAL,
  type RunInPlaceState,
} from '@/core/activities/runInPlace/rules';
import { RUN_IN_PLACE_ANIMATION } from '@/core/animation/movements/runInPlace';
import { getCourseUnit } from '@/core/running/courseUnit';
import { isLiveRankingVisible } from '@/core/session/selectors';

import { drawMoveCue } from '../guides/drawMoveCue';
import { PILL_STYLE } from '../hud/drawPill';
import { drawBurst } from '../painter/drawBurst';
import type { ActivityOverlay, Scene } from '../types';
import { PATH_SCALE, PATH_TOP_Y, repeatAcross, RUNNER_X } from './course';
import { drawRunners } from './drawRunners';
import { drawScenery } from './drawScenery';

/** In the course's unit. */
const SIGN_INTERVAL = 25;
const SIGN = { width: 170, height: 72, centerY: PATH_TOP_Y - 290, postColor: '#6b4423' };
const CUE_CENTER = { x: 270, y: 350 };
const CONFETTI_DURATION_MS = 1800;
const CONFETTI_COLORS = [COLORS.highlight, COLORS.accent, COLORS.success, COLORS.text];
/** The panel is as high as the camera inset, and fills the width beside it. */
const PANEL = { height: 132, margin: 16, insetWidth: 148, maxWidth: 420 };

function drawSigns({ painter, bounds, session, translate }: Scene<RunInPlaceState>): void {
  const { width, height, centerY, postColor } = SIGN;
  const { symbol, lengthM } = getCourseUnit(session.settings);
  repeatAcross(
    bounds,
    session.state.position.value * PATH_SCALE - RUNNER_X,
    SIGN_INTERVAL * lengthM * PATH_SCALE,
    (x, index) => {
      if (index <= 0) return;
      const distance = index * SIGN_INTERVAL;
      const fill = distance % MILESTONE_INTERVAL === 0 ? COLORS.accentStrong : postColor;
      painter.drawLine({ x, y: centerY }, { x, y: PATH_TOP_Y - 14 }, postColor, 12);
      painter.drawRect(
        { x: x - width / 2, y: centerY - height / 2, width, height },
        { fill, stroke: COLORS.text, strokeWidth: 5 },
        16,
      );
      painter.drawText(
        translate({ key: `common.distance.${symbol}`, values: { value: distance } }),
        { x, y: centerY },
        { size: 46, maxWidth: width - 24 },
      );
    },
  );
}

function drawFigures({ painter, session, safeArea, translate }: Scene<RunInPlaceState>): void {
  const { state, elapsedMs } = session;
  const { height, margin, insetWidth, maxWidth } = PANEL;
  const width = Math.min(maxWidth, safeArea.width - insetWidth - 2 * margin);
  const panel = { x: safeArea.x + margin, y: safeArea.y + safeArea.height - height - margin, width, height };
  const { symbol, lengthM } = getCourseUnit(session.settings);
  const figures = [
    { value: Math.round(state.odometer.distanceM / lengthM), labelKey: `running.runInPlace.${symbol}.label` },
    { value: getInPlaceCadencePerMin(state, elapsedMs), labelKey: 'running.stepsPerMin' },
  ];
  painter.drawRect(panel, PILL_STYLE, 20);
  figures.forEach(({ value, labelKey }, index) => {
    const x = panel.x + (width * (index + 0.5)) / figures.length;
    const textWidth = width / figures.length - 24;
    painter.drawText(String(value), { x, y: panel.y + 50 }, { size: 76, maxWidth: textWidth });
    painter.drawText(
      translate({ key: labelKey }),
      { x, y: panel.y + 105 },
      { size: 28, maxWidth: textWidth, color: COLORS.highlight },
    );
  });
}

export const RUN_IN_PLACE_OVERLAY: ActivityOverlay<RunInPlaceState> = {
  drawActivity(scene) {
    const { painter, bounds, session } = scene;
    const { state, elapsedMs, phase } = session;
    drawScenery(painter, bounds, state.position.value);
    drawSigns(scene);
    drawRunners(scene);
    drawBurst(painter, {
      center: CUE_CENTER,
      progress: (elapsedMs - state.milestoneMs) / CONFETTI_DURATION_MS,
      radius: 300,
      colors: CONFETTI_COLORS,
      seed: state.milestoneCount,
      particleCount: 36,
      particleRadius: 13,
      fallDistance: 280,
    });
    if (!isLiveRankingVisible(scene.session)) drawFigures(scene);
    if (phase === 'running' && getInPlaceCadencePerMin(state, elapsedMs) === 0)
      drawMoveCue(scene, CUE_CENTER, RUN_IN_PLACE_ANIMATION, 'running.runInPlace.cue');
  },

  getHowToAnimation: () => RUN_IN_PLACE_ANIMATION,
};
