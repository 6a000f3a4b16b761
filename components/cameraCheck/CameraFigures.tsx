import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StatCard } from '@/components/ui/StatCard';
import { Text } from '@/components/ui/Text';
import { type CameraReading, getRaisedSides } from '@/core/pose/cameraMonitor';
import type { Pose } from '@/core/pose/types';
import { formatNumber } from '@/lib/format';

/** Below this, fast rope skipping has fewer than five poses per jump. */
const MIN_GOOD_POSE_RATE_HZ = 15;
const MISSING_VALUE = '–';

function getHandsKey(pose: Pose | undefined): string {
  if (!pose) return 'activity.framing.nobody';
  const sides = getRaisedSides(pose);
  return `camera.hands.${sides.length > 1 ? 'both' : (sides[0] ?? 'none')}`;
}

export function CameraFigures({ reading }: { reading: CameraReading | null }): ReactElement {
  const { t } = useTranslation();
  const pose = reading?.frame.poses[0];
  // Searching for a body is slower than following one.
  const isSlow = reading && pose && Math.round(reading.poseRateHz) < MIN_GOOD_POSE_RATE_HZ;

  return (
    <>
      <Card>
        <Text variant="heading" aria-live="polite" testID="raised-hand">
          {t(getHandsKey(pose))}
        </Text>
        <Text variant="caption" color={isSlow ? 'warning' : undefined}>
          {t(isSlow ? 'camera.slowHint' : 'camera.mirrorHint')}
        </Text>
      </Card>
      <Row>
        <StatCard
          label={t('camera.poseRate')}
          value={reading ? formatNumber(reading.poseRateHz) : MISSING_VALUE}
          unit={t('camera.perSecond')}
          color={isSlow ? 'warning' : undefined}
          testID="pose-rate"
        />
        <StatCard
          label={t('camera.latency')}
          value={reading ? formatNumber(reading.latencyMs) : MISSING_VALUE}
          unit={t('camera.milliseconds')}
          testID="pose-latency"
        />
      </Row>
    </>
  );
}
