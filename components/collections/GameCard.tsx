import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { FunSportId, SportsShowId } from '@/core/activities/ids';
import { useHardestLevelBest } from '@/hooks/history/useHardestLevelBest';
import { usePreferences } from '@/hooks/settings/usePreferences';
import { formatNumber } from '@/lib/format';
import { formatMeasurement } from '@/lib/session/formatSession';

import { GameIllustration, type Illustration } from './GameIllustration';

interface GameCardProps {
  activityId: FunSportId | SportsShowId;
  tint: string;
  illustration: Illustration;
  testID: string;
}

/** Opens one game of a collection, and shows its best score with that result's level or measurement. */
export function GameCard({ activityId, tint, illustration, testID }: GameCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = usePreferences();
  const best = useHardestLevelBest(activityId).data;
  const { textKey, playerModes } = ACTIVITY_DEFINITIONS[activityId];
  const level = best?.variant && t(`${textKey}.variants.${best.variant}`);

  return (
    <Card
      tint={tint}
      style={styles.card}
      testID={testID}
      onPress={() => navigation.navigate('Activity', { activityId })}
    >
      <View style={styles.texts}>
        <Text variant="heading">{t(`${textKey}.title`)}</Text>
        <Text variant="caption">{t(`${textKey}.tagline`)}</Text>
        <Row gap="xs" style={styles.badges}>
          {best === null && <Pill size="small" label={t('funSports.notPlayed')} />}
          {best && (
            <Pill
              size="small"
              tone="gold"
              icon="trophy"
              label={t(level ? 'funSports.bestAtLevel' : 'funSports.best', {
                value: formatNumber(best.score),
                level,
              })}
            />
          )}
          {best?.measurement && !level && (
            <Pill size="small" label={formatMeasurement(best.measurement, units)} />
          )}
          {playerModes.length > 1 && <Pill size="small" tone="info" label={t('funSports.twoPlayers')} />}
        </Row>
      </View>
      <GameIllustration {...illustration} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
  badges: { flexWrap: 'wrap', marginTop: SPACING.sm },
});
