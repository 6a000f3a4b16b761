import { t } from 'i18next';

import { openPermissionSettings } from '@/lib/device/openPermissionSettings';
import { requestConfirmation } from '@/lib/ui/confirmation';
import { showToast } from '@/lib/ui/toast';

import { MEDIA_SHARER } from './mediaSharer';
import type { MediaFile } from './types';

export type DeliveryAction = 'save' | 'share';

/** Saves or shares `file`, and confirms that or explains a denied permission. */
export async function deliverFile(action: DeliveryAction, file: MediaFile): Promise<void> {
  const outcome = await (action === 'save' ? MEDIA_SHARER.saveToLibrary(file) : MEDIA_SHARER.shareFile(file));
  if (outcome === 'saved' || outcome === 'downloaded') showToast(t(`videos.delivery.${outcome}`));
  if (outcome !== 'denied') return;
  const isConfirmed = await requestConfirmation({
    title: t('videos.libraryDenied.title'),
    message: t('videos.libraryDenied.message'),
    confirmLabel: t('videos.libraryDenied.action'),
  });
  if (isConfirmed) await openPermissionSettings();
}
