import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { Pill, type PillTone } from '@/components/ui/Pill';
import type { VideoState } from '@/lib/videos/types';

const APPEARANCES: Record<VideoState, { tone: PillTone; icon: IconName }> = {
  recording: { tone: 'warning', icon: 'sparkles' },
  saved: { tone: 'neutral', icon: 'phone-portrait-outline' },
  uploading: { tone: 'info', icon: 'cloud-upload' },
  uploaded: { tone: 'success', icon: 'cloud-done' },
  failed: { tone: 'accent', icon: 'alert-circle' },
};

export function VideoStatePill({ state }: { state: VideoState }): ReactElement {
  const { t } = useTranslation();
  return <Pill size="small" label={t(`videos.states.${state}`)} {...APPEARANCES[state]} />;
}
