import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROPE_TILE_ART } from '@/assets/art/homeTiles';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRecentSessions } from '@/hooks/history/useRecentSessions';
import { useToday } from '@/hooks/time/useToday';

import { SessionRow } from './SessionRow';

const RECENT_SESSION_COUNT = 5;

export function RecentSessions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecentSessions(RECENT_SESSION_COUNT);
  // The rows name their dates relative to today.
  const today = useToday();
  const historyAction = { label: t('common.seeAll'), onPress: () => navigation.navigate('SessionHistory') };
  return (
    <>
      <SectionHeader
        title={t('history.recentTitle')}
        action={query.data?.length ? historyAction : undefined}
      />
      <QueryState query={query}>
        {(sessions) =>
          sessions.length === 0 ? (
            <Card>
              <EmptyState art={ROPE_TILE_ART} title={t('history.empty')} />
            </Card>
          ) : (
            <ListGroup key={today}>
              {sessions.map((session) => (
                <SessionRow key={session.id} session={session} />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
    </>
  );
}
