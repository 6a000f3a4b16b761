import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { ActivityId } from '@/core/activities/ids';
import { usePlayRankedSession } from '@/hooks/compete/usePlayRankedSession';
import { formatRankedActivity } from '@/lib/competition/formatRankedActivity';

export function NoRecordCard({ activity }: { activity: ActivityId }): ReactElement {
  const { t } = useTranslation();
  const playRankedSession = usePlayRankedSession();

  return (
    <ListGroup>
      <ListRow
        title={t('leaderboard.noRecordTitle')}
        subtitle={t('leaderboard.noRecordMessage', { activity: formatRankedActivity(activity) })}
        trailing={
          <Button
            label={t('leaderboard.play')}
            size="small"
            onPress={() => void playRankedSession(activity)}
          />
        }
      />
    </ListGroup>
  );
}
