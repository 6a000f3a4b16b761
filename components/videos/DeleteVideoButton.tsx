import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { requestConfirmation } from '@/lib/confirmation';
import { getDatabase } from '@/lib/db/currentDatabase';
import { showToast } from '@/lib/toast';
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

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('videos.delete.title'),
      message: t(video.state === 'uploaded' ? 'videos.delete.uploadedMessage' : 'videos.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('videos.delete.action')}
      onPress={() => void confirmDeletion()}
    />
  );
}
