import { useEffect } from 'react';
import { Platform } from 'react-native';
import { type CameraVideoOutput, CommonResolutions, useVideoOutput } from 'react-native-vision-camera';

import { videoOutputRef } from '../cameraRefs';

/** Returns the silent camera output that `startCameraClip` records from. */
export function useRecordingOutput(): CameraVideoOutput {
  const output = useVideoOutput({
    targetResolution: CommonResolutions.HD_4_3,
    fileType: 'mp4',
    // On iOS this recorder writes upright, mirrored pixels. The default one writes a track matrix instead,
    // and Skia reads any matrix with a reflection as no rotation.
    enablePersistentRecorder: Platform.OS === 'ios',
  });
  useEffect(() => {
    videoOutputRef.current = output;
  }, [output]);
  return output;
}
