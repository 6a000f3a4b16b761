import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath, createEllipsePath } from './paths';

/** A figure in mid-jump under its rope. */
export const LOGO_ART: VectorArt = [
  { path: createEllipsePath(0, 45, 19, 3.2), fill: '#22d3ee' },
  { path: 'M-31 3C-48-18-32-44 0-44S48-18 31 3', stroke: '#ef4444', strokeWidth: 6 },
  { path: createCirclePath(0, -23, 8.2), fill: '#ffffff' },
  { path: 'M-30 4-16 1-6-8H6L16 1 30 4', stroke: '#ffffff', strokeWidth: 7 },
  { path: 'M0-4V3', stroke: '#ffffff', strokeWidth: 13 },
  { path: 'M-2.5 8-5 33M2.5 7 16 14 9 26', stroke: '#ffffff', strokeWidth: 8 },
];
