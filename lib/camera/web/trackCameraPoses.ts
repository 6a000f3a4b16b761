import { createCaptureClock } from '../createCaptureClock';
import type { CameraPreviewProps } from '../types';
import type { PoseMessage, TrackerRequest, TrackerSettings } from './messages';

declare const MediaStreamTrackProcessor:
  | (new (options: { track: MediaStreamTrack; maxBufferSize: number }) => {
      readable: ReadableStream<VideoFrame>;
    })
  | undefined;

type TrackingProps = Pick<CameraPreviewProps, 'playerCount' | 'framing' | 'isPlayerLocked' | 'onFrame'>;

/** Frames that wait while the tracker worker has no core. The camera stalls if many of its buffers are held. */
const BUFFERED_FRAME_COUNT = 2;
/** Chromium stops a transferred stream without notice once its processor has been garbage-collected. */
const activeProcessors = new Set<object>();

/** Returns a stream that bypasses the main thread and ends with the track. Firefox and Safari have none. */
function openFrameStream(video: HTMLVideoElement, signal: AbortSignal): ReadableStream<VideoFrame> | null {
  if (typeof MediaStreamTrackProcessor === 'undefined') return null;
  const [track] = (video.srcObject as MediaStream).getVideoTracks();
  const processor = new MediaStreamTrackProcessor({ track, maxBufferSize: BUFFERED_FRAME_COUNT });
  activeProcessors.add(processor);
  signal.addEventListener('abort', () => activeProcessors.delete(processor));
  return processor.readable;
}

function postDisplayedFrames(video: HTMLVideoElement, port: MessagePort, signal: AbortSignal): void {
  video.requestVideoFrameCallback((_, { captureTime, presentationTime }) => {
    if (signal.aborted) return;
    postDisplayedFrames(video, port, signal);
    const frame = new VideoFrame(video, { timestamp: (captureTime ?? presentationTime) * 1000 });
    port.postMessage(frame, [frame]);
  });
}

/** Estimates poses in the camera stream that `video` plays, until `signal` aborts. */
export function trackCameraPoses(
  video: HTMLVideoElement,
  trackerWorker: Worker,
  getProps: () => TrackingProps,
  signal: AbortSignal,
): void {
  const { port1: port, port2: workerPort } = new MessageChannel();
  const toCaptureTimeMs = createCaptureClock();

  function getSettings(): TrackerSettings {
    const { playerCount, framing, isPlayerLocked } = getProps();
    return { playerCount, framing, isPlayerLocked, isPaused: document.hidden };
  }

  const postSettings = (): void => port.postMessage(getSettings());
  document.addEventListener('visibilitychange', postSettings, { signal });
  signal.addEventListener('abort', () => port.close());
  port.onmessage = ({ data: { frame, processingMs } }: MessageEvent<PoseMessage>) => {
    if (signal.aborted) return;
    postSettings();
    const timestampMs = toCaptureTimeMs(frame.timestampMs, performance.now() - processingMs);
    getProps().onFrame({ ...frame, timestampMs });
  };

  const frames = openFrameStream(video, signal);
  if (!frames) postDisplayedFrames(video, port, signal);
  const request: TrackerRequest = { type: 'connect', port: workerPort, settings: getSettings(), frames };
  trackerWorker.postMessage(request, frames ? [workerPort, frames] : [workerPort]);
}
