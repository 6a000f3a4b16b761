import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged } from 'firebase/auth';
import { expect, test, vi } from 'vitest';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('@/dev/testing/createMemoryStorage')).createMemoryStorage(),
}));
vi.mock('firebase/auth', () => ({ onAuthStateChanged: vi.fn() }));
vi.mock('@/lib/firebase', () => ({ getFirebaseAuth: vi.fn() }));

test('the stored user opens the app until Firebase answers', async () => {
  const user = { uid: 'mia', email: 'mia@example.com', phoneNumber: null };
  await AsyncStorage.setItem('hopcade.authUser', JSON.stringify({ state: { user }, version: 0 }));
  const { getAuthUser, subscribeToAuthUser } = await import('./authUser');
  await vi.waitFor(() => expect(getAuthUser()).toEqual(user));

  const listener = vi.fn();
  subscribeToAuthUser(listener);
  const reportUser = vi.mocked(onAuthStateChanged).mock.calls[0][1] as (user: unknown) => void;
  reportUser({ ...user });
  expect(listener).not.toHaveBeenCalled();

  reportUser(null);
  expect(getAuthUser()).toBeNull();
  expect(await AsyncStorage.getItem('hopcade.authUser')).not.toContain('mia');
});
