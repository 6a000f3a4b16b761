import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';
import type { Action } from './types';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="plain" size="small" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs },
  title: { flex: 1 },
  action: { marginVertical: -10, paddingRight: 0 },
});
