import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerRow } from '@/components/compete/PlayerRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { PkMatch } from '@/core/competition/pk';
import { formatRankedActivity } from '@/lib/competition/formatRankedActivity';
import { getDeletedPlayer } from '@/lib/competition/getDeletedPlayer';
import { formatNumber, formatRelativeDate } from '@/lib/format';

const OUTCOME_TONES = { win: 'success', draw: 'neutral', loss: 'warning' } as const;

export function MatchRow({ match }: { match: PkMatch }): ReactElement {
  const { t } = useTranslation();
  const { rival, activity, outcome, ownValue, rivalValue, playedAtMs } = match;

  return (
    <PlayerRow
      player={rival ?? getDeletedPlayer()}
      subtitle={`${formatRankedActivity(activity)} · ${formatRelativeDate(playedAtMs)}`}
      testID="match-row"
      trailing={
        <View style={styles.result}>
          <Pill size="small" tone={OUTCOME_TONES[outcome]} label={t(`pk.outcomes.${outcome}`)} />
          <Text variant="label">{`${formatNumber(ownValue)} : ${formatNumber(rivalValue)}`}</Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'flex-end', gap: 2, paddingTop: 2 } });
