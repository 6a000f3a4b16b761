import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';

import { showToast } from '@/lib/ui/toast';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast(t('common.copied'));
  else showToast(t('compete.copyFailed'), 'error');
}
