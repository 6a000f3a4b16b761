import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useContent } from '@/hooks/data/useContent';
import { useRecords } from '@/hooks/data/useRecords';
import { type DisplayedRoutine, toDisplayedRoutine } from '@/lib/fitness/displayedRoutine';

import { getCategoryOptions } from './categories';
import { RoutineCard } from './RoutineCard';

const PAGE_SIZE = 8;

function renderCard(routine: DisplayedRoutine): ReactElement {
  return <RoutineCard key={routine.id} routine={routine} />;
}

export function RoutineSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const ownRoutines = useRecords('routine', { isNewestFirst: true });
  const publishedRoutines = useContent('routines').map(toDisplayedRoutine);

  return (
    <>
      <SectionHeader title={t('fitness.routine.mine')} />
      <QueryState query={ownRoutines}>
        {(routines) => routines.slice(0, visibleCount).map(toDisplayedRoutine).map(renderCard)}
      </QueryState>
      {ownRoutines.data && ownRoutines.data.length > visibleCount && (
        <Button
          label={t('health.showMore')}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <ListGroup>
        <ListRow
          icon="add"
          title={t('fitness.routine.create')}
          subtitle={t('fitness.routine.createHint')}
          onPress={() => navigation.navigate('RoutineBuilder')}
        />
      </ListGroup>
      {getCategoryOptions().map(({ value, label }) => {
        const routines = publishedRoutines.filter(({ category }) => category === value);
        return (
          <Fragment key={value}>
            {routines.length > 0 && <SectionHeader title={label} />}
            {routines.map(renderCard)}
          </Fragment>
        );
      })}
    </>
  );
}
