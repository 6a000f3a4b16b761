import type { VectorArt } from '@/types/vectorArt';

export const CROWN_ART: VectorArt = [
  {
    path: 'M-38 26L-46 -20L-22 -2L0 -34L22 -2L46 -20L38 26Z',
    fill: '#facc15',
    stroke: '#a16207',
    strokeWidth: 3,
  },
  { path: 'M0 -34L22 -2L46 -20L38 26H0Z', fill: '#d4a017', opacity: 0.45 },
  { path: 'M-38 24H38V35H-38Z', fill: '#d4a017', stroke: '#a16207', strokeWidth: 3 },
  { path: 'M0 -2L8 8L0 18L-8 8Z', fill: '#ef4444' },
  { path: 'M-23 13h0.1M23 13h0.1', stroke: '#22d3ee', strokeWidth: 8 },
  { path: 'M-45 -21h0.1M0 -35h0.1M45 -21h0.1', stroke: '#fef9c3', strokeWidth: 9 },
];
