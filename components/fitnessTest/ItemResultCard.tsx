import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ItemResult } from '@/core/schemas/fitnessTest';
import { useTestFormat } from '@/hooks/fitnessTest/useTestFormat';

import { ChangeLabel } from './ChangeLabel';
import { GradeBadge } from './GradeBadge';
import { GradeScale } from './GradeScale';

interface ItemResultCardProps {
  title: string;
  result: ItemResult;
  change?: number;
}

export function ItemResultCard({ title, result, change }: ItemResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatValue, formatNextGrade } = useTestFormat();
  const { item, value, unit, grade, norm } = result;
  const sources = norm.sources.map((source) => t(`fitnessTest.sources.${source}`)).join(' · ');

  return (
    <Card testID={`test-item-${item}`}>
      <Row>
        <View style={styles.heading}>
          <Text variant="overline">{title}</Text>
          <Row gap="sm" align="baseline" style={styles.wrapping}>
            <Text variant="number">{formatValue(item, value)}</Text>
            <ChangeLabel item={item} change={change} />
          </Row>
        </View>
        <GradeBadge grade={grade} size={44} />
      </Row>
      <GradeScale result={result} />
      <Row gap="xs" style={styles.wrapping}>
        <Pill size="small" tone={grade === 'A' ? 'success' : 'info'} label={formatNextGrade(result)} />
        {norm.isEstimate && <Pill size="small" label={t('fitnessTest.estimatedGrade')} />}
        {unit === 'cm' && <Pill size="small" label={t('fitnessTest.cameraEstimate')} />}
      </Row>
      <Text variant="caption">
        {t(norm.isEstimate ? 'fitnessTest.estimateSource' : 'fitnessTest.source', { sources })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
