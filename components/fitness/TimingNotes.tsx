import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { isRest } from '@/core/fitness/exercises';
import { resolveMoves } from '@/core/fitness/workoutSteps';
import type { MoveSequence } from '@/core/schemas/routine';
import { useContent } from '@/hooks/data/useContent';
import { useWorkoutEstimate } from '@/hooks/fitness/useWorkoutEstimate';

/** Explains why a routine's total time differs from the sum of its entries, when it does. */
export function TimingNotes({ sequence }: { sequence: MoveSequence }): ReactElement | null {
  const { t } = useTranslation();
  const { transitionDurationSec } = useWorkoutEstimate(sequence);
  const lastEntry = resolveMoves(sequence, useContent('moves')).at(-1);
  const notes = [
    transitionDurationSec > 0 && t('fitness.routine.transitions', { seconds: transitionDurationSec }),
    lastEntry && isRest(lastEntry.move) && t('fitness.routine.closingRest'),
  ].filter(Boolean);
  return notes.length === 0 ? null : <Text variant="caption">{notes.join(' ')}</Text>;
}
