import { type ReactElement, useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { COLORS, RADII, SPACING } from '@/constants/theme';
import { resolveConfirmation, useConfirmationStore } from '@/lib/ui/confirmation';

import { Button } from './Button';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Renders the dialog of `requestConfirmation`. iOS presents a modal only from the topmost one, so the
 * root and each open sheet have a host, and the last one mounted renders.
 */
export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const hostId = useId();
  const request = useConfirmationStore((state) => state.request);
  const isTopmost = useHostStore(({ hostIds }) => hostIds[0] === hostId);
  const [answer, setAnswer] = useState<{ request: object; isConfirmed: boolean } | null>(null);

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [hostId, ...hostIds] }));
    return () => useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (!request || !isTopmost) return null;

  const isDismissing = answer?.request === request;
  // While iOS dismisses a modal it ignores requests to close or open another, so a sheet would stay forever.
  const submitAnswer = (isConfirmed: boolean): void =>
    Platform.OS === 'ios' ? setAnswer({ request, isConfirmed }) : resolveConfirmation(isConfirmed);

  return (
    <ModalFrame
      label={request.title}
      justify="center"
      isVisible={!isDismissing}
      onClose={() => submitAnswer(false)}
      onDismiss={isDismissing ? () => resolveConfirmation(answer.isConfirmed) : undefined}
    >
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Text role="heading" variant="heading" align="center">
          {request.title}
        </Text>
        {request.message ? (
          <Text color="textSecondary" align="center">
            {request.message}
          </Text>
        ) : null}
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'primary'}
          onPress={() => submitAnswer(true)}
          style={styles.confirm}
        />
        <Button
          label={request.cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={() => submitAnswer(false)}
        />
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {
    backgroundColor: COLORS.card,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    flexGrow: 0,
    marginBottom: SPACING.lg,
    maxWidth: 380,
    width: '88%',
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  confirm: { marginTop: SPACING.md },
});
