import { t } from 'i18next';

import { requestConfirmation } from '@/lib/ui/confirmation';

/** A page cannot open the browser's settings, so this explains where they are. */
export async function openPermissionSettings(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('activity.browserSettings.title'),
    message: t('activity.browserSettings.message'),
    confirmLabel: t('activity.browserSettings.reload'),
  });
  if (isConfirmed) window.location.reload();
}
