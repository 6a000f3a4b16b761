import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath, createEllipsePath } from '../paths';

export const HOOP_ART: VectorArt = [
  { path: 'M-42 -44H42V12H-42Z', fill: '#33415a', stroke: '#f8fafc', strokeWidth: 5 },
  { path: 'M-15 4V-20H15V4', stroke: '#f8fafc', strokeWidth: 4 },
  { path: 'M-21 8L-12 46L0 26L12 46L21 8L0 46L-21 8M-8 8L0 26L8 8', stroke: '#f8fafc', strokeWidth: 3 },
  { path: 'M-24 7H24', stroke: '#f97316', strokeWidth: 7 },
];

export const ICE_ART: VectorArt = [
  { path: createEllipsePath(0, 0, 50, 7), fill: '#cdeeff' },
  { path: 'M-40 0Q-20 4 4 1M-48 -42H-32M-44 -32H-26M-50 -22H-38', stroke: '#7cc4f2', strokeWidth: 2 },
];

export const HOUSE_ART: VectorArt = ['#2f7df0', '#f1f9ff', '#ef4444', '#f1f9ff'].map((fill, index) => ({
  path: createEllipsePath(0, 0, 50 - 14 * index, 14 - 4 * index),
  fill,
}));

export const WAVES_ART: VectorArt = [
  {
    path: 'M-50 -8Q-40 -15 -30 -8T-10 -8T10 -8T30 -8T50 -8Q48 14 30 14H-30Q-48 14 -50 -8Z',
    fill: '#1aa3dd',
    opacity: 0.92,
  },
  {
    path: 'M-50 -8Q-40 -15 -30 -8T-10 -8T10 -8T30 -8T50 -8M-28 4H-14M8 7H26',
    stroke: '#e0f7ff',
    strokeWidth: 2,
  },
];

export const KAYAK_ART: VectorArt = [
  { path: 'M-50 -8Q0 -2 50 -8Q36 10 0 10Q-36 10 -50 -8Z', fill: '#facc15' },
  { path: 'M-42 -2Q0 4 42 -2', stroke: '#f97316', strokeWidth: 2.5 },
];

export const KAYAK_PADDLE_ART: VectorArt = [
  { path: 'M-36 0H36', stroke: '#e2e8f0', strokeWidth: 3 },
  { path: createEllipsePath(-39, 0, 11, 5.5) + createEllipsePath(39, 0, 11, 5.5), fill: '#f97316' },
];

export const GOLF_CLUB_ART: VectorArt = [
  { path: 'M0 44V-44', stroke: '#cbd5e1', strokeWidth: 4 },
  { path: 'M0 -44L13 -47', stroke: '#f8fafc', strokeWidth: 10 },
];

export const PUTTING_GREEN_ART: VectorArt = [
  { path: createEllipsePath(0, 0, 50, 8), fill: '#3fb957' },
  { path: createEllipsePath(30, -1, 5, 1.8), fill: '#123b22' },
  { path: createCirclePath(12, -1, 3), fill: '#f8fafc' },
];
