import type { CameraErrorReason, CameraPreviewProps, CameraStatus } from '../types';
import { loadTrackerWorker } from './loadTrackerWorker';
import { getCameraErrorReason, getTrackEndReason, openCamera } from './openCamera';
import { trackCameraPoses } from './trackCameraPoses';

/** Plays the camera in `video` and reports its poses until `controller` aborts. An error aborts it. */
export async function runCamera(
  video: HTMLVideoElement,
  getProps: () => CameraPreviewProps,
  controller: AbortController,
): Promise<void> {
  const { signal } = controller;

  function reportStatus(status: CameraStatus): void {
    if (!signal.aborted) getProps().onStatusChange(status);
  }

  function reportError(reason: CameraErrorReason): void {
    reportStatus({ state: 'error', reason });
    controller.abort();
  }

  function reportModelError(error: Error): void {
    console.warn(error);
    reportError('model');
  }

  async function playCamera(): Promise<void> {
    const stream = await openCamera(getProps().facing, signal);
    signal.throwIfAborted();
    stream.getVideoTracks()[0].onended = () => getTrackEndReason().then(reportError);
    video.srcObject = stream;
  }

  reportStatus({ state: 'loading', progress: 0 });
  const [trackerWorker] = await Promise.all([
    loadTrackerWorker({
      onProgress: (progress) => reportStatus({ state: 'loading', progress }),
      onError: reportModelError,
    }),
    playCamera().catch((error: unknown) => reportError(getCameraErrorReason(error))),
  ]);
  if (!trackerWorker || signal.aborted) return;
  trackCameraPoses(video, trackerWorker, getProps, signal);
  reportStatus({ state: 'ready' });
}
