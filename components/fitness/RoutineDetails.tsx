import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncStateLabel } from '@/components/history/SyncStateLabel';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatCard } from '@/components/ui/StatCard';
import { Text } from '@/components/ui/Text';
import { hasPremiumMove } from '@/core/fitness/routineProperties';
import { resolveMoves } from '@/core/fitness/workoutSteps';
import { formatClock } from '@/core/session/formatClock';
import { useContent } from '@/hooks/data/useContent';
import { useWorkoutEstimate } from '@/hooks/fitness/useWorkoutEstimate';
import { useMembership } from '@/hooks/membership/useMembership';
import { usePremiumGate } from '@/hooks/membership/usePremiumGate';
import type { DisplayedRoutine } from '@/lib/fitness/displayedRoutine';
import { formatMoveDuration } from '@/lib/fitness/formatWorkout';
import { formatNumber } from '@/lib/format';

import { LockedScreen } from './LockedScreen';
import { MoveRow } from './MoveRow';
import { RoutineActions } from './RoutineActions';
import { TimingNotes } from './TimingNotes';

export function RoutineDetails({ routine }: { routine: DisplayedRoutine }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runGatedAction = usePremiumGate();
  const catalogMoves = useContent('moves');
  const { durationSec, calories } = useWorkoutEstimate(routine);
  const isLocked = !useMembership().isActive && hasPremiumMove(routine, catalogMoves);
  const { record } = routine;
  if (isLocked && !record) return <LockedScreen title={routine.name} />;

  return (
    <Screen
      title={routine.name}
      subtitle={t(`fitness.categories.${routine.category}`)}
      footer={
        <Button
          icon={isLocked ? 'lock-closed' : 'play'}
          label={t('common.start')}
          disabled={durationSec === 0}
          onPress={() =>
            runGatedAction(() => navigation.navigate('Workout', { routineId: routine.id }), isLocked)
          }
        />
      }
    >
      {routine.description ? <Text color="textSecondary">{routine.description}</Text> : null}
      {isLocked && <Notice tone="warning" message={t('fitness.routine.locked')} />}
      {record?.rejectionCode === 'membership-required' && <Notice message={t('fitness.routine.rejected')} />}
      <Row>
        <StatCard label={t('fitness.routine.time')} value={formatClock(durationSec)} testID="routine-time" />
        <StatCard label={t('fitness.routine.calories')} value={formatNumber(calories)} />
        <StatCard label={t('fitness.routine.rounds')} value={formatNumber(routine.rounds)} />
      </Row>
      <RoutineActions routine={routine} />
      <SectionHeader title={t(routine.rounds > 1 ? 'fitness.routine.eachRound' : 'fitness.routine.moves')} />
      <ListGroup>
        {resolveMoves(routine, catalogMoves).map(({ move, seconds }, index) => (
          <MoveRow key={index} move={move} value={formatMoveDuration(seconds)} />
        ))}
      </ListGroup>
      <TimingNotes sequence={routine} />
      {record && <SyncStateLabel syncState={record.syncState} />}
    </Screen>
  );
}
