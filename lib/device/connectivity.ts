import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Reports reconnection and foregrounding to TanStack Query, whose managers also trigger sync. */
export function observeConnectivity(): void {
  onlineManager.setEventListener((setOnline) => {
    let latestState: NetworkState | undefined;
    function reportState(state: NetworkState): void {
      latestState = state;
      setOnline(state.isConnected !== false);
    }

    const subscription = addNetworkStateListener(reportState);
    // Android and browsers send no event when the app starts without a network.
    getNetworkStateAsync().then((initialState) => reportState(latestState ?? initialState), console.warn);
    return () => subscription.remove();
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}
