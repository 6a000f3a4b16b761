import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { ComparedTest } from '@/core/fitnessTest/compareTests';
import { TEST_ITEMS } from '@/core/schemas/fitnessTest';
import { useTestFormat } from '@/hooks/fitnessTest/useTestFormat';

import { GradeBadge } from './GradeBadge';
import { ItemResultCard } from './ItemResultCard';

export function FitnessTestReport({ test, changes }: ComparedTest): ReactElement {
  const { t } = useTranslation();
  const { formatSubject } = useTestFormat();
  const itemCountText = t('fitnessTest.itemCount', { measured: test.items.length, total: TEST_ITEMS.length });

  return (
    <>
      <Row gap="lg" style={styles.headline}>
        <GradeBadge grade={test.overallGrade} size={96} testID="overall-grade" />
        <View style={styles.headlineTexts}>
          <Text variant="number">{t('fitnessTest.overallGrade')}</Text>
          <Text color="textSecondary">{formatSubject(test.subject)}</Text>
          <Text color="textSecondary">{itemCountText}</Text>
        </View>
      </Row>
      {TEST_ITEMS.map((item) => {
        const result = test.items.find((candidate) => candidate.item === item);
        const title = t(`fitnessTest.items.${item}.title`);
        return result ? (
          <ItemResultCard
            key={item}
            title={`${title} · ${t(`fitnessTest.items.${item}.format`)}`}
            result={result}
            change={changes[item]}
          />
        ) : (
          <ListGroup key={item}>
            <ListRow title={title} value={t('fitnessTest.notMeasured')} testID={`test-item-${item}`} />
          </ListGroup>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { paddingVertical: SPACING.xs },
  headlineTexts: { flex: 1 },
});
