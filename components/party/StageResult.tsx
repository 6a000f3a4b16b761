import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { StageRewards } from '@/core/activities/party/progress';
import { ROUTINES } from '@/core/activities/party/routines';
import { STAR_THRESHOLDS_PERCENT } from '@/core/activities/party/stars';
import type { SessionRecord } from '@/core/schemas/session';

import { CrownCard } from './CrownCard';
import { StarRating } from './StarRating';

interface StageResultProps {
  record: SessionRecord;
  rewards?: StageRewards;
  /** Given when Result's main button leads to the next stage instead. */
  onPlayAgain?: () => void;
}

export function StageResult({ record, rewards, onPlayAgain }: StageResultProps): ReactElement {
  const { t } = useTranslation();
  const { stars, accuracyPercent: accuracy, perfectCount: perfect, goodCount: good } = record.statistics;
  const nextThreshold = STAR_THRESHOLDS_PERCENT.at(stars);
  const unlockedTrackId = rewards?.unlockedStageId && ROUTINES[rewards.unlockedStageId].trackId;
  const captions = [
    nextThreshold &&
      t(record.isCompleted ? 'party.result.nextStar' : 'party.result.unfinished', {
        accuracy: nextThreshold,
      }),
    record.playerMode === 'competitive' && t('party.result.hostStars'),
  ].filter(Boolean);

  return (
    <>
      {rewards?.hasWonCrown && <CrownCard isWon />}
      <Card style={styles.card} testID="party-result">
        <StarRating stars={stars} size={64} />
        <Text variant="labelSmall" align="center">
          {t('party.result.accuracy', { accuracy, perfect, good })}
        </Text>
        {captions.length > 0 && (
          <Text variant="caption" align="center">
            {captions.join(' ')}
          </Text>
        )}
        {unlockedTrackId && (
          <Pill
            tone="success"
            icon="lock-open"
            label={t('party.result.unlocked', { track: t(`party.tracks.${unlockedTrackId}`) })}
          />
        )}
      </Card>
      {onPlayAgain && (
        <Button
          variant="secondary"
          size="small"
          icon="refresh"
          label={t('activity.result.again')}
          onPress={onPlayAgain}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});
