import type { VectorArt } from '@/types/vectorArt';

import { createEllipsePath } from '../paths';

export const PINE_ART: VectorArt = [
  { path: 'M-4 30H4V50H-4Z', fill: '#6b4226' },
  { path: 'M0 -50L17 -20H10L25 6H16L33 35Q0 42 -33 35L-16 6H-25L-10 -20H-17Z', fill: '#1f8a55' },
  { path: 'M0 -50L17 -20H10L25 6H16L33 35Q18 38 3 38Z', fill: '#14663f' },
];

export const RIVER_ROCK_ART: VectorArt = [
  { path: createEllipsePath(0, 38, 50, 12), fill: '#f0fdff', opacity: 0.8 },
  { path: 'M-38 38L-32 6L-12 -14L14 -10L32 10L39 38Q0 47 -38 38Z', fill: '#8793a3' },
  { path: 'M14 -10L32 10L39 38Q20 43 2 42L8 12Z', fill: '#5c6878' },
];

export const CLOUD_PATH = 'M-40 14A13 13 0 0 1 -30 -8A20 20 0 0 1 6 -16A15 15 0 0 1 30 -5A10 10 0 0 1 38 14Z';
