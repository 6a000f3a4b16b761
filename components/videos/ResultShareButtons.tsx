import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import type { SessionRecord } from '@/core/schemas/session';
import { useAppearance } from '@/hooks/activity/useAppearance';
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
  const { data: video } = useVideo(record.id);
  const wasRecorded = useStore(recordingStore, (statuses) => record.id in statuses);
  const hasVideo = video === undefined ? wasRecorded : video !== null;
  const saving = useVideoDelivery('save', record.id);
  const sharing = useVideoDelivery('share', record.id, () => createResultCardFile(record, appearance));
  const buttonProps = { variant: 'secondary', size: 'small', style } as const;

  return (
    <>
      {hasVideo && <Button label={t('videos.save')} {...saving} {...buttonProps} />}
      <Button label={t('common.share')} {...sharing} {...buttonProps} />
    </>
  );
}
