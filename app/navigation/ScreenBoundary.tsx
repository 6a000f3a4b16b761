import { type ReactElement, type ReactNode, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { LoadingState } from '@/components/ui/LoadingState';

interface ScreenBoundaryProps {
  route: { name: string };
  children: ReactNode;
}

/** Confines a screen's code loading and render errors to that screen. */
export function ScreenBoundary({ route, children }: ScreenBoundaryProps): ReactElement {
  return (
    <View style={styles.screen} testID={`screen-${route.name}`}>
      <ErrorBoundary>
        <Suspense fallback={<LoadingState />}>{children}</Suspense>
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
