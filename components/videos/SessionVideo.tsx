import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useVideo } from '@/hooks/videos/useVideo';
import { recordingStore } from '@/lib/recording/recordingStore';

import { VideoRow } from './VideoRow';

/** A session's video, and the reason if its recording stopped early. */
export function SessionVideo({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: video } = useVideo(sessionId);
  const { step, earlyStopReason: stopReason } =
    useStore(recordingStore, (statuses) => statuses[sessionId]) ?? {};
  return (
    <>
      {stopReason && (
        <Notice
          tone={stopReason === 'duration' ? 'info' : 'warning'}
          message={t(`videos.stopReasons.${stopReason}`)}
        />
      )}
      {video && step !== 'storing' && <VideoRow video={video} />}
    </>
  );
}
