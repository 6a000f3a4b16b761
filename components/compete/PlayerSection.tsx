import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Action } from '@/components/ui/types';
import { SPACING } from '@/constants/theme';

interface PlayerSectionProps {
  title: string;
  action?: Action;
  children: ReactNode;
}

export function PlayerSection({ children, ...headerProps }: PlayerSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
