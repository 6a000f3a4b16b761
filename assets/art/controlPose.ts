import { COLORS } from '@/constants/theme';
import type { VectorArt } from '@/types/vectorArt';

export const CONTROL_POSE_ART: VectorArt = [
  { path: 'M-2 -24h0.1', stroke: COLORS.text, strokeWidth: 17 },
  { path: 'M-4 -4V12', stroke: COLORS.text, strokeWidth: 20 },
  { path: 'M-19 -46L-17 -8H38M-9 14L-11 45M1 14L3 45', stroke: COLORS.text, strokeWidth: 9 },
];
