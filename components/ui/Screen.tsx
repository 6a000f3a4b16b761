import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, LAYOUT, SPACING } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/ui/useIsShortScreen';

import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  /** Without a title there is no header. */
  title?: string;
  subtitle?: string;
  headerRight?: ReactNode;
  /** Replaces the default action of the back button, which every pushed screen has. */
  onBack?(): void;
  /** Pass false when a child scrolls by itself, such as a `FlatList`. */
  isScrollable?: boolean;
  /**
   * Stays below the content and above the keyboard. On a short screen it scrolls with the content, so a
   * rotation remounts it: keep its state in the screen.
   */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  headerRight,
  onBack,
  isScrollable = true,
  footer,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  // These contexts are undefined outside a navigator, where the hooks for them throw.
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const tabBarHeight = use(BottomTabBarHeightContext);

  const isPushed = tabBarHeight === undefined && navigation?.getState()?.routes[0]?.key !== route?.key;
  const paddingBottom = (tabBarHeight ?? insets.bottom) + SPACING.lg;
  const isFooterInline = useIsShortScreen() && isScrollable;
  const hasFixedFooter = Boolean(footer) && !isFooterInline;
  const bodyStyle = [
    styles.column,
    styles.body,
    { paddingBottom: hasFixedFooter ? SPACING.md : paddingBottom },
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {title !== undefined && (
        <View style={styles.column}>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            trailing={headerRight}
            onBack={onBack ?? (isPushed ? navigation?.goBack : undefined)}
          />
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[bodyStyle, contentStyle]}
        >
          {children}
          {footer && isFooterInline ? <View style={styles.footer}>{footer}</View> : null}
        </ScrollView>
      ) : (
        <View style={[bodyStyle, styles.fixedBody, contentStyle]}>{children}</View>
      )}
      {hasFixedFooter && <View style={[styles.column, styles.footer, { paddingBottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: COLORS.background, flex: 1 },
  column: {
    alignSelf: 'center',
    maxWidth: LAYOUT.maxContentWidth,
    paddingHorizontal: LAYOUT.gutter,
    width: '100%',
  },
  body: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  fixedBody: { flex: 1 },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
