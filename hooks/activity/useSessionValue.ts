import { useCallback, useSyncExternalStore } from 'react';

import type { Session } from '@/core/session/types';
import type { SessionController } from '@/lib/session/sessionController';

/** Follows a value of an activity's own state. `selectValue` runs on every tick, and a change renders. */
export function useSessionValue<State, Value extends string | number | boolean>(
  { runner }: SessionController<State>,
  selectValue: (session: Session<State>) => Value,
): Value {
  const subscribe = useCallback(
    (onChange: () => void) => runner.addObserver({ onTick: onChange, onInput: onChange }),
    [runner],
  );
  return useSyncExternalStore(subscribe, () => selectValue(runner.session));
}
