import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { getDatabase } from '@/lib/db/currentDatabase';
import { confirmDeletion } from '@/lib/ui/confirmDeletion';
import { showToast } from '@/lib/ui/toast';
import { deleteVideo } from '@/lib/videos/deleteVideo';
import type { Video } from '@/lib/videos/types';

export function DeleteVideoButton({ video, onDeleted }: { video: Video; onDeleted?(): void }): ReactElement {
  const { t } = useTranslation();
  const deletion = useMutation({
    mutationFn: () => deleteVideo(getDatabase(), video.id),
    onSuccess() {
      showToast(t('videos.delete.done'));
      onDeleted?.();
    },
    onError: () => showToast(t('videos.delete.failed'), 'error'),
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('videos.delete.title'),
      t(video.state === 'uploaded' ? 'videos.delete.uploadedMessage' : 'videos.delete.message'),
    );
    if (isConfirmed) deletion.mutate();
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('videos.delete.action')}
      onPress={() => void requestDeletion()}
    />
  );
}
