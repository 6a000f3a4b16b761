import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useEffect } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { LoadingState } from '@/components/ui/LoadingState';
import type { AccountStatus } from '@/hooks/account/useAccountStatus';
import { useAuthUser } from '@/hooks/auth/useAuthUser';
import { dismissConfirmation } from '@/lib/ui/confirmation';

import { useDeferredLink } from './linking';
import { AUTH_ROUTES, ONBOARDING_ROUTES, STACK_ROUTES } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const ROUTES_BY_STATUS: Record<AccountStatus, Record<string, { component: unknown }>> = {
  'signed-out': AUTH_ROUTES,
  'needs-onboarding': ONBOARDING_ROUTES,
  ready: { Tabs: { component: TabNavigator }, ...STACK_ROUTES },
};

function StackNavigator({ status }: { status: AccountStatus }): ReactElement {
  useDeferredLink(status === 'ready');
  // A confirmation closes with its screen. Signing out removes screens without a `beforeRemove` event.
  useEffect(dismissConfirmation, [status]);

  return (
    <Stack.Navigator
      screenLayout={ScreenBoundary}
      screenListeners={{ beforeRemove: dismissConfirmation }}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(ROUTES_BY_STATUS[status]).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const user = useAuthUser();
  if (user === undefined) return <LoadingState />;
  return (
    <AccountGate userId={user?.uid ?? null}>{(status) => <StackNavigator status={status} />}</AccountGate>
  );
}
