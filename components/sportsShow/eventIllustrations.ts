import { FOOTBALL_ART } from '@/assets/art/football';
import { GOAL_ART } from '@/assets/art/funSports/illustrations';
import { BASKETBALL_ART, createStoneArt, FLAG_ART } from '@/assets/art/sportsShow/equipment';
import {
  GOLF_CLUB_ART,
  HOOP_ART,
  HOUSE_ART,
  ICE_ART,
  KAYAK_ART,
  KAYAK_PADDLE_ART,
  PUTTING_GREEN_ART,
  WAVES_ART,
} from '@/assets/art/sportsShow/illustrations';
import type { Illustration } from '@/components/collections/GameIllustration';
import { COLORS } from '@/constants/theme';
import type { SportsShowId } from '@/core/activities/ids';
import { setFeet } from '@/core/animation/keyframeHelpers';
import { ANKLE_HEIGHT } from '@/core/animation/posture';

export const EVENT_ILLUSTRATIONS: Record<SportsShowId, Illustration> = {
  basketball: {
    posture: {
      hip: [-0.4, 0.52, 0],
      rollDeg: -5,
      leftFoot: [-0.56, 0.12, 0],
      rightFoot: [-0.36, 0.07, 0],
      leftHand: [-0.24, -0.1, 0],
      rightHand: [0.24, 0.22, 0],
    },
    expression: 'happy',
    props: [
      [HOOP_ART, { x: 48, y: -80, scale: 0.62 }],
      [BASKETBALL_ART, { x: 6, y: -114, rotationDeg: 20, scale: 0.26 }],
    ],
  },
  'penalty-kick': {
    posture: {
      hip: [-0.36, 0.51, 0],
      rollDeg: -14,
      leftFoot: [-0.38, ANKLE_HEIGHT, 0],
      rightFoot: [0.1, 0.26, 0],
      leftHand: [-0.16, -0.24, 0],
      rightHand: [0.3, -0.04, 0],
    },
    expression: 'focused',
    props: [
      [GOAL_ART, { x: 40, y: -82, scale: 0.72 }],
      [FOOTBALL_ART, { x: 34, y: -38, scale: 0.28 }],
    ],
  },
  'speed-skating': {
    posture: {
      yawDeg: 90,
      hip: [0, 0.47, 0],
      pitchDeg: 48,
      leftFoot: [-0.06, 0.2, -0.4],
      rightFoot: [0.06, 0.1, 0.08],
      leftHand: [0, -0.2, 0.2],
      rightHand: [0, 0.06, -0.32],
    },
    expression: 'focused',
    props: [[ICE_ART, { y: -6, scale: 1.5 }]],
  },
  curling: {
    posture: {
      yawDeg: 90,
      hip: [0, 0.3, -0.3],
      pitchDeg: 35,
      leftFoot: [-0.06, 0.11, -0.72],
      rightFoot: [0.06, 0.08, -0.18],
      leftHand: [0, -0.05, -0.3],
      rightHand: [0, -0.24, 0.23],
    },
    expression: 'focused',
    props: [
      [HOUSE_ART, { x: 28, y: -10 }],
      [createStoneArt(COLORS.highlight), { x: 15, y: -18, scale: 0.36 }],
    ],
  },
  swimming: {
    posture: {
      yawDeg: 90,
      hip: [0, 0.36, -0.14],
      pitchDeg: 62,
      leftFoot: [-0.06, 0.44, -0.61],
      rightFoot: [0.06, 0.28, -0.61],
      leftHand: [0, -0.1, 0.32],
      rightHand: [0, 0.3, -0.14],
    },
    expression: 'happy',
    props: [],
    foregroundProps: [[WAVES_ART, { y: -25, scale: 1.55 }]],
  },
  kayak: {
    posture: {
      yawDeg: 90,
      hip: [0, 0.26, -0.12],
      pitchDeg: 6,
      ...setFeet(0.06, 0.18, 0.35),
      leftHand: [0, 0.07, 0.3],
      rightHand: [0, -0.14, 0.16],
    },
    expression: 'cheering',
    props: [],
    foregroundProps: [
      [KAYAK_ART, { y: -25, scale: 1.5 }],
      [KAYAK_PADDLE_ART, { x: 13, y: -52, rotationDeg: -56, scale: 0.95 }],
      [WAVES_ART, { y: -8, scale: 1.55, scaleY: 0.55 }],
    ],
  },
  golf: {
    posture: {
      hip: [-0.28, 0.56, 0],
      rollDeg: -6,
      leftFoot: [-0.42, 0.1, 0],
      rightFoot: [-0.18, 0.1, 0],
      leftHand: [0.33, -0.03, 0.04],
      rightHand: [0.13, -0.04, 0.1],
    },
    expression: 'happy',
    props: [
      [PUTTING_GREEN_ART, { y: -8, scale: 1.5 }],
      [FLAG_ART, { x: 45, y: -42, scale: 0.66 }],
      [GOLF_CLUB_ART, { x: 13, y: -99, rotationDeg: 52, scale: 0.6 }],
    ],
  },
};
