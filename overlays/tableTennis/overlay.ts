import { PADDLE_ART, TABLE_TENNIS_BALL_ART } from '@/assets/art/funSports/equipment';
import { TABLE_TENNIS } from '@/core/activities/tableTennis/sport';
import { RACKET_SWING_ANIMATION } from '@/core/animation/movements/racketSwing';
import { STAGE_SIZES } from '@/core/session/stage';

import { createRallyOverlay } from '../rally/createRallyOverlay';
import { drawHall, drawTable } from './drawTable';

const FULL_SCREEN_LENS = { focalLength: 900, vanishingY: 30 };
const SPLIT_SCREEN_LENS = { focalLength: 620, vanishingY: -10 };

export const TABLE_TENNIS_OVERLAY = createRallyOverlay({
  sport: TABLE_TENNIS,
  athleteHeightM: 1.3,
  racketArt: PADDLE_ART,
  racketSize: 0.24,
  ballArt: TABLE_TENNIS_BALL_ART,
  ballSizeM: 0.125,
  hasStepMarker: false,
  howToAnimation: RACKET_SWING_ANIMATION,
  getCamera(area) {
    const { focalLength, vanishingY } =
      area.height === STAGE_SIZES.portrait.height ? FULL_SCREEN_LENS : SPLIT_SCREEN_LENS;
    return {
      position: [0, 3.1, -4.7],
      focalLength,
      vanishingPoint: { x: area.x + area.width / 2, y: vanishingY },
    };
  },
  drawHall,
  drawNet: drawTable,
});
