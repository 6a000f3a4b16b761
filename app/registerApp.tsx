import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { COLORS } from '@/constants/theme';
import { observeConnectivity } from '@/lib/connectivity';
import { initializeI18n } from '@/lib/i18n/initializeI18n';
import { lockOrientation } from '@/lib/orientation';
import { setServices } from '@/lib/services';

import { App } from './App';

export function registerApp(services, appProps = {}) {
  setServices(services);
  initializeI18n();
  observeConnectivity();
  void preventAutoHideAsync();
  void setBackgroundColorAsync(COLORS.background);
  void lockOrientation('portrait');
  registerRootComponent(() => <App {...appProps} />);
}
