import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PainterView } from '@/components/drawing/PainterView';
import { COLORS, RADII } from '@/constants/theme';
import { getRaisedSides } from '@/core/pose/cameraMonitor';
import { JOINTS } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';
import { convertPoseToStage } from '@/core/session/stage';
import { drawSkeleton } from '@/overlays/guides/drawSkeleton';
import type { Painter } from '@/overlays/painter/types';

const RAISED_HAND_RADIUS = 18;

interface SkeletonPreviewProps {
  aspectRatio: number;
  /** Called at display rate. */
  getPose(): Pose | undefined;
  /** The camera's preview. */
  children: ReactNode;
}

/** Fits the whole camera image into the available space, and draws the tracked body over it. */
export function SkeletonPreview({ aspectRatio, getPose, children }: SkeletonPreviewProps): ReactElement {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const height = Math.min(area.height, area.width / aspectRatio);
  const size = { width: height * aspectRatio, height };

  function drawPose(painter: Painter): void {
    const cameraPose = getPose();
    if (!cameraPose) return;
    const pose = convertPoseToStage(cameraPose, size, aspectRatio);
    drawSkeleton(painter, pose, COLORS.accent);
    for (const side of getRaisedSides(pose)) {
      painter.drawCircle(pose[JOINTS[side].wrist], RAISED_HAND_RADIUS, {
        stroke: COLORS.highlight,
        strokeWidth: 4,
      });
    }
  }

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <View style={[styles.image, size]} testID="skeleton-preview">
        {children}
        <View style={StyleSheet.absoluteFill}>
          {height > 0 && <PainterView size={size} draw={drawPose} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  image: { backgroundColor: COLORS.card, borderRadius: RADII.card, overflow: 'hidden', position: 'absolute' },
});
