import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/core/fitness/exercises';
import type { Move } from '@/core/schemas/move';
import { localizeText } from '@/lib/content/localizeText';
import type { SessionController } from '@/lib/session/sessionController';

import { MoveThumbnail } from './MoveThumbnail';

interface WorkoutSetupContentProps {
  controller: SessionController;
  firstMove: Move;
}

export function WorkoutSetupContent({ controller, firstMove }: WorkoutSetupContentProps): ReactElement {
  const { t } = useTranslation();
  const needsAdvice = useStore(controller.snapshotStore, (snapshot) => snapshot.needsPlacementAdvice);
  return (
    <>
      <Text variant="overline">{t('fitness.workout.firstMove')}</Text>
      <ListRow
        leading={<MoveThumbnail move={firstMove} size={84} />}
        title={localizeText(firstMove.name)}
        subtitle={t(`fitness.positions.${EXERCISES[firstMove.exercise].position}`)}
      />
      <Text>{localizeText(firstMove.instructions)}</Text>
      <Text variant="caption" color={needsAdvice ? 'warning' : 'textSecondary'} aria-live="polite">
        {t(needsAdvice ? 'activity.setup.placementAdvice' : 'fitness.workout.howTo')}
      </Text>
    </>
  );
}
