import { useEffect } from 'react';

import type { Orientation } from '@/core/activities/types';
import { lockOrientation } from '@/lib/device/orientation';

/** Holds `orientation` while the component is mounted, and returns to portrait afterwards. */
export function useOrientationLock(orientation: Orientation | 'any'): void {
  useEffect(() => {
    void lockOrientation(orientation);
    return () => void lockOrientation('portrait');
  }, [orientation]);
}
