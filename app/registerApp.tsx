import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { ComponentProps } from 'react';

import { COLORS } from '@/constants/theme';
import { observeConnectivity } from '@/lib/device/connectivity';
import { lockOrientation } from '@/lib/device/orientation';
import { initializeI18n } from '@/lib/i18n/initializeI18n';
import { type Services, setServices } from '@/lib/services';

import { App } from './App';

export function registerApp(services: Services, appProps: ComponentProps<typeof App> = {}): void {
  setServices(services);
  initializeI18n();
  observeConnectivity();
  void preventAutoHideAsync();
  void setBackgroundColorAsync(COLORS.background);
  void lockOrientation('portrait');
  registerRootComponent(() => <App {...appProps} />);
}
