import type { VectorArt, VectorShape } from '@/types/vectorArt';

import { createCirclePath, createEllipsePath } from './paths';

export interface FruitArt {
  whole: VectorArt;
  /** The lower half, with the cut along the x axis. */
  half: VectorArt;
  juiceColor: string;
}

const SEGMENTS_PATH = 'M0 1-27 20M0 1-10 32M0 1 10 32M0 1 27 20';

function createHalfDiscPath(radius: number): string {
  return `M${-radius} 0A${radius} ${radius} 0 0 0 ${radius} 0Z`;
}

function createHalf(
  skinColor: string,
  pithColor: string,
  fleshColor: string,
  detail: VectorShape,
): VectorArt {
  return [
    { path: createHalfDiscPath(45), fill: skinColor },
    { path: createHalfDiscPath(37), fill: fleshColor, stroke: pithColor, strokeWidth: 4 },
    detail,
  ];
}

function createHighlight(path: string): VectorShape {
  return { path, stroke: '#ffffff', strokeWidth: 6, opacity: 0.6 };
}

export const FRUIT_ART = {
  watermelon: {
    whole: [
      { path: createEllipsePath(0, 0, 47, 42), fill: '#4ade80', stroke: '#14532d', strokeWidth: 3 },
      {
        path: 'M-44-7Q-36-22-26-23T-8-30 10-30 27-23 44-7M-44 7Q-36 22-26 23T-8 30 10 30 27 23 44 7M-44-1Q-34-9-24-8T-6-11 12-10 28-8 44-1M-44 2Q-34 9-24 9T-6 11 12 11 28 8 44 2',
        stroke: '#15803d',
        strokeWidth: 7,
      },
      { path: 'M41-20A47 42 0 0 1-31 31Q30 36 41-20Z', fill: '#052e16', opacity: 0.3 },
      createHighlight('M-35-13Q-29-28-13-33'),
    ],
    half: createHalf('#16a34a', '#ecfccb', '#f43f5e', {
      path: 'M-23 10-25 12M-12 20-13 23M0 24V27M12 20 13 23M23 10 25 12M-6 10-7 12M6 10 7 12',
      stroke: '#1c1917',
      strokeWidth: 4,
    }),
    juiceColor: '#f43f5e',
  },
  orange: {
    whole: [
      { path: createCirclePath(0, 4, 43), fill: '#ea580c', stroke: '#9a3412', strokeWidth: 3 },
      { path: createCirclePath(-4, 0, 36), fill: '#fb923c' },
      { path: 'M14 14h.1M22 4h.1M6 24h.1M20 24h.1M29 15h.1', stroke: '#c2410c', strokeWidth: 3.5 },
      { path: 'M0-33Q6-54 31-46Q23-26 0-33Z', fill: '#22c55e', stroke: '#14532d', strokeWidth: 3 },
      createHighlight('M-31-3Q-28-19-15-25'),
    ],
    half: createHalf('#ea580c', '#ffedd5', '#fb923c', {
      path: SEGMENTS_PATH,
      stroke: '#ffedd5',
      strokeWidth: 3,
    }),
    juiceColor: '#fb923c',
  },
  apple: {
    whole: [
      {
        path: 'M0-26C22-42 48-26 44 6C41 32 22 52 0 43C-22 52-41 32-44 6C-48-26-22-42 0-26Z',
        fill: '#65a30d',
        stroke: '#365314',
        strokeWidth: 3,
      },
      {
        path: 'M0-24C20-38 38-24 34 2C30 26 10 40-12 38C-28 36-40 22-42 4C-45-24-22-39 0-24Z',
        fill: '#a3e635',
      },
      { path: 'M-8-21Q0-17 8-21M0-20Q-1-36-8-45', stroke: '#713f12', strokeWidth: 4.5 },
      { path: 'M0-34Q8-54 30-47Q22-29 0-34Z', fill: '#16a34a', stroke: '#14532d', strokeWidth: 3 },
      createHighlight('M-34 0Q-34-17-22-22'),
    ],
    half: createHalf('#84cc16', '#ecfccb', '#fef9c3', {
      path: 'M-6 7-10 14M6 7 10 14',
      stroke: '#713f12',
      strokeWidth: 6,
    }),
    juiceColor: '#bef264',
  },
  lemon: {
    whole: [
      {
        path: 'M-42-8C-30-46 30-46 42-8Q54 0 42 8C30 46-30 46-42 8Q-54 0-42-8Z',
        fill: '#eab308',
        stroke: '#854d0e',
        strokeWidth: 3,
      },
      { path: 'M-41-7C-29-43 26-43 37-11C28 26-22 32-41 6Q-50 0-41-7Z', fill: '#fde047' },
      { path: 'M12 10h.1M22 2h.1M2 16h.1M18 20h.1', stroke: '#ca8a04', strokeWidth: 3.5 },
      createHighlight('M-29-10Q-22-24-7-26'),
    ],
    half: createHalf('#eab308', '#fefce8', '#fde047', {
      path: SEGMENTS_PATH,
      stroke: '#fefce8',
      strokeWidth: 3,
    }),
    juiceColor: '#fde047',
  },
  plum: {
    whole: [
      {
        path: 'M0-33C26-44 46-20 43 6C40 32 18 46 0 47C-18 46-40 32-43 6C-46-20-26-44 0-33Z',
        fill: '#7e22ce',
        stroke: '#3b0764',
        strokeWidth: 3,
      },
      { path: 'M-1-31C20-16 20 22 0 42C-18 42-38 29-41 6C-44-19-25-41-1-31Z', fill: '#a855f7' },
      { path: 'M0-32Q-8-53-29-47Q-21-29 0-32Z', fill: '#22c55e', stroke: '#14532d', strokeWidth: 3 },
      { path: 'M0-31Q2-41 9-46', stroke: '#713f12', strokeWidth: 5 },
      createHighlight('M-32 2Q-32-14-21-21'),
    ],
    half: createHalf('#7e22ce', '#f97316', '#fbbf24', { path: createHalfDiscPath(14), fill: '#9a3412' }),
    juiceColor: '#c084fc',
  },
  strawberry: {
    whole: [
      {
        path: 'M0-30C30-40 48-20 40 4C33 26 14 48 0 48C-14 48-33 26-40 4C-48-20-30-40 0-30Z',
        fill: '#dc2626',
        stroke: '#7f1d1d',
        strokeWidth: 3,
      },
      {
        path: 'M0-28C22-36 37-22 30 0C24 20 8 40-6 42C-18 38-32 22-38 3C-45-19-29-37 0-28Z',
        fill: '#f8504f',
      },
      {
        path: 'M-22 6v3M-6 0v3M10 0v3M26-4v3M-13 20v3M3 16v3M19 14v3M-2 33v3M11 29v3',
        stroke: '#fef08a',
        strokeWidth: 4,
      },
      {
        path: 'M-3-36-2-47H4L4-36 28-38 19-28 28-17 10-21 0-10-10-21-28-17-19-28-28-38Z',
        fill: '#22c55e',
        stroke: '#14532d',
        strokeWidth: 3,
      },
      createHighlight('M-32-3Q-34-8-33-12'),
    ],
    half: createHalf('#dc2626', '#f87171', '#fda4af', {
      path: 'M0 3-20 10M0 3-10 22M0 3 10 22M0 3 20 10',
      stroke: '#fff1f2',
      strokeWidth: 6,
    }),
    juiceColor: '#ef4444',
  },
  pineapple: {
    whole: [
      {
        path: 'M-12-16-30-35-14-32-17-47-6-37 0-50 6-37 17-47 14-32 30-35 12-16Z',
        fill: '#22c55e',
        stroke: '#14532d',
        strokeWidth: 3,
      },
      {
        path: 'M0-21C42-21 42 48 0 48C-42 48-42-21 0-21Z',
        fill: '#fbbf24',
        stroke: '#92400e',
        strokeWidth: 3,
      },
      {
        path: 'M-6-20 31 17M-22-12 25 35M-30 4 11 45M-28 29-12 45M6-20-31 17M22-12-25 35M30 4-11 45M28 29 12 45',
        stroke: '#d97706',
        strokeWidth: 3,
      },
      { path: 'M19-15C42 6 33 56-12 46Q26 34 19-15Z', fill: '#92400e', opacity: 0.3 },
      createHighlight('M-23 8Q-22-5-13-11'),
    ],
    half: createHalf('#b45309', '#fbbf24', '#fde047', {
      path: `M-11 1A11 11 0 0 0 11 1M-17 10-28 16M-7 18-11 30M7 18 11 30M17 10 28 16`,
      stroke: '#f59e0b',
      strokeWidth: 3,
    }),
    juiceColor: '#facc15',
  },
  dragonFruit: {
    whole: [
      {
        path: 'M-26-14-30-40-12-30-6-49 4-34 18-47 20-26 38-30 30-6 46-4 32 20H-32L-46-8Z',
        fill: '#a3e635',
        stroke: '#3f6212',
        strokeWidth: 3,
      },
      { path: createEllipsePath(0, 7, 35, 40), fill: '#db2777', stroke: '#831843', strokeWidth: 3 },
      { path: createEllipsePath(-4, 3, 29, 34), fill: '#f472b6' },
      {
        path: 'M-4-4 4-22 10-3ZM-20 20-18 1-7 17ZM10 22 21 5 23 24ZM-7 39-1 23 6 39Z',
        fill: '#bef264',
        stroke: '#be185d',
        strokeWidth: 2,
      },
      createHighlight('M-25-3Q-22-17-12-22'),
    ],
    half: createHalf('#db2777', '#f9a8d4', '#ffffff', {
      path: 'M-26 8h.1M-16 14h.1M-8 7h.1M-12 25h.1M0 17h.1M2 29h.1M9 8h.1M14 22h.1M20 12h.1M28 8h.1M-22 20h.1',
      stroke: '#1c1917',
      strokeWidth: 3.5,
    }),
    juiceColor: '#f472b6',
  },
} satisfies Record<string, FruitArt>;
