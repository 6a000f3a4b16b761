import { createCirclePath } from '../paths';

/** A colour that depends on the avatar: its outfit colour, its skin, or a neutral fabric. */
export type Material = 'color' | 'colorShade' | 'skin' | 'dark' | 'white';

/** A path in the units of the torso. It is stroked when it has a `strokeWidth`, and otherwise filled. */
interface OutfitDetail {
  path: string;
  material: Material;
  strokeWidth?: number;
}

export interface OutfitArt {
  sleeves: 'none' | 'short' | 'long';
  legwear: 'shorts' | 'skirt' | 'trousers';
  legwearMaterial: 'color' | 'dark' | 'white';
  front: readonly OutfitDetail[];
  back: readonly OutfitDetail[];
  /** The figure faces +x. */
  side: readonly OutfitDetail[];
}

const ROUND_NECK: readonly OutfitDetail[] = [
  { path: 'M-4.6 -33.8Q0 -24.5 4.6 -33.8Z', material: 'skin' },
  { path: 'M-4.8 -33Q0 -24.5 4.8 -33', material: 'white', strokeWidth: 1.5 },
];
const NUMBER_SEVEN: OutfitDetail = { path: 'M-3.4 -21H3.4L-1 -10.5', material: 'white', strokeWidth: 2.6 };
const SIDE_STRIPE: OutfitDetail = { path: 'M0 -26V-3', material: 'white', strokeWidth: 2.4 };
const BELT: OutfitDetail = { path: 'M-9 -3.4Q0 -1.4 9 -3.4', material: 'white', strokeWidth: 2.4 };
const LIGHTNING: OutfitDetail = { path: 'M2.5 -28L-5 -16.5H-0.6L-2.5 -7.5L5 -19.5H0.6Z', material: 'white' };
const CHEVRON: OutfitDetail = { path: 'M-9 -24L0 -19.5L9 -24', material: 'white', strokeWidth: 2.8 };

export const SKIRT_PATH = 'M-10 -3H10L16 12Q0 17 -16 12Z';
export const SKIRT_PLEATS_PATH = 'M-5.5 2L-8 12.5M0 2.5V13.5M5.5 2L8 12.5';
export const PELVIS_PATH = 'M-10 -4H10Q11 3 8 5.5Q0 8 -8 5.5Q-11 3 -10 -4Z';
/** Half the width of the waist in `SKIRT_PATH` and `PELVIS_PATH`. */
export const WAIST_ART_RADIUS = 10;

export const OUTFIT_ART = {
  tee: {
    sleeves: 'short',
    legwear: 'shorts',
    legwearMaterial: 'dark',
    front: [
      ...ROUND_NECK,
      {
        path: 'M0 -23.5L1.7 -19.6L5.8 -19.2L2.7 -16.4L3.6 -12.3L0 -14.5L-3.6 -12.3L-2.7 -16.4L-5.8 -19.2L-1.7 -19.6Z',
        material: 'white',
      },
    ],
    back: [{ path: 'M-2.4 -21L0.8 -23.5V-12', material: 'white', strokeWidth: 2.8 }],
    side: [SIDE_STRIPE],
  },
  jersey: {
    sleeves: 'none',
    legwear: 'shorts',
    legwearMaterial: 'color',
    front: [
      { path: 'M-5.2 -34L0 -26L5.2 -34Z', material: 'skin' },
      { path: 'M-5.2 -33L0 -26L5.2 -33', material: 'white', strokeWidth: 1.6 },
      NUMBER_SEVEN,
      BELT,
    ],
    back: [NUMBER_SEVEN, BELT],
    side: [SIDE_STRIPE, BELT],
  },
  tracksuit: {
    sleeves: 'long',
    legwear: 'trousers',
    legwearMaterial: 'color',
    front: [
      CHEVRON,
      { path: 'M0 -29V-1.8M-7 -6L-5 -10M7 -6L5 -10', material: 'dark', strokeWidth: 1.1 },
      { path: 'M-5.5 -35.5L0 -31L5.5 -35.5L6.5 -31L0 -27.5L-6.5 -31Z', material: 'white' },
    ],
    back: [CHEVRON],
    side: [SIDE_STRIPE],
  },
  hoodie: {
    sleeves: 'long',
    legwear: 'trousers',
    legwearMaterial: 'dark',
    front: [
      {
        path: 'M-10 -35Q0 -38 10 -35Q9 -27 0 -26Q-9 -27 -10 -35ZM-4.5 -13H4.5L7.2 -5H-7.2Z',
        material: 'colorShade',
      },
      { path: 'M-2.6 -27.5V-20M2.6 -27.5V-18.5', material: 'white', strokeWidth: 1.2 },
    ],
    back: [{ path: 'M-10 -35H10Q10 -22 0 -18.5Q-10 -22 -10 -35Z', material: 'colorShade' }],
    side: [{ path: 'M7 -35Q-8 -40 -18 -33Q-18 -23 -8 -25Q2 -28 7 -35Z', material: 'colorShade' }],
  },
  dress: {
    sleeves: 'none',
    legwear: 'skirt',
    legwearMaterial: 'white',
    front: [
      ...ROUND_NECK,
      { path: createCirclePath(0, -24, 1) + createCirclePath(0, -20, 1), material: 'white' },
    ],
    back: [{ path: 'M-6 -31L5 -19M6 -31L-5 -19', material: 'white', strokeWidth: 1.6 }],
    side: [SIDE_STRIPE],
  },
  racer: {
    sleeves: 'short',
    legwear: 'trousers',
    legwearMaterial: 'white',
    front: [{ path: 'M-8 -33.2H8L6.5 -12L0 -3L-6.5 -12Z', material: 'dark' }, LIGHTNING],
    back: [LIGHTNING],
    side: [{ ...SIDE_STRIPE, material: 'dark', strokeWidth: 5 }],
  },
} satisfies Record<string, OutfitArt>;

/** In hundredths of the body height from the ankle. The side view points towards +x. */
export const SHOE_PATHS = {
  front: { upper: 'M-4.2 -2.5Q0 -5 4.2 -2.5Q7.5 0 7 3H-5.5Q-6 0 -4.2 -2.5Z', sole: 'M-5 3.3H6.5' },
  side: { upper: 'M-4.4 -3H3Q5 -1 9 -0.5Q12 0.5 11.5 3H-5Z', sole: 'M-4.4 3.3H11' },
} as const;
