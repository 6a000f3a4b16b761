import type { VectorArt } from '@/types/vectorArt';

import { createSparklePath } from './paths';

export const MEMBERSHIP_ART: VectorArt = [
  { path: 'M-24 -28H24L42 -6L0 42L-42 -6Z', fill: '#eab308', stroke: '#a16207', strokeWidth: 3 },
  { path: 'M-24 -28L-15 -6H-42ZM0 -28L15 -6H-15Z', fill: '#fef08a' },
  { path: 'M-24 -28H0L-15 -6ZM24 -28L42 -6H15ZM-15 -6H15L0 42Z', fill: '#facc15' },
  { path: 'M15 -6H42L0 42Z', fill: '#ca8a04' },
  { path: createSparklePath(37, -35, 11) + createSparklePath(-36, 26, 8), fill: '#fef9c3' },
];
