import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface LabeledControlProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** Gives a control that has its own accessible name the visible label and error of a text field. */
export function LabeledControl({ label, error, children }: LabeledControlProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="labelSmall" color="textSecondary" aria-hidden>
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
