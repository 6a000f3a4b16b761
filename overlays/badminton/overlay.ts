import { RACKET_ART, SHUTTLE_ART } from '@/assets/art/funSports/equipment';
import { BADMINTON } from '@/core/activities/badminton/sport';
import { OVERHEAD_ANIMATION } from '@/core/animation/movements/racketSwing';

import { createRallyOverlay } from '../rally/createRallyOverlay';
import { drawCourt, drawNet } from './drawCourt';

export const BADMINTON_OVERLAY = createRallyOverlay({
  sport: BADMINTON,
  athleteHeightM: 1.95,
  racketArt: RACKET_ART,
  racketSize: 0.56,
  ballArt: SHUTTLE_ART,
  ballSizeM: 0.55,
  hasStepMarker: true,
  howToAnimation: OVERHEAD_ANIMATION,
  getCamera: (area) => ({
    position: [0, 5.6, -16],
    focalLength: 1000,
    vanishingPoint: { x: area.x + area.width / 2, y: -6 },
  }),
  drawHall: drawCourt,
  drawNet,
});
