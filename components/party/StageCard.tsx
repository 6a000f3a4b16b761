import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TRACK_THEMES } from '@/assets/art/party';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { getStageStars, isStageUnlocked } from '@/core/activities/party/progress';
import { ROUTINES } from '@/core/activities/party/routines';
import type { StageId } from '@/core/activities/party/stages';
import { TRACKS } from '@/core/activities/party/tracks';
import type { PartyProgress } from '@/core/schemas/partyProgress';
import { useBestResult } from '@/hooks/history/useBestResult';
import { formatNumber } from '@/lib/format';

import { StarRating } from './StarRating';

interface StageCardProps {
  stageId: StageId;
  progress: readonly PartyProgress[];
}

export function StageCard({ stageId, progress }: StageCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bestScore = useBestResult({
    activity: 'party',
    mode: 'course',
    target: 0,
    variant: stageId,
    players: 1,
  }).data?.recordValue;
  const { trackId } = ROUTINES[stageId];
  const { colors, cover } = TRACK_THEMES[trackId];
  const isUnlocked = isStageUnlocked(progress, stageId);

  return (
    <Touchable
      disabled={!isUnlocked}
      onPress={() => navigation.navigate('PartyStage', { stageId })}
      style={styles.fill}
      testID="party-stage"
    >
      <Card tint={isUnlocked ? colors[0] : undefined} style={styles.card}>
        <Row align="flex-start" justify="space-between" gap="xs">
          <Text variant="overline" style={styles.number}>
            {t(`party.variants.${stageId}`)}
          </Text>
          <Artwork art={cover} size={56} />
        </Row>
        <View style={styles.fill}>
          <Text variant="label">{t(`party.tracks.${trackId}`)}</Text>
          <Text variant="caption">
            {bestScore
              ? t('party.best', { value: formatNumber(bestScore) })
              : t('party.tempo', { value: TRACKS[trackId].beatsPerMin })}
          </Text>
        </View>
        <Row>
          {isUnlocked ? (
            <StarRating stars={getStageStars(progress, stageId)} size={22} />
          ) : (
            <Pill size="small" icon="lock-closed" label={t('party.locked.label')} />
          )}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, padding: SPACING.md },
  number: { flexShrink: 1 },
});
