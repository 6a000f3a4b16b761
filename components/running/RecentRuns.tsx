import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionRow } from '@/components/history/SessionRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RUNNING_IDS } from '@/core/activities/ids';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { readSessions } from '@/lib/db/sessionQueries';

const RUN_COUNT = 5;

export function RecentRuns(): ReactElement | null {
  const { t } = useTranslation();
  const { data: runs } = useLocalQuery(['recentRuns'], async (executor) => {
    const pages = await Promise.all(
      RUNNING_IDS.map((activity) => readSessions(executor, { activity, limit: RUN_COUNT })),
    );
    return pages
      .flat()
      .sort((first, second) => second.startedAt.localeCompare(first.startedAt))
      .slice(0, RUN_COUNT);
  });
  if (!runs?.length) return null;
  return (
    <>
      <SectionHeader title={t('running.recentRuns')} />
      <ListGroup>
        {runs.map((run) => (
          <SessionRow key={run.id} session={run} />
        ))}
      </ListGroup>
    </>
  );
}
