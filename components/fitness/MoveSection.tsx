import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ui/ChipRow';
import { ListGroup } from '@/components/ui/ListGroup';
import type { FitnessCategory } from '@/core/schemas/move';
import { useContent } from '@/hooks/data/useContent';
import { toDisplayedRoutine } from '@/lib/fitness/displayedRoutine';

import { getCategoryOptions } from './categories';
import { MoveRow } from './MoveRow';
import { RoutineCard } from './RoutineCard';

/** The moves of one category, under that category's first routine. */
export function MoveSection(): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<FitnessCategory>('hiit');
  const moves = useContent('moves').filter((move) => move.category === category);
  const routine = useContent('routines').find((candidate) => candidate.category === category);

  return (
    <>
      <ChipRow<FitnessCategory>
        label={t('fitness.categoryLabel')}
        options={getCategoryOptions()}
        value={category}
        onChange={setCategory}
      />
      {routine && <RoutineCard routine={toDisplayedRoutine(routine)} />}
      <ListGroup>
        {moves.map((move) => (
          <MoveRow key={move.id} move={move} />
        ))}
      </ListGroup>
    </>
  );
}
