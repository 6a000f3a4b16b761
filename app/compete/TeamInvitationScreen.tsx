import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TeamEmblem } from '@/components/teams/TeamEmblem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { parseShortCode } from '@/core/competition/shortCode';
import { MAX_TEAM_MEMBER_COUNT, TEAM_CODE_FORMAT } from '@/core/teams/team';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import { useTeamNavigation } from '@/hooks/teams/useTeamNavigation';
import type { ScreenProps } from '@/types/navigation';

/** The destination of a team link. Opening it joins nothing. */
export function TeamInvitationScreen({ route }: ScreenProps<{ code: string }>): ReactElement {
  const { t } = useTranslation();
  const { openTeamList, popToTeam } = useTeamNavigation();
  const code = parseShortCode(route.params.code, TEAM_CODE_FORMAT);
  const query = useServerQuery('getTeamInvitation', { code: code ?? '' }, { isEnabled: code !== null });
  const { mutate, isPending, errorMessage } = useServerMutation('joinTeam', {
    feature: 'teams.invitation',
    isErrorInline: true,
    onSuccess: ({ teamId }) => popToTeam(teamId),
  });
  const errorCode = query.error?.code;

  return (
    <Screen title={t('teams.invitation.title')}>
      {code === null || errorCode === 'not-found' || errorCode === 'rate-limited' ? (
        <EmptyState
          icon="link"
          title={t('teams.invitation.invalidTitle')}
          message={t(
            errorCode === 'rate-limited'
              ? 'compete.errors.rate-limited'
              : 'teams.invitation.errors.not-found',
          )}
          action={{ label: t('teams.openList'), onPress: openTeamList }}
        />
      ) : (
        <QueryState query={query}>
          {({ id, name, memberCount, isMember }) => (
            <>
              <Card style={styles.card}>
                <TeamEmblem teamId={id} size={88} />
                <Text variant="number" align="center">
                  {name}
                </Text>
                <Text color="textSecondary">
                  {t('teams.memberCount', { value: memberCount, maximum: MAX_TEAM_MEMBER_COUNT })}
                </Text>
              </Card>
              {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
              <Button
                label={t(isMember ? 'teams.invitation.open' : 'teams.invitation.join')}
                isLoading={isPending}
                onPress={() => (isMember ? popToTeam(id) : mutate({ code }))}
              />
              <Text variant="caption" align="center">
                {t('teams.privacy')}
              </Text>
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: SPACING.xxl } });
