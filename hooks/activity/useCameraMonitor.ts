import { useEffect, useState } from 'react';

import { type CameraReading, createCameraMonitor } from '@/core/pose/cameraMonitor';
import type { PoseSource } from '@/lib/camera/types';
import { getServices } from '@/lib/services';

const REFRESH_INTERVAL_MS = 250;

interface MonitoredCamera {
  /** Changes slowly enough to be read as text. */
  reading: CameraReading | null;
  getLiveReading(): CameraReading | null;
}

export function useCameraMonitor(poseSource: PoseSource): MonitoredCamera {
  const { getMonotonicTimeMs } = getServices();
  const [monitor] = useState(createCameraMonitor);
  const [reading, setReading] = useState<CameraReading | null>(null);

  useEffect(() => {
    const unsubscribe = poseSource.subscribeToFrames((frame) =>
      monitor.addFrame(frame, getMonotonicTimeMs()),
    );
    const timer = setInterval(
      () => setReading(monitor.getReading(getMonotonicTimeMs())),
      REFRESH_INTERVAL_MS,
    );
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [poseSource, monitor, getMonotonicTimeMs]);

  return { reading, getLiveReading: () => monitor.getReading(getMonotonicTimeMs()) };
}
