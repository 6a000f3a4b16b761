import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentScrollView } from '@/components/compete/SegmentScrollView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Grid } from '@/components/ui/Grid';
import { ListGroup } from '@/components/ui/ListGroup';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { useServerQuery } from '@/hooks/data/useServerQuery';

import { TeamDirectory } from './TeamDirectory';
import { TeamRow } from './TeamRow';

export function TeamsSegment(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useServerQuery('listMyTeams', {});

  function openTeam(teamId: string): void {
    // The reply to a join can arrive after the user has left.
    if (navigation.isFocused()) navigation.navigate('Team', { teamId });
  }

  return (
    <QueryState query={query}>
      {({ teams }) => (
        <SegmentScrollView>
          {teams.length === 0 ? (
            <Card>
              <EmptyState icon="people" title={t('teams.emptyTitle')} message={t('teams.emptyMessage')} />
            </Card>
          ) : (
            <ListGroup>
              {teams.map((team) => (
                <TeamRow
                  key={team.id}
                  team={team}
                  testID="my-team-row"
                  onPress={() => openTeam(team.id)}
                  trailing={
                    team.hasCheckedIn ? (
                      <Pill size="small" tone="success" icon="checkmark" label={t('teams.checkIn.done')} />
                    ) : undefined
                  }
                />
              ))}
            </ListGroup>
          )}
          <Grid columnCount={2}>
            <Button label={t('teams.create')} onPress={() => navigation.navigate('CreateTeam')} />
            <Button
              label={t('teams.find.title')}
              variant="secondary"
              onPress={() => navigation.navigate('FindTeam')}
            />
          </Grid>
          {teams.length === 0 && <TeamDirectory searchText="" onOpenTeam={openTeam} />}
        </SegmentScrollView>
      )}
    </QueryState>
  );
}
