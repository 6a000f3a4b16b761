import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath, createEllipsePath, createSparklePath } from '../paths';

// Obstacles and trees stand on the bottom edge.

const SHADOW = { path: createEllipsePath(0, 50, 50, 4), fill: '#1c0a14', opacity: 0.3 };

export const HURDLE_ART: VectorArt = [
  SHADOW,
  { path: 'M-40 10V49H-33M40 10V49H33M-40 33H40', stroke: '#e2e8f0', strokeWidth: 4 },
  { path: 'M-46 2H46V16H-46Z', fill: '#ffffff', stroke: '#1e1b3a', strokeWidth: 1.5 },
  { path: 'M-34 2H-20L-26 16H-40ZM-4 2H10L4 16H-10ZM26 2H40L34 16H20Z', fill: '#16a34a' },
];

export const BANNER_ART: VectorArt = [
  { path: 'M-35 -48V49M35 -48V49', stroke: '#e2e8f0', strokeWidth: 3 },
  {
    path: 'M-35 -47H35V-10L26 -5L17 -10L9 -5L0 -10L-9 -5L-17 -10L-26 -5L-35 -10Z',
    fill: '#2563eb',
    stroke: '#bfdbfe',
    strokeWidth: 1.5,
  },
  { path: 'M-12 -39L0 -30L12 -39M-12 -27L0 -18L12 -27', stroke: '#ffffff', strokeWidth: 4.5 },
];

export const BARRIER_ART: VectorArt = [
  SHADOW,
  { path: 'M-36 -48H36L42 -38H-42Z', fill: '#fef08a' },
  { path: 'M-42 -38H42V49H-42Z', fill: '#facc15', stroke: '#1e1b3a', strokeWidth: 2 },
  { path: 'M-42 49L-28 31H-14L-28 49ZM-14 49L0 31H14L0 49ZM14 49L28 31H42L28 49Z', fill: '#1e1b3a' },
  { path: 'M-17 -21L17 13M17 -21L-17 13', stroke: '#1e1b3a', strokeWidth: 10 },
];

export const COIN_ART: VectorArt = [
  { path: createCirclePath(0, 0, 44), fill: '#fcd34d', stroke: '#b45309', strokeWidth: 9 },
  { path: createSparklePath(0, 0, 32), fill: '#fffbeb' },
];

export const TREE_ART: VectorArt = [
  { path: 'M-4 50L-2 0H2L4 50Z', fill: '#5b3520' },
  {
    path: createCirclePath(-14, 2, 19) + createCirclePath(14, 0, 20) + createCirclePath(0, -22, 23),
    fill: '#15704a',
  },
  { path: createCirclePath(-5, -27, 15) + createCirclePath(-18, -2, 11), fill: '#2c9a5c' },
];
