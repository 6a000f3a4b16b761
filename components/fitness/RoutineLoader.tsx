import type { ReactElement } from 'react';

import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useContent } from '@/hooks/data/useContent';
import { useRecord } from '@/hooks/data/useRecords';
import { type DisplayedRoutine, toDisplayedRoutine } from '@/lib/fitness/displayedRoutine';

import { MissingContentScreen } from './MissingContentScreen';

interface RoutineLoaderProps {
  /** The id of a published routine or of one of the user's. */
  routineId: string;
  children(routine: DisplayedRoutine): ReactElement;
}

export function RoutineLoader({ routineId, children }: RoutineLoaderProps): ReactElement {
  const query = useRecord('routine', routineId);
  const routine = useContent('routines').find(({ id }) => id === routineId) ?? query.data;
  if (routine) return children(toDisplayedRoutine(routine));
  if (routine === null) return <MissingContentScreen textKey="fitness.routine" />;
  return (
    <Screen title="">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
