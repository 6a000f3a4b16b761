import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerRow } from '@/components/compete/PlayerRow';
import { PlayerSection } from '@/components/compete/PlayerSection';
import { ShortCodeForm } from '@/components/compete/ShortCodeForm';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { EndpointOutput } from '@/core/api/endpoints';
import { CHALLENGE_CODE_FORMAT } from '@/core/competition/pk';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { formatRankedActivity } from '@/lib/competition/formatRankedActivity';
import { formatRankingValue } from '@/lib/competition/formatRankingValue';

export function ChallengeList({
  challenges,
}: Pick<EndpointOutput<'getPkOverview'>, 'challenges'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const dismissal = useServerMutation('dismissChallenge', { feature: 'pk' });

  function openPk(targetId: string): void {
    setIsEnteringCode(false);
    navigation.navigate('Pk', { targetId });
  }

  return (
    <PlayerSection
      title={t('pk.challenges')}
      action={{ label: t('pk.enterCode'), onPress: () => setIsEnteringCode(true) }}
    >
      {challenges.map(({ player, activity, value, targetId }) => (
        <PlayerRow
          key={targetId}
          player={player}
          subtitle={`${formatRankedActivity(activity)}\n${formatRankingValue(activity, value)}`}
          testID="challenge-row"
          trailing={
            <Row gap="xs">
              <Button label={t('pk.accept')} size="small" onPress={() => openPk(targetId)} />
              <IconButton
                icon="close"
                label={t('pk.dismiss', { nickname: player.nickname })}
                disabled={dismissal.isPending}
                onPress={() => dismissal.mutate({ code: targetId })}
              />
            </Row>
          }
        />
      ))}
      {challenges.length === 0 && <Text variant="caption">{t('pk.noChallenges')}</Text>}
      <Sheet isVisible={isEnteringCode} title={t('pk.enterCode')} onClose={() => setIsEnteringCode(false)}>
        <ShortCodeForm
          label={t('pk.challengeCode')}
          submitLabel={t('pk.accept')}
          format={CHALLENGE_CODE_FORMAT}
          onSubmit={openPk}
        />
      </Sheet>
    </PlayerSection>
  );
}
