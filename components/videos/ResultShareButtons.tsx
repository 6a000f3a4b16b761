import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import type { SessionRecord } from '@/core/schemas/session';
import { useAppearance } from '@/hooks/activity/useAppearance';
import { useFileDelivery } from '@/hooks/videos/useFileDelivery';
import { useVideo } from '@/hooks/videos/useVideo';
import { useVideoDelivery } from '@/hooks/videos/useVideoDelivery';
import { recordingStore } from '@/lib/recording/recordingStore';
import { createResultCardFile } from '@/lib/videos/createResultCardFile';

interface ResultShareButtonsProps {
  record: SessionRecord;
  style: StyleProp<ViewStyle>;
}

/** Save video and Share. A session without a video is shared as a picture. */
export function ResultShareButtons({ record, style }: ResultShareButtonsProps): ReactElement {
  const { t } = useTranslation();
  const appearance = useAppearance();
  const { data: video, isPending, isFetching } = useVideo(record.id);
  const isStoring = useStore(recordingStore, (statuses) => statuses[record.id]?.step === 'storing');
  const isWaiting = isStoring || isPending || (isFetching && video?.state === 'recording');
  const saving = useVideoDelivery('save');
  const sharing = useVideoDelivery('share');
  const cardSharing = useFileDelivery('share');
  const buttonProps = { variant: 'secondary', size: 'small', style } as const;

  return (
    <>
      {video && (
        <Button
          label={t('videos.save')}
          isLoading={isWaiting || saving.isPending}
          onPress={() => saving.deliverVideo(video)}
          {...buttonProps}
        />
      )}
      <Button
        label={t('common.share')}
        disabled={isWaiting}
        isLoading={sharing.isPending || cardSharing.isPending}
        onPress={() =>
          video
            ? sharing.deliverVideo(video)
            : cardSharing.mutate(() => createResultCardFile(record, appearance))
        }
        {...buttonProps}
      />
    </>
  );
}
