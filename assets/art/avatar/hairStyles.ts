import { createCirclePath } from '../paths';

/** The paths that are drawn behind and over a head of radius 34, centred on the origin. */
interface HairLayers {
  behind?: string;
  over: string;
}

/** In the side view the head faces +x. */
export type HairArt = Record<'front' | 'back' | 'side', HairLayers>;

const SHORT_BACK = 'M-35 4Q-41 -39 0 -39Q41 -39 35 4Q30 12 24 20Q0 30 -24 20Q-30 12 -35 4Z';
const SHORT_SIDE =
  'M-22 24Q-38 14 -38 -6Q-36 -39 2 -39Q30 -38 35 -14Q18 -20 4 -13L1 4L-5 -2Q-17 -4 -15 12Q-16 20 -22 24Z';
const PARTED_FRINGE =
  'M-35 4Q-41 -39 0 -39Q41 -39 35 4Q30 -12 22 -14Q8 -16 0 -26Q-8 -16 -22 -14Q-30 -12 -35 4Z';
const SPIKES =
  'M-33 -8L-45 -25L-32 -27L-33 -46L-18 -39L-10 -57L2 -42L16 -55L20 -38L37 -43L32 -26L45 -22L33 -8Z';
const BUNS = createCirclePath(-30, -35, 15) + createCirclePath(30, -35, 15);
const BOB = 'M-41 24Q-50 -41 0 -41Q50 -41 41 24Q38 33 26 32H-26Q-38 33 -41 24Z';
const LONG =
  'M-39 0Q-44 -41 0 -41Q44 -41 39 0Q47 28 40 48Q32 60 18 56Q0 62 -18 56Q-32 60 -40 48Q-47 28 -39 0Z';
const CURL_COUNT = 9;
const CURLS = Array.from({ length: CURL_COUNT }, (_, index) => {
  const angleRad = (index / (CURL_COUNT - 1) - 0.5) * 3.9;
  return createCirclePath(Math.round(34 * Math.sin(angleRad)), Math.round(-10 - 30 * Math.cos(angleRad)), 15);
}).join('');

export const HAIR_SHINE_PATH = 'M-24 -27Q-17 -33 -8 -34';

export const HAIR_ART = {
  swept: {
    front: {
      over: 'M-35 4Q-43 -30 -20 -38Q-4 -50 22 -43Q30 -43 36 -47Q38 -38 33 -32Q41 -18 35 4Q31 -4 29 -16Q6 -8 -20 -20Q-30 -12 -35 4Z',
    },
    back: { behind: 'M-24 -34Q-4 -50 22 -43Q30 -43 36 -47Q38 -36 30 -26Z', over: SHORT_BACK },
    side: { behind: 'M-20 -34Q0 -50 26 -42Q36 -41 43 -44Q46 -24 30 -16Z', over: SHORT_SIDE },
  },
  spiky: {
    front: {
      behind: SPIKES,
      over: 'M-35 4Q-41 -39 0 -39Q41 -39 35 4L27 -17L18 -12L11 -21L1 -12L-8 -21L-18 -12L-27 -17Z',
    },
    back: { behind: SPIKES, over: SHORT_BACK },
    side: { behind: SPIKES, over: SHORT_SIDE },
  },
  ponytail: {
    front: {
      behind: 'M14 -36Q30 -58 49 -42Q62 -26 52 -2Q49 12 56 22Q36 18 36 -4Z',
      over: 'M-35 4Q-41 -39 0 -39Q41 -39 35 4Q28 -8 16 -23Q-4 -8 -27 -10Q-33 -4 -35 4Z',
    },
    back: { over: `${SHORT_BACK}M0 -46Q22 -40 17 0Q13 30 20 50Q-12 42 -14 8Q-20 -42 0 -46Z` },
    side: {
      behind: 'M-22 -30Q-42 -52 -58 -32Q-66 -16 -58 4Q-56 16 -63 25Q-40 20 -40 -10Z',
      over: SHORT_SIDE,
    },
  },
  bob: {
    front: {
      behind: BOB,
      over: 'M-37 16Q-45 -41 0 -41Q45 -41 37 16Q29 4 28 -13Q0 -18 -28 -13Q-29 4 -37 16Z',
    },
    back: { over: BOB },
    side: {
      over: 'M-40 22Q-48 -41 2 -41Q34 -40 37 -13Q18 -17 3 -13Q-1 10 5 29Q-16 36 -32 32Q-39 30 -40 22Z',
    },
  },
  curly: {
    front: {
      behind: CURLS,
      over: 'M-35 0Q-46 -44 0 -46Q46 -44 35 0Q26 -4 27 -15Q17 -10 12 -19Q2 -11 -6 -19Q-15 -10 -24 -16Q-25 -4 -35 0Z',
    },
    back: { behind: CURLS, over: SHORT_BACK },
    side: { behind: CURLS, over: SHORT_SIDE },
  },
  buns: {
    front: { behind: BUNS, over: PARTED_FRINGE },
    back: { behind: BUNS, over: SHORT_BACK },
    side: { behind: createCirclePath(-22, -39, 16), over: SHORT_SIDE },
  },
  long: {
    front: { behind: LONG, over: PARTED_FRINGE },
    back: { over: LONG },
    side: { over: 'M-39 -2Q-40 -41 2 -41Q32 -40 36 -13Q18 -21 4 -12Q-4 8 -4 28Q-4 56 -26 58Q-48 56 -44 32Z' },
  },
  cropped: {
    front: { over: 'M-34 -2Q-38 -36 0 -36Q38 -36 34 -2Q29 -10 27 -20Q0 -25 -27 -20Q-29 -10 -34 -2Z' },
    back: { over: 'M-34 0Q-38 -36 0 -36Q38 -36 34 0Q26 18 0 19Q-26 18 -34 0Z' },
    side: { over: 'M-27 18Q-37 8 -36 -6Q-33 -36 2 -36Q23 -35 29 -21Q14 -23 4 -18L0 0Q-16 -8 -17 10Z' },
  },
} satisfies Record<string, HairArt>;
