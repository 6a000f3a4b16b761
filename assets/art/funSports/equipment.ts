import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath, createEllipsePath } from '../paths';

// Hand-held equipment points up, with its grip at the bottom.

export const RACKET_ART: VectorArt = [
  { path: 'M0 -4V30', stroke: '#e2e8f0', strokeWidth: 3 },
  { path: 'M0 28V47', stroke: '#1e293b', strokeWidth: 6.5 },
  {
    path: 'M-9 -44V-8M0 -47V-5M9 -44V-8M-15 -37H15M-18 -26H18M-15 -15H15',
    stroke: '#ffffff',
    strokeWidth: 1.1,
    opacity: 0.8,
  },
  { path: createEllipsePath(0, -26, 18, 22), stroke: '#facc15', strokeWidth: 4 },
];

export const PADDLE_ART: VectorArt = [
  { path: 'M0 14V42', stroke: '#d9a066', strokeWidth: 14 },
  { path: createEllipsePath(0, -14, 31, 33), fill: '#e11d48', stroke: '#f4d3a5', strokeWidth: 4 },
  { path: 'M-20 -22Q-16 -35 -3 -37', stroke: '#ffffff', strokeWidth: 4, opacity: 0.4 },
];

export const GLOVE_ART: VectorArt = [
  {
    path: 'M-18 -4L-25 -30M-6 -6L-9 -39M7 -6L8 -40M18 -4L24 -32M20 12L38 -2',
    stroke: '#bef264',
    strokeWidth: 17,
  },
  { path: createEllipsePath(0, 6, 28, 26), fill: '#bef264' },
  { path: 'M-13 8L0 -4L13 8M-17 33H17', stroke: '#1e293b', strokeWidth: 9 },
];

/** The cork points up. */
export const SHUTTLE_ART: VectorArt = [
  {
    path: 'M-13 -16L-33 38L-20 46L-10 41L0 48L10 41L20 46L33 38L13 -16Z',
    fill: '#ffffff',
    stroke: '#334155',
    strokeWidth: 3,
  },
  { path: 'M-5 -14L-10 40M5 -14L10 40M-22 12Q0 19 22 12', stroke: '#94a3b8', strokeWidth: 2.5 },
  { path: 'M-15 -14V-30A15 15 0 0 1 15 -30V-14Z', fill: '#fde047', stroke: '#334155', strokeWidth: 3 },
  { path: 'M-13 -18H13', stroke: '#ef4444', strokeWidth: 6 },
];

export const TABLE_TENNIS_BALL_ART: VectorArt = [
  { path: createCirclePath(0, 0, 46), fill: '#ffb02e', stroke: '#9a4a08', strokeWidth: 6 },
  { path: createCirclePath(-12, -14, 15), fill: '#fff3cf' },
];

/** Points up. */
export const ARROW_ART: VectorArt = [
  { path: 'M0 -42L40 2H17V40H-17V2H-40Z', fill: '#facc15', stroke: '#1e1b3a', strokeWidth: 7 },
];
