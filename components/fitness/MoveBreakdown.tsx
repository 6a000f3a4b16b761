import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { EXERCISES, isRest } from '@/core/fitness/exercises';
import { getMoveResults, type MoveResult } from '@/core/fitness/workoutResult';
import { TRANSITION_STEP } from '@/core/fitness/workoutSteps';
import type { SessionRecord } from '@/core/schemas/session';
import { useContent } from '@/hooks/data/useContent';
import { localizeText } from '@/lib/content/localizeText';
import { formatCalories, formatMoveDuration } from '@/lib/fitness/formatWorkout';

import { MoveThumbnail } from './MoveThumbnail';

function MoveResultRow({
  result: { move, moveId, durationSec, count, calories },
}: {
  result: MoveResult;
}): ReactElement {
  const { t } = useTranslation();
  const fallbackName = t(
    moveId === TRANSITION_STEP.moveId ? 'fitness.result.transition' : 'fitness.result.otherMove',
  );
  const measure = move && !isRest(move) ? EXERCISES[move.exercise].measure : undefined;
  return (
    <ListRow
      testID={`move-result-${moveId}`}
      leading={<MoveThumbnail move={move} size={44} />}
      title={move ? localizeText(move.name) : fallbackName}
      subtitle={`${formatMoveDuration(durationSec)} · ${formatCalories(calories)}`}
      trailing={
        measure && (
          <Text variant={measure === 'timed' ? 'caption' : 'label'}>
            {t(`fitness.result.${measure}`, { count })}
          </Text>
        )
      }
    />
  );
}

/** The time, count and calories of each move of a workout session. */
export function MoveBreakdown({ record }: { record: SessionRecord }): ReactElement | null {
  const { t } = useTranslation();
  const results = getMoveResults(record, useContent('moves'));
  const { finishedMoveCount, moveCount } = record.statistics;
  if (results.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('fitness.result.summary', { finished: finishedMoveCount, count: moveCount })} />
      <ListGroup>
        {results.map((result) => (
          <MoveResultRow key={result.moveId} result={result} />
        ))}
      </ListGroup>
    </>
  );
}
