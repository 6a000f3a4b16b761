import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath } from './paths';

// Each picture stands on the bottom edge of its square.

export const CLOUD_ART: VectorArt = [
  {
    path: 'M-34 50A12 12 0 0 1 -32 26A17 17 0 0 1 -2 16A15 15 0 0 1 23 28A11.5 11.5 0 1 1 32 50Z',
    fill: '#ffffff',
    opacity: 0.55,
  },
];

export const MOUNTAIN_ART: VectorArt = [
  { path: 'M-50 50L-28 26L-22 29L-3 9Q0 6 3 9L22 30L27 27L50 50Z', fill: '#7893cf' },
  { path: 'M1 7.7L3 9L22 30L27 27L50 50H10L0 34L5 22Z', fill: '#5f79b8' },
  { path: 'M-11.5 18L-3 9Q0 6 3 9L12 19L6 17L2 22L-4 16Z', fill: '#f4f9ff' },
];

export const SAILBOAT_ART: VectorArt = [
  { path: 'M2 -44Q34 -10 36 26H2Z', fill: '#ffffff' },
  { path: 'M-4 -30V26H-36Z', fill: '#fb7185' },
  { path: 'M-42 31H44Q36 47 22 47H-22Q-36 47 -42 31Z', fill: '#1e3a6e' },
  { path: 'M-50 49H50', stroke: '#d8f4fc', strokeWidth: 4 },
];

export const BENCH_ART: VectorArt = [
  { path: 'M-34 0V48M34 0V48', stroke: '#334155', strokeWidth: 5 },
  { path: 'M-42 4H42M-42 15H42M-46 30H46', stroke: '#b9712f', strokeWidth: 8 },
];

export const FLOWERS_ART: VectorArt = [
  {
    path: 'M-20 50Q-18 26 -26 8M6 50Q4 20 10 -8M26 50Q26 34 34 20M-6 50L-10 30M16 50L19 32M-30 50L-38 34',
    stroke: '#5cc46a',
    strokeWidth: 4,
  },
  { path: createCirclePath(-26, 6, 10) + createCirclePath(34, 18, 8), fill: '#ffffff' },
  { path: createCirclePath(10, -10, 12), fill: '#f9a8d4' },
  {
    path: createCirclePath(-26, 6, 4) + createCirclePath(34, 18, 3) + createCirclePath(10, -10, 5),
    fill: '#facc15',
  },
];

export const PROPPED_PHONE_ART: VectorArt = [
  { path: 'M33 18L-46 -50V50H-10Z', fill: '#fdba74', opacity: 0.14 },
  { path: 'M42 30L49 49', stroke: '#94a3b8', strokeWidth: 2.5 },
  { path: 'M31 13H44L39 48H26Z', fill: '#1e293b', stroke: '#e2e8f0', strokeWidth: 3 },
  { path: createCirclePath(36.7, 18.5, 1.8), fill: '#f97316' },
];
