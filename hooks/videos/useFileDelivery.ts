import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { openPermissionSettings } from '@/lib/device/openPermissionSettings';
import { requestConfirmation } from '@/lib/ui/confirmation';
import { showToast } from '@/lib/ui/toast';
import { MEDIA_SHARER } from '@/lib/videos/mediaSharer';
import type { MediaFile } from '@/lib/videos/types';

export type DeliveryAction = 'save' | 'share';

async function deliverFile(action: DeliveryAction, file: MediaFile): Promise<void> {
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

/** Saves or shares the file that the mutation's argument provides, and reports the outcome. */
export function useFileDelivery(
  action: DeliveryAction,
): UseMutationResult<void, Error, () => Promise<MediaFile>> {
  return useMutation({
    mutationFn: async (provideFile) => deliverFile(action, await provideFile()),
    onError(error) {
      console.warn(`Delivery action ${action} failed`, error);
      showToast(
        t(onlineManager.isOnline() ? `videos.delivery.${action}Failed` : 'common.needsConnection'),
        'error',
      );
    },
  });
}
