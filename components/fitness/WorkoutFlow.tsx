import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityFlow } from '@/components/activity/ActivityFlow';
import type { ActivityFlowProps } from '@/components/activity/types';
import { IconButton } from '@/components/ui/IconButton';
import { SKIP_COMMAND } from '@/core/activities/workout/definition';
import { EXERCISES } from '@/core/fitness/exercises';
import { getActiveMoves, hasPremiumMove } from '@/core/fitness/routineProperties';
import type { MoveSequence } from '@/core/schemas/routine';
import { useContent } from '@/hooks/data/useContent';
import { useMembership } from '@/hooks/membership/useMembership';
import { createWorkoutParameters } from '@/lib/fitness/createWorkoutParameters';

import { LockedScreen } from './LockedScreen';
import { MissingContentScreen } from './MissingContentScreen';
import { MoveBreakdown } from './MoveBreakdown';
import { TimedWorkoutHeadline } from './TimedWorkoutHeadline';
import { WorkoutSetupContent } from './WorkoutSetupContent';

interface WorkoutFlowProps extends Pick<
  ActivityFlowProps,
  'onFinish' | 'primaryAction' | 'renderResultSection'
> {
  title: string;
  sequence: MoveSequence;
  /** Sessions with the same variant compete for a personal record. */
  variant: string;
  /** Requires membership even when every move is free. */
  isPremium?: boolean;
}

export function WorkoutFlow({
  sequence,
  variant,
  isPremium = false,
  ...props
}: WorkoutFlowProps): ReactElement {
  const { t } = useTranslation();
  const catalogMoves = useContent('moves');
  const hasAccess = useMembership().isActive || !(isPremium || hasPremiumMove(sequence, catalogMoves));
  // A membership that expires during the workout does not interrupt it.
  const [isUnlocked, setIsUnlocked] = useState(hasAccess);
  if (hasAccess && !isUnlocked) setIsUnlocked(true);

  const moves = getActiveMoves(sequence, catalogMoves);
  if (moves.length === 0) return <MissingContentScreen textKey="fitness.routine" />;
  if (!isUnlocked) return <LockedScreen title={props.title} />;
  const hasRepetitions = moves.some(({ exercise }) => EXERCISES[exercise].measure === 'repetitions');

  return (
    <ActivityFlow
      activityId="workout"
      fixedSettings={{ variant, parameters: createWorkoutParameters(sequence, catalogMoves) }}
      renderSetupContent={(controller) => (
        <WorkoutSetupContent controller={controller} firstMove={moves[0]} />
      )}
      renderSessionButton={(controller) => (
        <IconButton
          icon="play-skip-forward"
          label={t('fitness.workout.skip')}
          variant="overlay"
          onPress={() => controller.dispatchInput({ type: 'command', name: SKIP_COMMAND, value: 0 })}
        />
      )}
      renderResultHeadline={hasRepetitions ? undefined : (record) => <TimedWorkoutHeadline record={record} />}
      renderResultDetails={(record) => <MoveBreakdown record={record} />}
      {...props}
    />
  );
}
