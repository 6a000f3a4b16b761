import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '@/lib/ui/confirmDiscard';

import { useUnloadGuard } from './useUnloadGuard';

/**
 * Asks before the screen is removed while `hasChanges` is true.
 * Returns a function that disables the guard; call it after a save, before navigating away.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  useUnloadGuard(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave = isDisabledRef.current || (await confirmDiscard());
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
