import { type ReactElement, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  type Constraint,
  type DeviceFilter,
  getDefaultCameraDevice,
  useCameraDevice,
} from 'react-native-vision-camera';

import { useRecordingOutput } from '@/lib/recording/native/useRecordingOutput';

import type { PoseModels } from './native/estimatePoses';
import { loadPoseModels } from './native/loadPoseModels';
import { useCameraAccess } from './native/useCameraAccess';
import { usePoseOutput } from './native/usePoseOutput';
import { useRotationCount } from './native/useRotationCount';
import type { CameraErrorReason, CameraPreviewProps } from './types';

const FRAME_RATE = 30;
const WIDEST_DEVICE: DeviceFilter = { physicalDevices: ['ultra-wide-angle', 'wide-angle'] };

/** Before Android 13, CameraX ignores the preview's mirror mode and mirrors only the front camera. */
const CAN_MIRROR_REAR_PREVIEW = Platform.OS !== 'android' || Platform.Version >= 33;

export function CameraPreview(props: CameraPreviewProps): ReactElement | null {
  const { facing } = props;
  const { isGranted, isDenied, isInForeground } = useCameraAccess();
  const device = useCameraDevice(facing, WIDEST_DEVICE);
  const cameraRef = useRef<CameraRef>(null);
  const rotationCount = useRotationCount();
  const [isAbsent, setIsAbsent] = useState(false);
  const [models, setModels] = useState<PoseModels | null>(null);
  const [hasModelError, setHasModelError] = useState(false);
  const [sessionState, setSessionState] = useState<'starting' | 'running' | 'unavailable'>('starting');

  const handleModelError = useCallback((error: unknown) => {
    console.warn(error);
    setHasModelError(true);
  }, []);
  const poseOutput = usePoseOutput(models, props, handleModelError);
  const videoOutput = useRecordingOutput();
  const constraints = useMemo<Constraint[]>(
    // Stabilisation crops the image, and would cancel part of a jump as if it were camera shake.
    () => [
      { resolutionBias: poseOutput },
      { fps: FRAME_RATE },
      { videoStabilizationMode: 'off' },
      { previewStabilizationMode: 'off' },
    ],
    [poseOutput],
  );

  useEffect(() => {
    loadPoseModels().then(setModels, handleModelError);
  }, [handleModelError]);

  useEffect(() => {
    // `useCameraDevice` returns undefined both while the devices are being listed and when there is none.
    getDefaultCameraDevice(facing).then(
      (defaultDevice) => setIsAbsent(!defaultDevice),
      () => setIsAbsent(true),
    );
  }, [facing]);

  let errorReason: CameraErrorReason | null = null;
  if (isDenied) errorReason = 'denied';
  else if (isAbsent && !device) errorReason = 'absent';
  else if (hasModelError) errorReason = 'model';
  else if (sessionState === 'unavailable') errorReason = 'busy';
  const loadingSteps = [isGranted, models !== null, sessionState === 'running'];
  const progress = loadingSteps.filter(Boolean).length / loadingSteps.length;

  const reportStatus = useEffectEvent(props.onStatusChange);
  useEffect(() => {
    if (errorReason) reportStatus({ state: 'error', reason: errorReason });
    else reportStatus(progress < 1 ? { state: 'loading', progress } : { state: 'ready' });
  }, [errorReason, progress]);

  if (!isGranted || !device) return null;
  return (
    <Camera
      key={rotationCount}
      ref={cameraRef}
      style={[StyleSheet.absoluteFill, facing === 'back' && !CAN_MIRROR_REAR_PREVIEW && styles.mirrored]}
      device={device}
      isActive={isInForeground}
      outputs={props.isRecordingEnabled ? [poseOutput, videoOutput] : [poseOutput]}
      constraints={constraints}
      mirrorMode="on"
      orientationSource="interface"
      // Android's default SurfaceView supports neither transforms nor a translucent layer above it.
      implementationMode="compatible"
      onStarted={() => {
        setSessionState('running');
        // `<Camera>` ignores `getInitialZoom`, and applies `zoom` before Android's camera is open to accept it.
        cameraRef.current?.controller?.setZoom(device.minZoom).catch(console.warn);
      }}
      onInterruptionStarted={(reason) => {
        if (reason !== 'video-device-not-available-in-background') setSessionState('unavailable');
      }}
      onInterruptionEnded={() => setSessionState('running')}
      onError={(error) => {
        console.warn(error);
        setSessionState('unavailable');
      }}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
