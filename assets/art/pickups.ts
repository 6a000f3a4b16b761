import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath } from './paths';

const HEART_PATH = 'M0 42C-62 2-46-38-22-38C-10-38-3-31 0-22C3-31 10-38 22-38C46-38 62 2 0 42Z';
const STAR_PATH = 'M0-42 14-15 43-10 22 11 27 40 0 26-27 40-22 11-43-10-14-15Z';

export const HEART_ART: VectorArt = [
  { path: HEART_PATH, fill: '#f43f5e', stroke: '#881337', strokeWidth: 4 },
  { path: 'M0 40C36 17 48-6 42-22C36 2 20 20-8 34Z', fill: '#be123c' },
  { path: 'M-34-14Q-33-27-21-28', stroke: '#ffffff', strokeWidth: 7, opacity: 0.75 },
];

export const EMPTY_HEART_ART: VectorArt = [
  { path: HEART_PATH, stroke: '#ffffff', strokeWidth: 7, opacity: 0.3 },
];

export const STAR_ART: VectorArt = [
  { path: STAR_PATH, stroke: '#b45309', strokeWidth: 13 },
  { path: STAR_PATH, fill: '#fde047', stroke: '#fde047', strokeWidth: 6 },
  {
    path: 'M0 3 45-11 24 12ZM0 3 28 42 0 28ZM0 3-28 42-24 12ZM0 3V-44L15-17ZM0 3-45-11-15-17Z',
    fill: '#f59e0b',
    opacity: 0.6,
  },
];

export const SNOWFLAKE_ART: VectorArt = [
  { path: 'M0-46 40-23V23L0 46-40 23V-23Z', fill: '#0ea5e9', stroke: '#e0f2fe', strokeWidth: 6 },
  { path: 'M0-43 37-21-37 21V-21Z', fill: '#7dd3fc', opacity: 0.5 },
  {
    path: 'M0-32V32M-28-16 28 16M-28 16 28-16M-8-27 0-19 8-27M-8 27 0 19 8 27M-19-21-16-10-27-7M19 21 16 10 27 7M-19 21-16 10-27 7M19-21 16-10 27-7',
    stroke: '#ffffff',
    strokeWidth: 5.5,
  },
];

export const MAGNET_ART: VectorArt = [
  {
    path: 'M-40-40H-14V4A14 14 0 0 0 14 4V-40H40V4A40 40 0 0 1-40 4Z',
    fill: '#ef4444',
    stroke: '#7f1d1d',
    strokeWidth: 5,
  },
  { path: 'M-40-40H-14V-16H-40ZM14-40H40V-16H14Z', fill: '#f1f5f9', stroke: '#64748b', strokeWidth: 5 },
  { path: 'M-30-6V4Q-29 20-17 28', stroke: '#ffffff', strokeWidth: 5, opacity: 0.55 },
];

/** Rays to draw behind a pickup. */
export const SHINE_ART: VectorArt = [
  { path: createCirclePath(0, 0, 36), fill: '#ffffff', opacity: 0.16 },
  {
    path: 'M-6-50H6L-6 50H6ZM-50-6V6L50-6V6ZM-39-31-31-39 31 39 39 31ZM39-31 31-39-31 39-39 31Z',
    fill: '#ffffff',
    opacity: 0.25,
  },
];

export const ICE_BLOCK_ART: VectorArt = [
  {
    path: 'M-34-48H34Q48-48 48-34V34Q48 48 34 48H-34Q-48 48-48 34V-34Q-48-48-34-48Z',
    fill: '#7dd3fc66',
    stroke: '#e0f2fe',
    strokeWidth: 4,
  },
  { path: 'M-38-18-18-38M-38-2-30-10M24 38 38 24', stroke: '#ffffff', strokeWidth: 5, opacity: 0.8 },
];
