import type { VectorArt } from '@/types/vectorArt';

import { CROWN_ART } from './crown';
import { createCirclePath, createEllipsePath, createSparklePath } from './paths';

export const ROPE_TILE_ART: VectorArt = [
  { path: createEllipsePath(0, 44, 32, 4), fill: '#ef4444', opacity: 0.25 },
  { path: 'M-22 10C-40-24-22-42 0-42C16-42 17-19 3-19', stroke: '#b91c1c', strokeWidth: 5.5 },
  { path: 'M3-19C-12-19-10-44 12-42C34-40 36-14 23 10', stroke: '#ef4444', strokeWidth: 5.5 },
  { path: 'M-21 13-13 35M22 13 14 35', stroke: '#ffffff', strokeWidth: 12 },
  { path: 'M-16 17-10 34M24 18 17 37', stroke: '#cbd5e1', strokeWidth: 4 },
  { path: 'M-27 13-17 9M28 13 18 9', stroke: '#facc15', strokeWidth: 5.5 },
  { path: 'M-41-8Q-45-20-40-31M42-8Q46-19 42-29', stroke: '#ffffff', strokeWidth: 2.5, opacity: 0.4 },
];

export const FRUIT_SLICE_TILE_ART: VectorArt = [
  { path: 'M-40-14 36 16A41 41 0 0 1-40-14Z', fill: '#16a34a' },
  { path: 'M-35-12 31 14A35.6 35.6 0 0 1-35-12Z', fill: '#ecfccb' },
  { path: 'M-31-10.5 27 12.5A31.3 31.3 0 0 1-31-10.5Z', fill: '#f43f5e' },
  { path: 'M-31-10.5 27 12.5 25 16.5-32.3-6Z', fill: '#fb7185' },
  { path: 'M-22 4-24 5M-14 14-16 16M-2 20V23M11 16 12 19M-6 8-7 10', stroke: '#1c1917', strokeWidth: 3.6 },
  {
    path: 'M-34-40Q14-36 47 2Q8-23-34-40Z',
    fill: '#22d3ee',
    stroke: '#22d3ee',
    strokeWidth: 5,
    opacity: 0.3,
  },
  { path: 'M-34-40Q14-36 47 2Q8-23-34-40Z', fill: '#ffffff' },
  {
    path: createCirclePath(24, -35, 4) + createCirclePath(38, -26, 2.6) + createCirclePath(-14, -18, 2.6),
    fill: '#f43f5e',
  },
];

export const MAZE_CHASE_TILE_ART: VectorArt = [
  {
    path: 'M12 40H-32Q-40 40-40 32V-32Q-40-40-32-40H32Q40-40 40-32V32Q40 40 32 40',
    stroke: '#22d3ee',
    strokeWidth: 5.5,
  },
  { path: 'M-14 0V-15H15V10', stroke: '#0891b2', strokeWidth: 5.5 },
  {
    path: [-27, -9, 9].map((x) => createCirclePath(x, -27, 3.4)).join('') + createCirclePath(-27, -9, 3.4),
    fill: '#facc15',
  },
  { path: createSparklePath(27, -26, 8), fill: '#fde047' },
  { path: createCirclePath(-19, 21, 12.5), fill: '#cbd5e1' },
  { path: createCirclePath(-20, 19.5, 11.5), fill: '#ffffff' },
  { path: 'M-25 15V18M-17 15V18M-24 23Q-21 26-18 23', stroke: '#0f172a', strokeWidth: 2.6 },
  { path: 'M24 15 33 25 24 35 15 25Z', fill: '#f472b6', stroke: '#f472b6', strokeWidth: 3 },
  { path: 'M20 23V26M26 23V26', stroke: '#0f172a', strokeWidth: 2.4 },
];

export const FUN_SPORTS_TILE_ART: VectorArt = [
  { path: 'M-12 10-34 36', stroke: '#fde68a', strokeWidth: 13 },
  { path: 'M-10 14-31 39', stroke: '#d6a85a', strokeWidth: 4.5 },
  { path: createCirclePath(4, -11, 31), fill: '#fde68a' },
  { path: 'M-21-1A27.5 27.5 0 1 1-1 16Z', fill: '#d97706' },
  { path: 'M-21-1A26.5 26.5 0 1 1-6 11.5Z', fill: '#f59e0b' },
  { path: 'M-13-20Q-8-31 4-32', stroke: '#ffffff', strokeWidth: 4, opacity: 0.5 },
  { path: 'M8 40 19 37M12 30 19 29', stroke: '#ffffff', strokeWidth: 2.5, opacity: 0.4 },
  { path: createCirclePath(35, 30, 9.5), fill: '#cbd5e1' },
  { path: createCirclePath(34, 28.8, 8.2), fill: '#ffffff' },
];

export const SPORTS_SHOW_TILE_ART: VectorArt = [
  { path: createEllipsePath(0, 34, 44, 12), fill: '#2563eb' },
  { path: createEllipsePath(0, 30, 44, 12), fill: '#60a5fa' },
  { path: createEllipsePath(-8, 29, 11, 4), fill: '#1e3a8a' },
  { path: 'M-8-42Q10-40 34-27Q12-21-8-11Z', fill: '#ef4444' },
  { path: 'M-8-25Q12-27 34-27Q12-21-8-11Z', fill: '#b91c1c' },
  { path: 'M-8 28V-43', stroke: '#ffffff', strokeWidth: 4.5 },
  { path: createCirclePath(21, 24, 8), fill: '#cbd5e1' },
  { path: createCirclePath(20, 23, 7), fill: '#ffffff' },
  { path: createSparklePath(-31, -12, 8), fill: '#bfdbfe' },
];

export const PARTY_TILE_ART: VectorArt = [
  ...CROWN_ART,
  { path: createSparklePath(24, -36, 9) + createSparklePath(-24, -33, 5.5), fill: '#ffffff' },
];

export const FITNESS_TILE_ART: VectorArt = [
  { path: createEllipsePath(0, 43, 33, 4.5), fill: '#a78bfa', opacity: 0.25 },
  { path: 'M-17-6-22-26Q-23-38-11-38H11Q23-38 22-26L17-6', stroke: '#ffffff', strokeWidth: 9 },
  { path: 'M-16 41A31 31 0 1 1 16 41Z', fill: '#7c3aed' },
  { path: 'M-19 39A31 31 0 0 1 18-11C32 10 14 42-19 39Z', fill: '#a78bfa' },
  { path: 'M-22 10Q-21 1-14-4', stroke: '#ffffff', strokeWidth: 3.5, opacity: 0.5 },
  { path: 'M5-3-10 17H-1L-4 32 11 11H2Z', fill: '#fde047', stroke: '#fde047', strokeWidth: 1.5 },
];

export const RUNNING_TILE_ART: VectorArt = [
  { path: 'M-46-12H-37M-48 1H-40M-38 39H-6M4 39H14', stroke: '#ffffff', strokeWidth: 3, opacity: 0.4 },
  { path: 'M-31 18-27-20Q-15-8-5-26L3-24Q10-4 34 3Q47 8 46 18Z', fill: '#f97316' },
  { path: 'M-31 18-28.6-5Q-14 0-13 18ZM30 18Q28 8 34 3Q47 8 46 18Z', fill: '#c2410c' },
  { path: 'M5-17-2-12M12-9 5-4M20-3 14 3', stroke: '#ffffff', strokeWidth: 3.5 },
  { path: 'M-32 15Q8 20 47 15Q47 28 30 29H-27Q-34 28-32 15Z', fill: '#ffffff' },
  { path: 'M-28 28H30Q38 27.5 42 24', stroke: '#94a3b8', strokeWidth: 3 },
];

export const FITNESS_TEST_TILE_ART: VectorArt = [
  { path: 'M0-26V-39M24-20 31-27', stroke: '#cbd5e1', strokeWidth: 7 },
  { path: 'M-8-41H8', stroke: '#ffffff', strokeWidth: 8 },
  { path: createCirclePath(0, 9, 37), fill: '#be185d' },
  { path: createCirclePath(-1, 7.5, 35.5), fill: '#f472b6' },
  { path: createCirclePath(0, 8, 27), fill: '#ffffff' },
  { path: 'M0 8V-19A27 27 0 0 1 23.4 21.5Z', fill: '#fbcfe8' },
  { path: 'M-22 8H-18M0 30V26M-15.5-7.5-13-5M-15.5 23.5-13 21', stroke: '#94a3b8', strokeWidth: 2.5 },
  { path: 'M0 8 16 17', stroke: '#0f172a', strokeWidth: 4.5 },
  { path: createCirclePath(0, 8, 4.5), fill: '#0f172a' },
];
