import { loadTrackerWorker } from './loadTrackerWorker';
import { getCameraErrorReason, getTrackEndReason, openCamera } from './openCamera';
import { trackCameraPoses } from './trackCameraPoses';

/** Plays the camera in `video` and reports its poses until `controller` aborts. An error aborts it. */
export async function runCamera(video, getProps, controller) {
  const { signal } = controller;
  function reportStatus(status) {
    if (!signal.aborted) getProps().onStatusChange(status);
  }
  function reportError(reason) {
    reportStatus({ state: 'error', reason });
    controller.abort();
  }
  function reportModelError(error) {
    console.warn(error);
    reportError('model');
  }
  async function playCamera() {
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
    playCamera().catch((error) => reportError(getCameraErrorReason(error))),
  ]);
  if (!trackerWorker || signal.aborted) return;
  trackCameraPoses(video, trackerWorker, getProps, signal);
  reportStatus({ state: 'ready' });
}
