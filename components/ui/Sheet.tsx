import { NavigationRouteContext, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type Ref, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, LAYOUT, RADII, SPACING } from '@/constants/theme';
import { useUnsavedChangesGuard } from '@/hooks/ui/useUnsavedChangesGuard';
import { confirmDiscard } from '@/lib/ui/confirmDiscard';

import { ConfirmationHost } from './ConfirmationHost';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { Row } from './Row';
import { Text } from './Text';

interface SheetProps {
  /** The children are unmounted while this is false. */
  isVisible: boolean;
  title: string;
  /** While true, closing the sheet needs a confirmation. */
  hasUnsavedChanges?: boolean;
  onClose(): void;
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A link or the browser's back button navigates beneath a modal. A sheet with unsaved changes stays open. */
function NavigationGuard({
  hasUnsavedChanges = false,
  onClose,
}: Pick<SheetProps, 'hasUnsavedChanges' | 'onClose'>): null {
  const navigation = useNavigation();
  useUnsavedChangesGuard(hasUnsavedChanges);
  useEffect(() => {
    if (!hasUnsavedChanges) return navigation.addListener('blur', () => onClose());
  }, [navigation, hasUnsavedChanges, onClose]);
  return null;
}

export function Sheet({
  isVisible,
  title,
  hasUnsavedChanges,
  onClose,
  footer,
  scrollViewRef,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isInScreen = use(NavigationRouteContext) !== undefined;
  if (!isVisible) return null;

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <ModalFrame label={title} justify="flex-end" onClose={() => void requestClose()}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <Row style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={() => void requestClose()} />
        </Row>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </View>
      <ConfirmationHost />
      {isInScreen && <NavigationGuard hasUnsavedChanges={hasUnsavedChanges} onClose={onClose} />}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: COLORS.card,
    borderBottomWidth: 0,
    borderColor: COLORS.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    flexShrink: 1,
    maxWidth: LAYOUT.maxContentWidth,
    width: '100%',
  },
  header: { padding: LAYOUT.gutter, paddingBottom: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingBottom: SPACING.lg, paddingHorizontal: LAYOUT.gutter },
});
