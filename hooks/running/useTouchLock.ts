import { useEffect, useState } from 'react';

import { setScreenDimmed } from '@/lib/running/screenDimming';

const AUTO_LOCK_DELAY_MS = 8000;

/** While `isEnabled`, keeps the screen locked and dimmed, except for a few seconds after an unlock. */
export function useTouchLock(isEnabled: boolean): { isLocked: boolean; unlockScreen(): void } {
  const [isUnlocked, setIsUnlocked] = useState(false);
  const isLocked = isEnabled && !isUnlocked;

  useEffect(() => {
    if (!isUnlocked) return;
    const timer = setTimeout(() => setIsUnlocked(false), AUTO_LOCK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isUnlocked]);

  useEffect(() => {
    if (!isLocked) return;
    setScreenDimmed(true).catch(console.warn);
    return () => void setScreenDimmed(false).catch(console.warn);
  }, [isLocked]);

  return { isLocked, unlockScreen: () => setIsUnlocked(true) };
}
