import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoutineLoader } from '@/components/fitness/RoutineLoader';
import { RoutineBuilder } from '@/components/routineBuilder/RoutineBuilder';
import { ROUTINE_NAME_LENGTH_RANGE } from '@/core/schemas/routine';
import type { ScreenProps } from '@/types/navigation';

/** Edits the routine `routineId`, starts a new one from the routine `copyOf`, or starts an empty one. */
export function RoutineBuilderScreen({
  route,
}: ScreenProps<{ routineId?: string; copyOf?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const { routineId, copyOf } = route.params ?? {};
  const sourceId = routineId ?? copyOf;
  if (!sourceId)
    return (
      <RoutineBuilder initialValues={{ name: t('fitness.builder.defaultName'), moves: [], rounds: 1 }} />
    );

  return (
    <RoutineLoader key={sourceId} routineId={sourceId}>
      {({ name, moves, rounds, record }) => {
        const savedRoutine = routineId ? record : undefined;
        const copyName = t('fitness.routine.copyName', { name });
        const keepsName = savedRoutine !== undefined || copyName.length > ROUTINE_NAME_LENGTH_RANGE.maximum;
        return (
          <RoutineBuilder
            initialValues={{ name: keepsName ? name : copyName, moves: [...moves], rounds }}
            savedRoutine={savedRoutine}
          />
        );
      }}
    </RoutineLoader>
  );
}
