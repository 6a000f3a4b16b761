import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath } from './paths';

export const FOOTBALL_ART: VectorArt = [
  { path: createCirclePath(0, 0, 48), fill: '#f8fafc' },
  { path: 'M41 -25A48 48 0 0 1 -25 41A54 54 0 0 0 41 -25Z', fill: '#cbd5e1' },
  {
    path:
      'M0 -18L17 -6L11 15H-11L-17 -6ZM0 -35L-15 -45.5Q0 -50 15 -45.5ZM33 -11L39 -28Q48 -15 48 0Z' +
      'M21 28L39 28Q30 41 15 45.5ZM-21 28L-39 28Q-30 41 -15 45.5ZM-33 -11L-39 -28Q-48 -15 -48 0Z',
    fill: '#1e293b',
  },
  {
    path: `M0 -18V-35M17 -6L33 -11M11 15L21 28M-11 15L-21 28M-17 -6L-33 -11${createCirclePath(0, 0, 48)}`,
    stroke: '#1e293b',
    strokeWidth: 3,
  },
];
