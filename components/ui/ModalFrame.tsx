import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '@/constants/theme';
import { ignoreRepeatedTaps } from '@/lib/ui/ignoreRepeatedTaps';

interface ModalFrameProps {
  label: string;
  justify: 'center' | 'flex-end';
  isVisible?: boolean;
  onClose(): void;
  /** Called on iOS once the window has left the screen after `isVisible` became false. */
  onDismiss?(): void;
  children: ReactNode;
}

/** A modal window over a scrim. The scrim, Escape and Android's back button call `onClose`. */
export function ModalFrame({
  label,
  justify,
  isVisible = true,
  onClose,
  onDismiss,
  children,
}: ModalFrameProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onDismiss={onDismiss}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { justifyContent: justify, paddingTop: insets.top + SPACING.lg }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={ignoreRepeatedTaps(() => onClose())}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', backgroundColor: COLORS.scrim, flex: 1 },
});
