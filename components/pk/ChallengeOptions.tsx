import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerRow } from '@/components/compete/PlayerRow';
import { ShortCodeCard } from '@/components/compete/ShortCodeCard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { EndpointOutput } from '@/core/api/endpoints';
import { CHALLENGE_CODE_FORMAT, CHALLENGE_DURATION_DAYS } from '@/core/competition/pk';
import { formatShortCode } from '@/core/competition/shortCode';
import type { SessionRecord } from '@/core/schemas/session';
import { getRankingValue } from '@/core/session/ranking';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { formatRankedActivity } from '@/lib/competition/formatRankedActivity';
import { formatRankingValue } from '@/lib/competition/formatRankingValue';

export function ChallengeOptions({
  record,
  code,
  friends,
}: EndpointOutput<'openChallenge'> & { record: SessionRecord }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables, errorMessage } = useServerMutation('sendChallenge', {
    feature: 'pk',
    isErrorInline: true,
  });
  const invitation = t('pk.invitation', {
    value: formatRankingValue(record.activity, getRankingValue(record)),
    activity: formatRankedActivity(record.activity),
    code: formatShortCode(code),
  });

  return (
    <>
      <ShortCodeCard
        label={t('pk.challengeCode')}
        code={code}
        format={CHALLENGE_CODE_FORMAT}
        invitation={invitation}
      />
      <Text variant="caption">{t('pk.linkHint', { days: CHALLENGE_DURATION_DAYS })}</Text>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {friends.length === 0 && <Notice message={t('pk.noFriends')} />}
      {friends.map(({ player, isInvited }) => (
        <PlayerRow
          key={player.userId}
          player={player}
          subtitle={t('common.level', { level: player.level })}
          trailing={
            isInvited ? (
              <Pill tone="success" icon="checkmark" label={t('pk.sent')} />
            ) : (
              <Button
                label={t('pk.send')}
                aria-label={t('pk.sendTo', { nickname: player.nickname })}
                size="small"
                isLoading={isPending && variables.friendId === player.userId}
                onPress={() => mutate({ code, friendId: player.userId })}
              />
            )
          }
        />
      ))}
    </>
  );
}
