import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { TEST_ITEMS, type FitnessTest } from '@/core/schemas/fitnessTest';
import { useTestFormat } from '@/hooks/fitnessTest/useTestFormat';

import { GradeBadge } from './GradeBadge';

export function OverallGrade({ test }: { test: FitnessTest }): ReactElement {
  const { t } = useTranslation();
  const { formatSubject } = useTestFormat();
  return (
    <Row gap="lg" style={styles.row}>
      <GradeBadge grade={test.overallGrade} size={96} testID="overall-grade" />
      <View style={styles.texts}>
        <Text variant="number">{t('fitnessTest.overallGrade')}</Text>
        <Text color="textSecondary">{formatSubject(test.subject)}</Text>
        <Text color="textSecondary">
          {t('fitnessTest.itemCount', { measured: test.items.length, total: TEST_ITEMS.length })}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  texts: { flex: 1 },
});
