import { t } from 'i18next';
import { Linking } from 'react-native';

import { showToast } from '@/lib/ui/toast';

export function openStoreUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(t('membership.linkFailed'), 'error'));
}
