import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CONTROL_POSE_ART } from '@/assets/art/controlPose';
import { Artwork } from '@/components/ui/Artwork';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { COLORS } from '@/constants/theme';

export function ControlPoseRing({ size, progress = 0 }: { size: number; progress?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <ProgressRing
      label={t('activity.result.poseHint')}
      progress={progress}
      size={size}
      strokeWidth={size * 0.12}
      color={COLORS.success}
    >
      <Artwork art={CONTROL_POSE_ART} size={size * 0.58} />
    </ProgressRing>
  );
}
