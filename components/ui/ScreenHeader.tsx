import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LAYOUT, SPACING } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader({ title, subtitle, trailing, onBack }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onBack()} />}
      <View style={styles.titles}>
        <Text role="heading" variant={onBack ? 'number' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.sm, marginTop: SPACING.md, minHeight: LAYOUT.touchTarget },
  titles: { flexGrow: 1, flexShrink: 1 },
});
