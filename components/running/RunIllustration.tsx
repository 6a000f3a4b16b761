import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { TREE_ART } from '@/assets/art/funSports/track';
import { CLOUD_ART, MOUNTAIN_ART, PROPPED_PHONE_ART } from '@/assets/art/running';
import { renderSvgElements } from '@/components/avatar/renderSvgElements';
import type { RunningId } from '@/core/activities/ids';
import { sampleAnimation } from '@/core/animation/animation';
import { HIGH_KNEES_ANIMATION } from '@/core/animation/movements/highKnees';
import type { Posture } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import { getStridePosture } from '@/core/running/stridePosture';
import { useAppearance } from '@/hooks/activity/useAppearance';
import { drawAvatar } from '@/overlays/avatar/drawAvatar';
import { drawShapes } from '@/overlays/painter/drawArt';
import type { Transform } from '@/overlays/painter/types';
import type { VectorArt } from '@/types/vectorArt';

const PLACEMENT = { x: -14, floorY: 0, bodyHeight: 100 };

const ILLUSTRATIONS: Record<RunningId, { posture: Posture; scenery: readonly [VectorArt, Transform][] }> = {
  'run-in-place': {
    posture: { ...sampleAnimation(HIGH_KNEES_ANIMATION, HIGH_KNEES_ANIMATION.durationMs / 4), yawDeg: 70 },
    scenery: [[PROPPED_PHONE_ART, { x: 0, y: -60, scale: 1.2 }]],
  },
  'outdoor-run': {
    posture: getStridePosture(0.95, 1),
    scenery: [
      [CLOUD_ART, { x: 36, y: -112, scale: 0.46 }],
      [MOUNTAIN_ART, { y: -62, scale: 1.24 }],
      [TREE_ART, { x: 40, y: -32, scale: 0.64 }],
    ],
  },
};

export function RunIllustration({ activityId, size }: { activityId: RunningId; size: number }): ReactElement {
  const appearance = useAppearance();
  const { posture, scenery } = ILLUSTRATIONS[activityId];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-65 -125 130 130">
        {renderSvgElements((painter) => {
          for (const [art, transform] of scenery) drawShapes(painter, art, transform);
          drawAvatar(painter, projectPosture(posture, PLACEMENT), PLACEMENT.bodyHeight, {
            ...appearance,
            view: 'right',
          });
        })}
      </Svg>
    </View>
  );
}
