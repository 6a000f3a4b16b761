import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';

import { createServices } from '@/lib/createServices';
import { hasTranslations, initializeI18n } from '@/lib/i18n/initializeI18n';
import { membershipStore } from '@/lib/membership/membershipStore';
import { queryClient } from '@/lib/queryClient';
import { setServices } from '@/lib/services';

import { MembershipScreen } from './MembershipScreen';

jest.mock('@/hooks/auth/useAuthUser', () => ({ useAuthUser: () => ({ uid: 'account-1234' }) }));

const WAIT_OPTIONS = { timeout: 30_000 };

test("the production services offer no purchase, and show the account id until an operator's grant", async () => {
  // Queries run on real timers, so they also update outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-test',
  });
  setServices(createServices());
  initializeI18n();
  await waitFor(() => expect(hasTranslations('en')).toBe(true), WAIT_OPTIONS);
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <MembershipScreen route={{ params: undefined }} />
      </NavigationContainer>
    </QueryClientProvider>,
  );

  expect(await screen.findByText('Purchases are unavailable', {}, WAIT_OPTIONS)).toBeVisible();
  expect(screen.getByText('account-1234')).toBeVisible();
  expect(screen.queryByText(/Subscribe|Restore/)).toBeNull();

  const entitlement = { active: true, period: 'year', expiresAt: '2099-06-15T12:00:00Z', source: 'operator' };
  membershipStore.setState({ isActive: true, entitlement });
  expect(await screen.findByTestId('membership-expiry', {}, WAIT_OPTIONS)).toHaveTextContent(
    /Ends onJun 1\d, 2099/,
  );
  expect(screen.queryByText('Change or cancel')).toBeNull();
});
