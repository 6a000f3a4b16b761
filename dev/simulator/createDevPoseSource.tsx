import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { createPoseSource } from '@/lib/camera/createPoseSource';
import type { PosePreviewProps, PoseSource } from '@/lib/camera/types';

import { connectInputDevices } from './connectInputDevices';
import { simulatedFrameStore } from './frameEmitter';
import { SimulatedPreview } from './SimulatedPreview';
import { simulatorStore } from './simulatorStore';
import { startSimulatedRecording } from './startSimulatedRecording';

connectInputDevices();

/** The real camera, or the simulated player while the dev toolbar selects it. */
export function createDevPoseSource(): PoseSource {
  const camera = createPoseSource();

  function PreviewComponent(props: PosePreviewProps): ReactElement {
    const isSimulated = useStore(simulatorStore, (state) => state.isEnabled);
    return isSimulated ? <SimulatedPreview {...props} /> : <camera.PreviewComponent {...props} />;
  }

  return {
    PreviewComponent,
    startRecording: (request) =>
      simulatorStore.getState().isEnabled ? startSimulatedRecording(request) : camera.startRecording(request),
    subscribeToFrames(listener) {
      const subscriptions = [
        camera.subscribeToFrames(listener),
        simulatedFrameStore.subscribe((frame) => listener(frame)),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
