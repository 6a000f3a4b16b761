import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath, createEllipsePath, createSparklePath } from '../paths';

function createBasketballArt(base: string, shade: string, seam: string): VectorArt {
  return [
    { path: createCirclePath(0, 0, 48), fill: base },
    { path: 'M44 -19A48 48 0 0 1 -19 44A60 60 0 0 0 44 -19Z', fill: shade },
    {
      path: `M-48 0H48M0 -48V48M-33 -35Q-8 0 -33 35M33 -35Q8 0 33 35${createCirclePath(0, 0, 48)}`,
      stroke: seam,
      strokeWidth: 4.5,
    },
  ];
}

export const BASKETBALL_ART = createBasketballArt('#fb8a2e', '#dd6412', '#5b2508');
export const GOLDEN_BASKETBALL_ART = createBasketballArt('#fde047', '#eab308', '#854d0e');

export function createStoneArt(handleColor: string): VectorArt {
  return [
    { path: createEllipsePath(2, 24, 50, 19), fill: '#0f2b4d', opacity: 0.22 },
    { path: 'M-48 0A48 22 0 0 1 48 0V14A48 23 0 0 1 -48 14Z', fill: '#64748b' },
    { path: 'M-47 9A47 21 0 0 0 47 9', stroke: '#94a3b8', strokeWidth: 5 },
    { path: createEllipsePath(0, -2, 47, 21), fill: '#b6c1d0' },
    { path: createEllipsePath(0, -4, 32, 14), fill: handleColor },
    { path: 'M14 -7V-22Q14 -28 7 -28H-17', stroke: '#1e293b', strokeWidth: 13 },
    { path: 'M14 -7V-22Q14 -28 7 -28H-17', stroke: handleColor, strokeWidth: 8 },
  ];
}

export const MEDAL_TONES = [
  { base: '#facc15', shade: '#b7860b' },
  { base: '#e2e8f0', shade: '#8794a8' },
  { base: '#e79a5b', shade: '#9a5424' },
];

export const MEDAL_ARTS: readonly VectorArt[] = MEDAL_TONES.map(({ base, shade }) => [
  { path: 'M-24 -46L0 6L24 -46', stroke: '#f8fafc', strokeWidth: 13 },
  { path: 'M-24 -46L0 6L24 -46', stroke: '#2563eb', strokeWidth: 6 },
  { path: createCirclePath(0, 22, 25), fill: base, stroke: shade, strokeWidth: 5 },
  { path: createSparklePath(0, 22, 17), fill: shade },
]);

/** The foot of the pole is at the bottom centre. */
export const FLAG_ART: VectorArt = [
  { path: 'M0 50V-48', stroke: '#f8fafc', strokeWidth: 3.5 },
  { path: 'M2 -48Q22 -46 42 -33Q22 -22 2 -18Z', fill: '#ef4444' },
  { path: 'M2 -30L42 -33Q22 -22 2 -18Z', fill: '#c42b2f' },
];
