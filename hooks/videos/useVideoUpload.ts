import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getDatabase } from '@/lib/db/currentDatabase';
import { getServices } from '@/lib/services';
import { showToast } from '@/lib/ui/toast';
import type { Video } from '@/lib/videos/types';
import { updateLocalVideo } from '@/lib/videos/videoStore';

/** Returns null when `video` cannot be uploaded now, and always in a build without a `MediaStore`. */
export function useVideoUpload({ id, state }: Video): { label: string; onPress(): void } | null {
  const { t } = useTranslation();
  const { data: hasMediaStore } = useQuery({
    queryKey: ['hasMediaStore'],
    queryFn: async () => (await getServices().loadMediaStore()) !== null,
    staleTime: 'static',
  });
  const { mutate } = useMutation({
    mutationFn: () => updateLocalVideo(getDatabase(), id, { state: 'uploading' }),
    onError: () => showToast(t('common.saveFailed'), 'error'),
  });
  if (!hasMediaStore || (state !== 'saved' && state !== 'failed')) return null;
  return { label: t(state === 'failed' ? 'videos.retryUpload' : 'videos.upload'), onPress: () => mutate() };
}
