import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { beforeEach, expect, test, vi } from 'vitest';

import { observeConnectivity } from './connectivity';

vi.mock('expo-network', () => ({
  addNetworkStateListener: vi.fn(() => ({ remove: vi.fn() })),
  getNetworkStateAsync: async () => ({ isConnected: false }),
}));
vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove: vi.fn() }) } }));

const emitConnection = () => addNetworkStateListener.mock.lastCall[0]({ isConnected: true });

beforeEach(() => onlineManager.setOnline(true));

test('a start without a network is offline until the first connection', async () => {
  observeConnectivity();
  await vi.waitFor(() => expect(onlineManager.isOnline()).toBe(false));
  emitConnection();
  expect(onlineManager.isOnline()).toBe(true);
});

test('the initial state does not replace a newer event', async () => {
  observeConnectivity();
  emitConnection();
  await new Promise(setImmediate);
  expect(onlineManager.isOnline()).toBe(true);
});
