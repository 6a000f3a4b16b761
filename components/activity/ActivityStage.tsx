import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { PainterView } from '@/components/drawing/PainterView';
import { COLORS, RADII } from '@/constants/theme';
import type { Rect } from '@/core/math/geometry';
import { getPlayerCount } from '@/core/session/stage';
import { useAppearance } from '@/hooks/activity/useAppearance';
import { useScreenSize } from '@/hooks/ui/useScreenSize';
import type { CameraStatus } from '@/lib/camera/types';
import type { LoadedActivity } from '@/lib/session/loadActivity';
import type { SessionController } from '@/lib/session/sessionController';
import { setupOptionsStore } from '@/lib/session/setupOptions';
import { translateMessage } from '@/lib/session/translateMessage';
import { drawScene } from '@/overlays/drawScene';
import type { Painter } from '@/overlays/painter/types';
import {
  convertRectToScreen,
  createViewport,
  getCameraPlacement,
  getStageTransform,
  type Insets,
} from '@/overlays/viewport';

import { RotateHint } from './RotateHint';
import { SceneDescription } from './SceneDescription';

interface ActivityStageProps {
  activity: LoadedActivity;
  controller: SessionController;
  /** The part of the screen that a panel covers. */
  reservedInsets: Insets;
  onCameraStatusChange(status: CameraStatus): void;
}

function getPositionStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

/** The camera image and the scene that is drawn with it. */
export function ActivityStage({
  activity,
  controller,
  reservedInsets,
  onCameraStatusChange,
}: ActivityStageProps): ReactElement {
  const { session, snapshotStore } = controller;
  const { PreviewComponent } = activity.poseSource;
  const { width, height } = useScreenSize();
  const appearance = useAppearance();
  const { facing, isRecordingEnabled } = useStore(setupOptionsStore);
  const phase = useStore(snapshotStore, (snapshot) => snapshot.phase);
  const isPlayerLocked = useStore(snapshotStore, (snapshot) => snapshot.isPlayerLocked);
  const framing = useStore(snapshotStore, (snapshot) => snapshot.framing);
  const cameraAspectRatio = useStore(snapshotStore, (snapshot) => snapshot.cameraAspectRatio);
  const viewport = createViewport(session.stage, { width, height }, useSafeAreaInsets(), reservedInsets);
  const { bounds, safeArea } = viewport;
  const camera = getCameraPlacement(
    { definition: session.definition, stage: session.stage, phase, cameraAspectRatio },
    safeArea,
  );
  const clip = convertRectToScreen(camera.clip, viewport);
  const image = convertRectToScreen(camera.image, viewport);
  const sceneRect = convertRectToScreen(phase === 'setup' ? camera.clip : safeArea, viewport);
  const needsRotation = session.stage.width > session.stage.height && height > width;

  function drawFrame(painter: Painter): void {
    controller.update();
    const scene = { painter, session, bounds, safeArea, appearance, translate: translateMessage };
    painter.withTransform(getStageTransform(viewport), () => drawScene(scene, activity.overlay));
  }

  return (
    <View style={styles.stage}>
      <View style={[getPositionStyle(clip), camera.isInset && styles.inset]}>
        <View style={getPositionStyle({ ...image, x: image.x - clip.x, y: 0 })}>
          <PreviewComponent
            facing={facing}
            framing={framing}
            isPlayerLocked={isPlayerLocked}
            isRecordingEnabled={isRecordingEnabled}
            playerCount={getPlayerCount(session.settings.playerMode)}
            onStatusChange={onCameraStatusChange}
          />
        </View>
      </View>
      {phase !== 'finished' && (
        <SceneDescription controller={controller}>
          <PainterView size={{ width, height }} draw={drawFrame} />
        </SceneDescription>
      )}
      {phase !== 'finished' && needsRotation && <RotateHint top={sceneRect.y + sceneRect.height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { bottom: 0, left: 0, pointerEvents: 'none', position: 'absolute', right: 0, top: 0, zIndex: 0 },
  inset: {
    borderColor: COLORS.text,
    borderRadius: RADII.small,
    borderWidth: 2,
    overflow: 'hidden',
    zIndex: 1,
  },
});
