import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { FitnessCategory, Move } from '@/core/schemas/move';

import { CATEGORY_TINTS } from './categories';
import { MoveThumbnail } from './MoveThumbnail';

interface TrainingCardProps {
  overline: string;
  title: string;
  summary: string;
  category: FitnessCategory;
  coverMove: Move | undefined;
  badge?: ReactNode;
  onPress(): void;
  testID: string;
}

/** The card of a routine or a plan. */
export function TrainingCard({
  overline,
  title,
  summary,
  category,
  coverMove,
  badge,
  ...props
}: TrainingCardProps): ReactElement {
  return (
    <Card tint={CATEGORY_TINTS[category]} {...props}>
      <Row>
        <View style={styles.text}>
          <Text variant="overline">{overline}</Text>
          <Text variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="caption">{summary}</Text>
          {badge}
        </View>
        <MoveThumbnail move={coverMove} size={84} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'flex-start', flex: 1, gap: SPACING.xs },
  title: { maxWidth: '100%' },
});
