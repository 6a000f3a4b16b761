import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityId } from '@/core/activities/ids';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { readBestResult } from '@/lib/db/sessionQueries';
import { formatNumber } from '@/lib/format';

import { HomeTile, type HomeTileId } from './HomeTile';

interface GameTileProps {
  id: HomeTileId;
  activityId: ActivityId;
}

/** Opens one activity, and shows the best one-player result in its standard mode. */
export function GameTile({ id, activityId }: GameTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { standardMode, rankingField } = ACTIVITY_DEFINITIONS[activityId];
  const { data: best } = useLocalQuery(
    ['standardBestResult', activityId],
    async (executor) =>
      standardMode && readBestResult(executor, { ...standardMode, activity: activityId, players: 1 }),
  );

  return (
    <HomeTile
      id={id}
      summary={best ? t('home.best', { value: formatNumber(best[rankingField]) }) : undefined}
      onPress={() => navigation.navigate('Activity', { activityId })}
    />
  );
}
