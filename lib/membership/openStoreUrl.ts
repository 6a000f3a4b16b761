import { t } from 'i18next';
import { Linking } from 'react-native';

import { showToast } from '@/lib/toast';

export function openStoreUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(t('membership.linkFailed'), 'error'));
}
