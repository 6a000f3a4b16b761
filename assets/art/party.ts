import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath, createEllipsePath, createSparklePath } from './paths';
import { STAR_ART } from './pickups';

export interface TrackTheme {
  /** The main light first. */
  colors: readonly [string, string, string];
  cover: VectorArt;
}

const ISLAND_ART: VectorArt = [
  { path: createCirclePath(24, 2, 19), fill: '#fb923c' },
  { path: 'M-40 36Q-4 8 40 36Z', fill: '#fde68a' },
  { path: 'M-12 27Q-20 2-8-20', stroke: '#b45309', strokeWidth: 8 },
  {
    path: 'M-8-22Q-36-28-44-2Q-28-16-8-22Q18-26 26-4Q10-16-8-22Z',
    fill: '#15803d',
    stroke: '#15803d',
    strokeWidth: 4,
  },
  {
    path: 'M-8-22Q-20-46-42-32Q-24-32-8-22Q6-48 28-32Q8-32-8-22Q-16-38-6-46Q-4-34-8-22Z',
    fill: '#4ade80',
    stroke: '#4ade80',
    strokeWidth: 4,
  },
  { path: createCirclePath(-14, -15, 5.5) + createCirclePath(-3, -14, 5.5), fill: '#78350f' },
  { path: 'M-45 39q7.5-7 15 0t15 0t15 0t15 0t15 0t15 0', stroke: '#2dd4bf', strokeWidth: 7 },
];

const SNEAKER_ART: VectorArt = [
  { path: 'M-42 22-40-28Q-26-20-12-32Q-4-4 30 2Q45 6 45 22Z', fill: '#f97316' },
  { path: 'M-42 22-40-28Q-35-25-30-25L-29 22Z', fill: '#c2410c' },
  { path: 'M24 22Q22 8 30 2Q45 6 45 22Z', fill: '#e2e8f0' },
  { path: 'M-26 8-16-2-10 10 2 4', stroke: '#fde047', strokeWidth: 5 },
  { path: 'M-16-16-6-22M-9-8 1-14M1-2 9-9', stroke: '#ffffff', strokeWidth: 4.5 },
  { path: 'M-39 26H41', stroke: '#ffffff', strokeWidth: 13 },
  { path: 'M-38 27H40', stroke: '#a78bfa', strokeWidth: 3 },
  { path: createSparklePath(30, -24, 14), fill: '#fde047' },
];

const LANTERN_ART: VectorArt = [
  { path: createCirclePath(0, -4, 44), fill: '#f87171', opacity: 0.18 },
  { path: 'M0-47V34M-6 36V46M0 36V47M6 36V46', stroke: '#facc15', strokeWidth: 3.5 },
  { path: createEllipsePath(0, -4, 36, 29), fill: '#dc2626' },
  { path: createEllipsePath(0, -4, 24, 29), fill: '#ef4444', stroke: '#fbbf24', strokeWidth: 1.5 },
  { path: createEllipsePath(0, -4, 10, 29), fill: '#fb923c', stroke: '#fbbf24', strokeWidth: 1.5 },
  { path: 'M-13-33H13M-13 25H13', stroke: '#facc15', strokeWidth: 8 },
  { path: 'M-30-8Q-29-17-22-22', stroke: '#ffffff', strokeWidth: 3.5, opacity: 0.6 },
];

const MIRROR_BALL_ART: VectorArt = [
  { path: 'M0-48V-30', stroke: '#cbd5e1', strokeWidth: 4 },
  { path: createCirclePath(0, 5, 37), fill: '#ddd6fe' },
  { path: 'M26-21A37 37 0 0 1-26 31Q24 28 26-21Z', fill: '#a78bfa' },
  { path: 'M-11-11H0V5H-13ZM13 5H27L24 21H11Z', fill: '#f472b6' },
  { path: 'M-27 5H-13L-11 21H-24ZM0-23H8L11-11H0Z', fill: '#67e8f9' },
  {
    path: `${createEllipsePath(0, 5, 13, 37)}${createEllipsePath(0, 5, 27, 37)}M0-32V42M-24-23H24M-33-11H33M-37 5H37M-33 21H33M-24 33H24`,
    stroke: '#6d28d9',
    strokeWidth: 1.6,
  },
  { path: createSparklePath(-27, -20, 17) + createSparklePath(36, 30, 12), fill: '#ffffff' },
];

const TOP_HAT_ART: VectorArt = [
  { path: 'M-10-46A40 40 0 1 0 20 22A37 37 0 0 1-10-46Z', fill: '#fde68a' },
  { path: 'M2-28 41-19 30 24-6 16Z', fill: '#3b82f6', stroke: '#3b82f6', strokeWidth: 4 },
  { path: 'M31-22 42-20 31 24 22 22Z', fill: '#1d4ed8' },
  { path: 'M-5 4 35 13 32 25-8 16Z', fill: '#f472b6' },
  { path: 'M-17 13Q10 30 43 27', stroke: '#93c5fd', strokeWidth: 8 },
  { path: createSparklePath(22, -39, 10) + createSparklePath(-34, 39, 8), fill: '#ffffff' },
];

const ROCKET_ART: VectorArt = [
  { path: 'M-12 24H12V40H4V48H-4V40H-12Z', fill: '#f97316' },
  { path: 'M-4 24H4V38H-4Z', fill: '#fde047' },
  { path: 'M-24 0H24V8H32V32H24V24H-24V32H-32V8H-24ZM-4-48H4V-40H10V-30H-10V-40H-4Z', fill: '#22c55e' },
  { path: 'M-16-31H16V24H-16Z', fill: '#f1f5f9' },
  { path: 'M8-31H16V24H-16V17H8Z', fill: '#94a3b8' },
  { path: 'M-8-20H8V-4H-8Z', fill: '#0284c7' },
  { path: 'M-8-20H-1V-13H-8ZM-42-30h7v7h-7ZM34-16h7v7h-7ZM26-42h5v5h-5Z', fill: '#a5f3fc' },
];

export const TRACK_THEMES = {
  coconutBay: { colors: ['#2dd4bf', '#fb923c', '#fde047'], cover: ISLAND_ART },
  sneakerFunk: { colors: ['#f97316', '#a78bfa', '#fde047'], cover: SNEAKER_ART },
  lanternNight: { colors: ['#f87171', '#facc15', '#fb923c'], cover: LANTERN_ART },
  glitterFloor: { colors: ['#a78bfa', '#f472b6', '#67e8f9'], cover: MIRROR_BALL_ART },
  midnightSwing: { colors: ['#60a5fa', '#fde68a', '#f472b6'], cover: TOP_HAT_ART },
  pixelRocket: { colors: ['#4ade80', '#22d3ee', '#f472b6'], cover: ROCKET_ART },
} satisfies Record<string, TrackTheme>;

function createTargetArt(color: string, shadowColor: string): VectorArt {
  return [
    { path: createCirclePath(0, 0, 46), fill: color, stroke: '#ffffff', strokeWidth: 6 },
    { path: 'M30-30A43 43 0 0 1-30 30Q26 26 30-30Z', fill: shadowColor },
    { path: 'M-7 14V-17L19-23V9M-7-10 19-16', stroke: '#ffffff', strokeWidth: 6 },
    { path: createEllipsePath(-14, 16, 10, 8) + createEllipsePath(12, 11, 10, 8), fill: '#ffffff' },
  ];
}

/** Indexed by the number of simultaneous targets, less one. */
export const TARGET_STYLES = [
  { color: '#f472b6', art: createTargetArt('#ec4899', '#be185d') },
  { color: '#fb923c', art: createTargetArt('#f97316', '#c2410c') },
] as const;

export const POSE_COLOR = '#c4b5fd';

export const EMPTY_STAR_ART: VectorArt = [
  { path: STAR_ART[0].path, stroke: '#a1a1aa', strokeWidth: 13 },
  { path: STAR_ART[0].path, fill: '#27272a', stroke: '#27272a', strokeWidth: 4 },
];
