import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath, createSparklePath } from './paths';

const STAR_PATH =
  'M0 1L4.4 10.9L15.2 12.1L7.1 19.3L9.4 29.9L0 24.5L-9.4 29.9L-7.1 19.3L-15.2 12.1L-4.4 10.9Z';

function createMedalArt(base: string, shadow: string, highlight: string): VectorArt {
  return [
    { path: 'M30 -48H10L-10 -10H10Z', fill: '#b91c1c' },
    { path: 'M-30 -48H-10L10 -10H-10Z', fill: '#ef4444' },
    { path: 'M-22.5 -48H-17.5L2.5 -10H-2.5Z', fill: '#fee2e2' },
    { path: createCirclePath(0, 19, 30), fill: shadow },
    { path: createCirclePath(0, 16, 30), fill: base },
    { path: createCirclePath(0, 16, 22), fill: shadow, opacity: 0.5 },
    { path: STAR_PATH, fill: highlight, stroke: highlight, strokeWidth: 1.5 },
    { path: 'M-25 9A26 26 0 0 1 -9 -8.4', stroke: highlight, strokeWidth: 2.5 },
    { path: createSparklePath(29, -7, 8), fill: highlight },
  ];
}

export const MEDAL_ART = {
  bronze: createMedalArt('#d08445', '#7c3f14', '#fed7aa'),
  silver: createMedalArt('#cbd5e1', '#64748b', '#ffffff'),
  gold: createMedalArt('#facc15', '#a16207', '#fef9c3'),
};
