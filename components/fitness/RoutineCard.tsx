import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumLock } from '@/components/membership/PremiumLock';
import { getActiveMoves, hasPremiumMove } from '@/core/fitness/routineProperties';
import { useContent } from '@/hooks/data/useContent';
import { useWorkoutEstimate } from '@/hooks/fitness/useWorkoutEstimate';
import { usePremiumGate } from '@/hooks/membership/usePremiumGate';
import type { DisplayedRoutine } from '@/lib/fitness/displayedRoutine';
import { formatEstimate } from '@/lib/fitness/formatWorkout';

import { TrainingCard } from './TrainingCard';

export function RoutineCard({ routine }: { routine: DisplayedRoutine }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runGatedAction = usePremiumGate();
  const catalogMoves = useContent('moves');
  const estimate = useWorkoutEstimate(routine);
  const moves = getActiveMoves(routine, catalogMoves);
  const isPremium = hasPremiumMove(routine, catalogMoves);

  return (
    <TrainingCard
      testID={`routine-${routine.id}`}
      overline={`${t(`fitness.categories.${routine.category}`)} · ${t('fitness.routine.moveCount', { count: moves.length })}`}
      title={routine.name}
      summary={formatEstimate(estimate)}
      category={routine.category}
      coverMove={moves.at(0)}
      badge={isPremium && <PremiumLock />}
      // A former member can still open their own routine, to edit or delete it.
      onPress={() =>
        runGatedAction(
          () => navigation.navigate('Routine', { routineId: routine.id }),
          isPremium && !routine.record,
        )
      }
    />
  );
}
