import type { ReactElement } from 'react';

import { RoutineDetails } from '@/components/fitness/RoutineDetails';
import { RoutineLoader } from '@/components/fitness/RoutineLoader';
import type { ScreenProps } from '@/types/navigation';

export function RoutineScreen({ route }: ScreenProps<{ routineId: string }>): ReactElement {
  return (
    <RoutineLoader routineId={route.params.routineId}>
      {(routine) => <RoutineDetails routine={routine} />}
    </RoutineLoader>
  );
}
