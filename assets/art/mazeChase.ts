import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath, createEllipsePath } from './paths';

const INK = '#1e1b4b';
const OUTLINE = { stroke: INK, strokeWidth: 4 };

/** Hopper, the rabbit that eats the dots, in parts that move separately. The ears pivot on the origin. */
export const HOPPER_ART = {
  ears: [
    {
      path: 'M-24 6C-42-30-32-50-22-50S-2-28-6 4ZM24 6C42-30 32-50 22-50S2-28 6 4Z',
      fill: '#ffffff',
      ...OUTLINE,
    },
    { path: 'M-16-6Q-24-22-21-37M16-6Q24-22 21-37', stroke: '#f9a8d4', strokeWidth: 9 },
  ],
  body: [
    {
      path: createEllipsePath(-19, 39, 14, 8) + createEllipsePath(19, 39, 14, 8),
      fill: '#e2e8f0',
      ...OUTLINE,
    },
    { path: createEllipsePath(0, 3, 44, 38), fill: '#ffffff', ...OUTLINE },
    { path: 'M41-5A42 36 0 0 1-26 31Q30 36 41-5Z', fill: '#dbe4f0' },
  ],
  face: [
    { path: 'M-25 16h3M22 16h3', stroke: '#fda4af', strokeWidth: 10 },
    { path: 'M-14 0v7M14 0v7', stroke: INK, strokeWidth: 10 },
    { path: 'M-15-1h.1M13-1h.1', stroke: '#ffffff', strokeWidth: 4 },
  ],
  dizzyFace: [
    { path: 'M-21-2-9 10M-9-2-21 10M21-2 9 10M9-2 21 10M-9 25Q0 16 9 25', stroke: INK, strokeWidth: 5 },
  ],
  /** Its upper lip is on the origin, so that scaling y opens and closes it. */
  mouth: [
    { path: 'M-11 0H11Q11 18 0 18T-11 0Z', fill: '#be123c', stroke: INK, strokeWidth: 3 },
    { path: 'M-5 1H5V8H-5Z', fill: '#ffffff' },
  ],
} satisfies Record<string, VectorArt>;

/** Takes the player's colour. */
export const HEADBAND_PATH = 'M-31-25Q0-34 31-25L41-11Q0-21-41-11Z';

export const ARROW_PATH = 'M0-42 40 2H17V40H-17V2H-40Z';

/** Each strategy has its own silhouette, so colour is never the only difference. */
export const CHASER_BODIES = {
  hunter: {
    path: 'M-30-22-40-48-12-35Q0-38 12-35L40-48 30-22Q43-10 42 8Q40 42 0 42T-42 8Q-43-10-30-22Z',
    color: '#fb6a3c',
  },
  wanderer: {
    path: 'M-15-35A16 16 0 0 1 15-35A16 16 0 0 1 35-15A16 16 0 0 1 35 15A16 16 0 0 1 15 35A16 16 0 0 1-15 35A16 16 0 0 1-35 15A16 16 0 0 1-35-15A16 16 0 0 1-15-35Z',
    color: '#c084fc',
  },
  ambusher: { path: 'M-8-46Q0-53 8-46L46-8Q53 0 46 8L8 44Q0 51-8 44L-46 8Q-53 0-46-8Z', color: '#f472b6' },
  guard: {
    path: 'M-41-42H-23V-30H-9V-42H9V-30H23V-42H41V28Q41 42 27 42H-27Q-41 42-41 28Z',
    color: '#84cc16',
  },
} as const;

export const CHASER_OUTLINE = OUTLINE;
export const FRIGHTENED_CHASER_COLOR = '#94a3b8';

export const CHASER_ART = {
  face: [
    { path: createCirclePath(-14, -3, 13) + createCirclePath(14, -3, 13), fill: '#ffffff' },
    { path: 'M-27-21-5-12M27-21 5-12', stroke: INK, strokeWidth: 6 },
    { path: 'M-17 16Q0 22 17 16Q13 32 0 32T-17 16Z', fill: INK },
    { path: 'M-12 17-8 26-3 19ZM12 17 8 26 3 19Z', fill: '#ffffff' },
  ],
  pupils: [{ path: 'M-14-2h.1M14-2h.1', stroke: INK, strokeWidth: 12 }],
  frightenedFace: [
    { path: createCirclePath(-15, -5, 13) + createCirclePath(15, -5, 13), fill: '#ffffff' },
    { path: 'M-15-5h.1M15-5h.1M-26-20-10-26M26-20 10-26', stroke: INK, strokeWidth: 5 },
    { path: createEllipsePath(0, 23, 8, 10), fill: INK },
    { path: 'M42-46Q54-26 42-24Q30-26 42-46Z', fill: '#7dd3fc' },
  ],
  sleepingFace: [
    { path: 'M-25-2Q-15 7-6-2M25-2Q15 7 6-2M-4 21H4', stroke: INK, strokeWidth: 5 },
    { path: 'M30-50H48L30-32H48', stroke: '#ffffff', strokeWidth: 6 },
  ],
} satisfies Record<string, VectorArt>;

export interface MazeTheme {
  sky: readonly [string, string];
  floor: string;
  wall: string;
  wallSide: string;
  wallEdge: string;
  /** Drawn on the walls and in the sky, 100 units wide. */
  motifPath: string;
}

/** By layout index: garden, ocean, sweets, volcano, space and desert. */
export const MAZE_THEMES: readonly MazeTheme[] = [
  {
    sky: ['#064e3b', '#03160f'],
    floor: '#04201a',
    wall: '#16a34a',
    wallSide: '#14532d',
    wallEdge: '#86efac',
    motifPath: [
      [0, -28],
      [27, -9],
      [17, 23],
      [-17, 23],
      [-27, -9],
    ]
      .map(([x, y]) => createCirclePath(x, y, 17))
      .join(''),
  },
  {
    sky: ['#0c4a6e', '#041224'],
    floor: '#061a30',
    wall: '#0284c7',
    wallSide: '#0c4a6e',
    wallEdge: '#7dd3fc',
    motifPath: 'M-48 0Q-14-44 24-6L48-26V26L24 6Q-14 44-48 0Z',
  },
  {
    sky: ['#701a55', '#1c0618'],
    floor: '#260a22',
    wall: '#be2a78',
    wallSide: '#701a45',
    wallEdge: '#fbcfe8',
    motifPath: 'M-22-8A24 24 0 0 1 22-8L48-22V22L22 8A24 24 0 0 1-22 8L-48 22V-22Z',
  },
  {
    sky: ['#7c2012', '#1a0705'],
    floor: '#220b08',
    wall: '#b93a10',
    wallSide: '#6b210c',
    wallEdge: '#fdba74',
    motifPath: 'M2-48C10-20 34-12 34 14A34 32 0 0 1-34 14Q-34-4-22-18Q-20-4-12-2Q-16-30 2-48Z',
  },
  {
    sky: ['#312e81', '#0a0822'],
    floor: '#100d30',
    wall: '#4f46e5',
    wallSide: '#312e81',
    wallEdge: '#c7d2fe',
    motifPath: 'M10-42A43 43 0 1 0 42 12A33 33 0 0 1 10-42Z',
  },
  {
    sky: ['#713f12', '#190e03'],
    floor: '#201305',
    wall: '#b7791f',
    wallSide: '#6b3f10',
    wallEdge: '#fde68a',
    motifPath: 'M-10 46V16Q-38 16-38-8V-20H-22Q-24 0-10 0V-36Q0-54 10-36V-8Q24-8 22-28H38V-16Q38 8 10 8V46Z',
  },
];
