import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '@/constants/theme';

interface ModalFrameProps {
  label: string;
  justify: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
}

/** A modal window over a scrim. The scrim, Escape and Android's back button call `onClose`. */
export function ModalFrame({ label, justify, onClose, children }: ModalFrameProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { justifyContent: justify, paddingTop: insets.top + SPACING.lg }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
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
