import type { ViewProps } from 'react-native';

import { clamp } from '@/core/math/scalar';

/** Clamps to [0, 1]. `NaN`, the result of 0 / 0, is no progress. */
export function clampProgress(progress: number): number {
  return clamp(progress || 0, 0, 1);
}

export function getProgressProps(label: string, progress: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  };
}
