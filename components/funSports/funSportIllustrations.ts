import { FOOTBALL_ART } from '@/assets/art/football';
import {
  GLOVE_ART,
  PADDLE_ART,
  RACKET_ART,
  SHUTTLE_ART,
  TABLE_TENNIS_BALL_ART,
} from '@/assets/art/funSports/equipment';
import { GOAL_ART, TABLE_ART, WALL_ART } from '@/assets/art/funSports/illustrations';
import { COIN_ART, HURDLE_ART } from '@/assets/art/funSports/track';
import type { Illustration } from '@/components/collections/GameIllustration';
import type { FunSportId } from '@/core/activities/ids';
import { setFeet, setHands } from '@/core/animation/keyframeHelpers';
import { ANKLE_HEIGHT } from '@/core/animation/posture';

export const FUN_SPORT_ILLUSTRATIONS: Record<FunSportId, Illustration> = {
  badminton: {
    posture: {
      hip: [-0.2, 0.5, 0],
      rollDeg: 10,
      leftFoot: [-0.5, 0.16, 0],
      rightFoot: [-0.06, ANKLE_HEIGHT, 0],
      leftHand: [-0.3, 0, 0],
      rightHand: [0.28, 0.17, 0],
    },
    expression: 'happy',
    props: [[SHUTTLE_ART, { x: 62, y: -66, rotationDeg: 140, scale: 0.3 }]],
    heldArt: { art: RACKET_ART, size: 46, hands: ['right'] },
  },
  'table-tennis': {
    posture: {
      hip: [-0.42, 0.47, 0],
      rollDeg: 10,
      leftFoot: [-0.62, ANKLE_HEIGHT, 0],
      rightFoot: [-0.24, ANKLE_HEIGHT, 0],
      leftHand: [-0.16, -0.2, 0.1],
      rightHand: [0.28, 0, 0],
    },
    expression: 'focused',
    props: [
      [TABLE_ART, { x: 36, y: -41, scale: 0.84 }],
      [TABLE_TENNIS_BALL_ART, { x: 50, y: -88, scale: 0.14 }],
    ],
    heldArt: { art: PADDLE_ART, size: 30, hands: ['right'] },
  },
  'hurdle-run': {
    posture: {
      yawDeg: 90,
      hip: [0, 0.66, -0.1],
      pitchDeg: 26,
      leftFoot: [-0.06, 0.62, -0.52],
      rightFoot: [0.06, 0.56, 0.36],
      leftHand: [0, -0.04, 0.3],
      rightHand: [0, -0.06, -0.28],
    },
    expression: 'happy',
    props: [
      [HURDLE_ART, { y: -42, scale: 0.84 }],
      [COIN_ART, { x: 60, y: -106, scale: 0.22 }],
    ],
  },
  goalkeeper: {
    posture: {
      hip: [-0.18, 0.42, 0],
      rollDeg: 58,
      leftFoot: [-0.62, 0.2, 0],
      rightFoot: [-0.42, 0.07, 0],
      leftHand: [0.18, 0.27, 0],
      rightHand: [0.33, 0.03, 0],
    },
    expression: 'surprised',
    props: [
      [GOAL_ART, { y: -63, scale: 1.55 }],
      [FOOTBALL_ART, { x: 50, y: -86, scale: 0.26 }],
    ],
    heldArt: { art: GLOVE_ART, size: 18, hands: ['left', 'right'] },
  },
  'pose-wall': {
    posture: { hip: [0, 0.495, 0], ...setFeet(0.21, ANKLE_HEIGHT, 0), ...setHands(0.25, 0.21, 0) },
    expression: 'cheering',
    props: [[WALL_ART, { y: -60, scale: 1.3 }]],
  },
};
