import { type ReactElement, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { COLORS, RADII, SPACING } from '@/constants/theme';
import { resolveConfirmation, useConfirmationStore } from '@/lib/confirmation';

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

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [hostId, ...hostIds] }));
    return () => useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (!request || !isTopmost) return null;

  return (
    <ModalFrame label={request.title} justify="center" onClose={() => resolveConfirmation(false)}>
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
          onPress={() => resolveConfirmation(true)}
          style={styles.confirm}
        />
        <Button
          label={request.cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={() => resolveConfirmation(false)}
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
