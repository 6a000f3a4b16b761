import { TINTS } from './theme';

export const GRADE_COLORS = { A: TINTS.green, B: TINTS.cyan, C: TINTS.yellow, D: TINTS.orange } as const;
