import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { readMeasure } from '@/lib/db/progressQueries';

import { HomeTile } from './HomeTile';

/** Opens Maze Chase, and shows the highest level reached in any mode. */
export function MazeChaseTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: level } = useLocalQuery(['mazeChaseLevel'], (executor) =>
    readMeasure(executor, 'bestMazeLevel'),
  );

  return (
    <HomeTile
      id="mazeChase"
      summary={level ? t('mazeChase.level', { level }) : undefined}
      onPress={() => navigation.navigate('Activity', { activityId: 'maze-chase' })}
    />
  );
}
