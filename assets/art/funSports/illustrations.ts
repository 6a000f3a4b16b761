import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath } from '../paths';

export const WALL_ART: VectorArt = [
  { path: 'M-44 -44H44V43H-44Z', fill: '#f472b6', stroke: '#f472b6', strokeWidth: 10 },
  {
    path: 'M-48 -24H48M-48 0H48M-48 24H48M-24 -48V-24M24 -48V-24M-34 0V24M34 0V24',
    stroke: '#d64896',
    strokeWidth: 1.5,
  },
  { path: 'M-29 -32L-8 -15H8L29 -32M-16 41L-4 8V-12M16 41L4 8V-12', stroke: '#1b1038', strokeWidth: 15 },
  { path: createCirclePath(0, -28, 15), fill: '#1b1038' },
];

export const GOAL_ART: VectorArt = [
  {
    path: 'M-28 -32V36M-10 -32V36M10 -32V36M28 -32V36M-44 -15H44M-44 2H44M-44 19H44',
    stroke: '#ffffff',
    strokeWidth: 0.8,
    opacity: 0.3,
  },
  { path: 'M-46 39V-33H46V39', stroke: '#f8fafc', strokeWidth: 3.5 },
  { path: 'M-48 41H48', stroke: '#22c55e', strokeWidth: 4 },
];

export const TABLE_ART: VectorArt = [
  { path: 'M-36 8V48M36 8V48', stroke: '#64748b', strokeWidth: 5 },
  { path: 'M-38 -16H38L48 6H-48Z', fill: '#2f7bf0', stroke: '#ffffff', strokeWidth: 2.5 },
  { path: 'M-43 -5H43', stroke: '#ffffff', strokeWidth: 1.2 },
  { path: 'M-2 -28L4 -8V6L-2 -16Z', fill: '#101a3a', stroke: '#ffffff', strokeWidth: 1.8 },
];
