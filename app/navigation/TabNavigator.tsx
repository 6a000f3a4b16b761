import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { selectionAsync } from 'expo-haptics';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { COLORS, FONTS, LAYOUT, SPACING } from '@/constants/theme';

import { TAB_ROUTES } from './routes';
import { ScreenBoundary } from './ScreenBoundary';

const TAB_BAR_HEIGHT = 62;
const Tabs = createBottomTabNavigator();

function TabBarBackground(): ReactElement {
  return (
    <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill}>
      <View style={styles.tint} />
    </BlurView>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  const paddingHorizontal = Math.max(0, useWindowDimensions().width - LAYOUT.maxContentWidth) / 2;

  return (
    <Tabs.Navigator
      screenLayout={ScreenBoundary}
      screenListeners={{ tabPress: () => void selectionAsync() }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: COLORS.text,
        tabBarInactiveTintColor: COLORS.textSecondary,
        tabBarBackground: TabBarBackground,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height, paddingHorizontal }],
      }}
    >
      {Object.entries(TAB_ROUTES).map(([name, { component, icon }]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={{
            title: t(`common.tabs.${name.toLowerCase()}`),
            tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopColor: COLORS.border, paddingTop: SPACING.xs, position: 'absolute' },
  label: { fontFamily: FONTS[800], fontSize: 11, fontWeight: 'normal', lineHeight: 15 },
  tint: { backgroundColor: COLORS.tabBar, flex: 1 },
});
