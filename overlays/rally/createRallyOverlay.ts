import { COLORS } from '@/constants/theme';
import type { RallyState } from '@/core/activities/rally/types';
import type { Rect } from '@/core/math/geometry';

import { drawHeldArt } from '../avatar/drawHeldArt';
import { getPlayerBounds } from '../getPlayerBounds';
import { drawMoveCue } from '../guides/drawMoveCue';
import { getComboText } from '../hud/drawHud';
import { MAIN_NUMBER_SIZE } from '../hud/layout';
import type { ActivityOverlay } from '../types';
import { drawAthlete } from './drawAthlete';
import { drawBall, drawBallShadow, getViewedBallPosition } from './drawBall';
import { drawStepMarker, drawSwingTiming } from './drawGuides';
import { drawCall, drawPoints } from './drawScoreboard';
import type { RallyView, Venue } from './types';

const DIVIDER_WIDTH = 6;
const MOVE_CUE_CENTER = { x: 155, y: 270 };

function drawView(view: RallyView, bounds: Rect): void {
  const { scene, venue, camera, playerIndex } = view;
  const { painter } = scene;
  const [, ballHeightM, ballDepthM] = getViewedBallPosition(view);
  const isBallHidden =
    ballDepthM > 0 && ballHeightM < venue.sport.court.inBounds.contactHeightM - venue.ballSizeM;
  painter.drawLayer(`${scene.session.settings.activityId}-hall`, bounds, () =>
    venue.drawHall(painter, camera, bounds),
  );
  // A high shuttle flies in front of the points.
  drawPoints(scene);
  drawAthlete(view, 1 - playerIndex);
  if (isBallHidden) drawBall(view);
  venue.drawNet(painter, camera);
  if (venue.hasStepMarker) drawStepMarker(view);
  drawBallShadow(view);
  drawAthlete(view, playerIndex);
  // The ball stays visible through the player's own athlete.
  drawSwingTiming(view);
  if (!isBallHidden) drawBall(view);
}

export function createRallyOverlay(venue: Venue): ActivityOverlay<RallyState> {
  return {
    drawActivity(scene) {
      const { painter, session, bounds, safeArea } = scene;
      const { players, state, stage } = session;
      for (const { index, area } of players) {
        const viewBounds = getPlayerBounds(scene, index);
        painter.withClip(viewBounds, () =>
          drawView({ scene, venue, camera: venue.getCamera(area), playerIndex: index }, viewBounds),
        );
      }
      if (players.length === 2) {
        painter.drawRect(
          {
            ...bounds,
            x: (stage.width - DIVIDER_WIDTH) / 2,
            y: safeArea.y + MAIN_NUMBER_SIZE,
            width: DIVIDER_WIDTH,
          },
          COLORS.background,
        );
      } else if (state.phase === 'serve' && players[0].count === 0) {
        drawMoveCue(scene, MOVE_CUE_CENTER, venue.howToAnimation, 'funSports.rally.swing');
      }
      if (state.phase === 'point' || state.phase === 'gameOver') drawCall(scene);
    },
    getHudTexts(scene) {
      const { players } = scene.session;
      const [leftText, rightText = getComboText(scene, players[0])] = players.map(({ score }) =>
        scene.translate({ key: 'funSports.score', values: { score } }),
      );
      const { width, height } = scene.session.stage;
      return height > width ? [leftText, rightText] : [leftText, '', '', rightText];
    },
    getHowToAnimation: () => venue.howToAnimation,
    drawHowToProps: (painter, pose, bodyHeight) =>
      drawHeldArt(painter, venue.racketArt, venue.racketSize * bodyHeight, pose, 'right'),
  };
}
