import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath, createEllipsePath, createSparklePath } from '../paths';

export const SPARKLE_ART: VectorArt = [{ path: createSparklePath(0, 0, 50), fill: '#fef9c3' }];

export const FLAME_ART: VectorArt = [
  {
    path: 'M2-48C8-26 36-14 36 14A36 34 0 0 1-36 14C-36 0-30-10-22-18C-21-10-18-7-14-6C-16-24-10-38 2-48Z',
    fill: '#f97316',
  },
  { path: 'M2-48C8-26 36-14 36 14A36 34 0 0 1 0 48C34 30 22-6 2-48Z', fill: '#ea580c' },
  { path: 'M0-4C6 8 18 14 18 28A18 17 0 0 1-18 28C-18 16-6 10 0-4Z', fill: '#fde047' },
];

export const BOLT_ART: VectorArt = [
  { path: 'M14-46L-30 8H-4L-14 46L30-10H4Z', fill: '#fde047', stroke: '#a16207', strokeWidth: 5 },
  { path: 'M2-22L-16 1', stroke: '#fefce8', strokeWidth: 4 },
];

export const HOURGLASS_ART: VectorArt = [
  { path: 'M-26-40H26C26-14 7-8 7 0S26 14 26 40H-26C-26 14-7 8-7 0S-26-14-26-40Z', fill: '#dbeafe' },
  {
    path: 'M-17-24H17C12-13 2-9 0 0C-2-9-12-13-17-24ZM0 16C10 22 20 26 21 38H-21C-20 26-10 22 0 16Z',
    fill: '#f59e0b',
  },
  { path: 'M0 0V18', stroke: '#f59e0b', strokeWidth: 3 },
  { path: 'M-31-42H31M-31 42H31', stroke: '#d08445', strokeWidth: 10 },
];

export const CALENDAR_ART: VectorArt = [
  { path: 'M-36-30H36V38H-36Z', fill: '#f8fafc', stroke: '#f8fafc', strokeWidth: 10 },
  { path: 'M-41-12V-30Q-41-36-35-36H35Q41-36 41-30V-12Z', fill: '#ef4444' },
  { path: 'M-20-44V-28M20-44V-28', stroke: '#cbd5e1', strokeWidth: 8 },
  { path: 'M-18 15L-5 28L19 2', stroke: '#16a34a', strokeWidth: 10 },
];

export const COMPASS_ART: VectorArt = [
  { path: createCirclePath(0, 0, 42), fill: '#f8fafc', stroke: '#d08445', strokeWidth: 9 },
  { path: 'M0-34V-28M34 0H28M0 34V28M-34 0H-28', stroke: '#64748b', strokeWidth: 4 },
  { path: 'M22-22L9 9L-9-9Z', fill: '#ef4444' },
  { path: 'M-22 22L9 9L-9-9Z', fill: '#1e3a8a' },
  { path: createCirclePath(0, 0, 4), fill: '#f8fafc' },
];

export const TROPHY_ART: VectorArt = [
  { path: 'M-26-32H-42Q-44-4-18 0M26-32H42Q44-4 18 0M0 10V32', stroke: '#ca8a04', strokeWidth: 8 },
  { path: 'M-29-44H29V-18A29 32 0 0 1-29-18Z', fill: '#fde047' },
  { path: 'M12-44H29V-18A29 32 0 0 1 0 14Q16-4 12-44Z', fill: '#eab308' },
  { path: 'M-18-34V-18', stroke: '#fefce8', strokeWidth: 5 },
  { path: 'M-18 33H18L22 43H-22Z', fill: '#d08445', stroke: '#d08445', strokeWidth: 6 },
];

export const PODIUM_ART: VectorArt = [
  { path: 'M-46-2H-15V36H-46Z', fill: '#cbd5e1' },
  { path: 'M15 10H46V36H15Z', fill: '#d08445' },
  { path: 'M-16-20H16V36H-16Z', fill: '#fde047' },
  { path: 'M-5-2L2-7V20', stroke: '#a16207', strokeWidth: 6 },
];

export const SPRING_ART: VectorArt = [
  { path: 'M24-30L-24-22M24-8L-24 0M24 14L-24 22', stroke: '#64748b', strokeWidth: 9 },
  { path: 'M-24-22L24-8M-24 0L24 14M-24 22L24 36H-24', stroke: '#e2e8f0', strokeWidth: 9 },
];

export const MOON_ART: VectorArt = [
  { path: 'M4-44A44 44 0 1 0 43 12A35 35 0 0 1 4-44Z', fill: '#fef08a' },
  {
    path: createCirclePath(-25, 2, 6) + createCirclePath(-4, 28, 8) + createCirclePath(-24, 22, 3),
    fill: '#eab308',
  },
];

export const INFINITY_ART: VectorArt = [
  { path: 'M0 0C14-28 43-24 43 0S14 28 0 0S-43-24-43 0S-14 28 0 0Z', stroke: '#ef4444', strokeWidth: 12 },
  { path: 'M-42-6Q-39-18-27-19M12-14Q19-20 27-19', stroke: '#fecaca', strokeWidth: 4 },
];

export const NOTES_ART: VectorArt = [
  { path: 'M-14 30V-30L34-40V20', stroke: '#f8fafc', strokeWidth: 8 },
  { path: 'M-14-30L34-40V-22L-14-12Z', fill: '#f8fafc' },
  { path: createEllipsePath(-26, 31, 16, 13), fill: '#22d3ee' },
  { path: createEllipsePath(22, 21, 16, 13), fill: '#fde047' },
];

export const SKATE_ART: VectorArt = [
  { path: 'M-44 36H36Q46 36 46 26M-22 20V36M20 20V36', stroke: '#e2e8f0', strokeWidth: 6 },
  { path: 'M-34-38H-4Q-4-12 14-8Q38-4 38 18H-36Z', fill: '#ef4444' },
  { path: 'M-34 18H36M-33-37H-5', stroke: '#f8fafc', strokeWidth: 7 },
  { path: 'M-13-22L-3-25M-8-12L1-17M0-3L7-10', stroke: '#f8fafc', strokeWidth: 4 },
];

export const GOGGLES_ART: VectorArt = [
  { path: 'M-48-2H-38M38-2H48M-8-2Q0-9 8-2', stroke: '#fde047', strokeWidth: 6 },
  {
    path: createEllipsePath(-23, 0, 17, 14) + createEllipsePath(23, 0, 17, 14),
    fill: '#67e8f9',
    stroke: '#f8fafc',
    strokeWidth: 5,
  },
  { path: 'M-31 2L-23-6M15 2L23-6', stroke: '#ffffff', strokeWidth: 4 },
];

export const COTTAGE_ART: VectorArt = [
  { path: 'M-34-6L0-36L34-6V40H-34Z', fill: '#fef3c7' },
  { path: 'M-44-2L0-41L44-2', stroke: '#ef4444', strokeWidth: 11 },
];

export const MOUNTAINS_ART: VectorArt = [
  { path: createCirclePath(26, -26, 14), fill: '#fde047' },
  { path: 'M-4 34L22-8L48 34Z', fill: '#15803d' },
  { path: 'M-48 34L-12-32L26 34Z', fill: '#4ade80' },
  { path: 'M-12-32L2-8L-7-12L-13-4L-19-12L-25-8Z', fill: '#f8fafc' },
];

export const CLIPBOARD_ART: VectorArt = [
  { path: 'M-31-36H31V42H-31Z', fill: '#f8fafc', stroke: '#d08445', strokeWidth: 9 },
  { path: 'M-12-43H12V-33H-12Z', fill: '#94a3b8', stroke: '#94a3b8', strokeWidth: 6 },
  { path: 'M-21 4H-11L-4-14L4 18L10 4H21', stroke: '#ef4444', strokeWidth: 6 },
  { path: 'M-18 29H18', stroke: '#cbd5e1', strokeWidth: 4 },
];

export const DUMBBELL_ART: VectorArt = [
  { path: 'M-46 0H46', stroke: '#e2e8f0', strokeWidth: 9 },
  { path: 'M-37-13V13M37-13V13', stroke: '#ca8a04', strokeWidth: 11 },
  { path: 'M-24-22V22M24-22V22', stroke: '#fde047', strokeWidth: 14 },
];

export const SIT_UP_ART: VectorArt = [
  { path: 'M-44 36H46', stroke: '#2dd4bf', strokeWidth: 7 },
  { path: 'M-6 22L18-6L36 24', stroke: '#f8fafc', strokeWidth: 13 },
  { path: 'M-7 21L-25-10', stroke: '#ef4444', strokeWidth: 19 },
  { path: 'M-22-9L4-17', stroke: '#fed7aa', strokeWidth: 8 },
  { path: createCirclePath(-30, -31, 12), fill: '#fed7aa' },
];

export function createPlayerArt(color: string): VectorArt {
  return [
    { path: 'M-32 42A32 36 0 0 1 32 42Z' + createCirclePath(0, -20, 22), fill: color },
    { path: 'M-8-25V-22M8-25V-22M-8-12Q0-5 8-12', stroke: '#1e1b4b', strokeWidth: 4 },
  ];
}
