import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath } from './paths';

function createCirclesPath(circles: readonly (readonly [x: number, y: number, radius: number])[]): string {
  return circles.map((circle) => createCirclePath(...circle)).join('');
}

export const BOMB_FUSE_TIP = { x: 42, y: -44 };

export const BOMB_ART: VectorArt = [
  { path: 'M22-28Q26-48 42-44', stroke: '#e7e5e4', strokeWidth: 5 },
  { path: 'M8-30 16-39 33-26 26-16Z', fill: '#64748b', stroke: '#ef4444', strokeWidth: 3 },
  { path: createCirclePath(-2, 5, 41), fill: '#111118', stroke: '#ef4444', strokeWidth: 5 },
  { path: 'M-32-2Q-29-19-14-25', stroke: '#ffffff', strokeWidth: 5, opacity: 0.4 },
  {
    path: 'M-24-4-6 5Q-20 16-24-4ZM20-4 2 5Q16 16 20-4Z',
    fill: '#fca5a5',
    stroke: '#ef4444',
    strokeWidth: 3,
  },
  { path: 'M-17 27-10 21-2 27 6 21 13 27', stroke: '#ef4444', strokeWidth: 4.5 },
];

export const EXPLOSION_ART: VectorArt = [
  {
    path: 'M0-50 10-28 31-40 27-17 50-12 32 4 44 27 20 24 14 48-2 30-22 45-23 22-48 19-31 1-45-22-21-21-20-43-8-29Z',
    fill: '#ef4444',
  },
  { path: 'M3-35 9-17 26-22 19-6 35 4 17 10 20 30 3 19-10 33-13 15-33 11-19-2-28-21-9-17Z', fill: '#fb923c' },
  { path: 'M0-20 6-8 19-6 10 4 12 18 0 10-13 16-10 3-19-8-6-8Z', fill: '#fef9c3' },
];

export const CLOUD_ART: VectorArt = [
  {
    path: 'M-32 28A17 17 0 0 1-34-6A20 20 0 0 1 2-18A17 17 0 0 1 31-6A17 17 0 0 1 32 28Z',
    fill: '#ffffff',
    stroke: '#93c5fd',
    strokeWidth: 3,
  },
  {
    path: 'M-47 14Q-34 22-22 16Q-8 24 4 16Q18 24 28 16Q38 20 47 13Q44 27 32 27H-32Q-44 27-47 14Z',
    fill: '#dbeafe',
  },
  { path: 'M-13 1v3M11 1v3M-6 8Q-1 13 4 8', stroke: '#1e3a8a', strokeWidth: 3.5 },
];

/** This path and the next are 100 units wide and take the colour of the juice. */
export const SPLAT_PATH =
  'M0-24C8-24 8-44 17-40S14-20 22-15 44-20 45-11 26-2 26 6 42 22 35 28 20 16 12 22 10 44 1 43-4 24-13 22-28 36-33 29-22 14-25 6-47 2-45-7-26-8-21-15-28-34-20-37-8-24 0-24Z' +
  createCirclesPath([
    [33, -36, 4],
    [-40, -27, 3],
    [47, 11, 3],
    [-18, 43, 3.5],
    [25, 42, 2.5],
  ]);

export const DROPLETS_PATH = createCirclesPath([
  [46, -4, 2.6],
  [34, 10, 3.6],
  [28, -16, 3],
  [14, 26, 2.4],
  [8, -32, 3.2],
  [-6, 36, 3],
  [-16, -24, 2.2],
  [-26, 17, 3.4],
  [-36, -9, 2.8],
  [-46, 6, 1.8],
  [40, -26, 1.8],
  [30, 31, 1.8],
  [-28, -36, 1.6],
  [18, -3, 2],
]);

/** One more crack appears on the giant melon with each cut. */
export const CRACK_PATHS = [
  'M-30-26-16-12-20-4-4 4',
  'M32-24 20-14 22-4 6 2',
  'M-6 38-2 24-8 16-2 4',
  'M-42 12-28 8-20 14-6 6',
  'M38 20 26 12 18 18 2 4 4-14-2-24 3-38',
];

/** The inside of the jar spans y from -34 to 46. */
export const JAR_PATH = 'M-32-34H32L26 38Q25 46 17 46H-17Q-25 46-26 38Z';

export const JAR_ART: VectorArt = [
  { path: 'M4 30 14-44 30-50', stroke: '#fde047', strokeWidth: 6 },
  { path: JAR_PATH, stroke: '#ffffff', strokeWidth: 5 },
  { path: 'M-21-22-17 28', stroke: '#ffffff', strokeWidth: 4, opacity: 0.5 },
];
