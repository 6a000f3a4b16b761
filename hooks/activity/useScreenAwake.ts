import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** A change of `renewalKey` acquires the lock again, which a browser drops whenever its tab is hidden. */
export function useScreenAwake(isEnabled: boolean, renewalKey?: string): void {
  const id = useId();
  useEffect(() => {
    if (!isEnabled) return;
    const tag = `${id}${renewalKey}`;
    // A refused lock (battery saver) only lets the screen dim.
    const isActivated = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return () => void isActivated.then((isActive) => (isActive ? deactivateKeepAwake(tag) : undefined));
  }, [id, isEnabled, renewalKey]);
}
