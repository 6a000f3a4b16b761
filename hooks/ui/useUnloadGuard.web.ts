import { useEffect } from 'react';

/** While `isEnabled`, the browser asks before it reloads, closes or leaves the page. */
export function useUnloadGuard(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isEnabled]);
}
