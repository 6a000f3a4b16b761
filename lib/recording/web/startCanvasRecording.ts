import type { Rect } from '@/core/math/geometry';
import { VIDEO_FRAME_INTERVAL_MS } from '@/core/recording/limits';
import { storeBlob } from '@/lib/videos/blobStorage';
import { THUMBNAIL_FILE_NAME, VIDEO_FILE_NAME } from '@/lib/videos/fileNames';
import { waitForDuration } from '@/lib/waitForDuration';
import { createCanvasPainter, getCanvasPixelRatio } from '@/overlays/painter/canvasPainter';
import { drawVideoFrame } from '@/overlays/video/drawVideoFrame';

import type { Recording, RecordingRequest, RecordingResult } from '../types';
import { createMediaRecorder } from './createMediaRecorder';
import { createThumbnail } from './createThumbnail';
import { openMicrophoneTracks } from './openMicrophoneTracks';

/** `MediaRecorder.stop` drops the frames that have not been encoded yet, and the last one has the final score. */
const ENCODER_DRAIN_MS = 150;
/** With poses further apart than this, the processor is saturated and counting needs it more than the video. */
const SLOW_POSE_INTERVAL_MS = 50;

/** Draws the camera image and the scene on a detached canvas, and encodes that in real time. */
export function startCanvasRecording(
  { key, scene, onError }: RecordingRequest,
  drawCameraImage: (context: CanvasRenderingContext2D, rect: Rect) => void,
): Recording {
  const canvas = Object.assign(document.createElement('canvas'), scene.session.stage);
  const context = canvas.getContext('2d', { alpha: false })!;
  // With the screen's layer scale, both canvases share their cached layers.
  const painter = createCanvasPainter(context, getCanvasPixelRatio());
  const chunks: Blob[] = [];
  let audioTracks: MediaStreamTrack[] = [];
  const microphoneOpening = openMicrophoneTracks().then((tracks) => (audioTracks = tracks));
  let recorder: MediaRecorder | undefined;
  let recorderStop: Promise<unknown> | undefined;
  let capture: { timer: number; startMs: number } | undefined;
  let durationMs = 0;
  let isFrameSkipped = false;

  function drawFrame(): void {
    drawVideoFrame(painter, scene, (rect) => drawCameraImage(context, rect));
  }

  function drawOrSkipFrame(): void {
    isFrameSkipped = !isFrameSkipped && scene.session.averageFrameIntervalMs > SLOW_POSE_INTERVAL_MS;
    if (!isFrameSkipped) drawFrame();
  }

  function startRecorder(): MediaRecorder {
    const newRecorder = createMediaRecorder(canvas, audioTracks);
    newRecorder.ondataavailable = ({ data }) => chunks.push(data);
    newRecorder.onerror = onError;
    newRecorder.start();
    recorderStop = new Promise((resolve) => (newRecorder.onstop = resolve));
    return newRecorder;
  }

  function startCapture(): void {
    recorder?.resume();
    recorder ??= startRecorder();
    capture = {
      timer: window.setInterval(drawOrSkipFrame, VIDEO_FRAME_INTERVAL_MS),
      startMs: performance.now(),
    };
    drawFrame();
  }

  function endCapture(): void {
    if (!capture) return;
    clearInterval(capture.timer);
    durationMs += performance.now() - capture.startMs;
    capture = undefined;
  }

  async function storeVideo(): Promise<RecordingResult | null> {
    if (!recorder) return null;
    if (capture) {
      endCapture();
      drawFrame();
      await waitForDuration(ENCODER_DRAIN_MS);
    }
    recorder.stop();
    await recorderStop;
    recorder.stream.getVideoTracks()[0].stop();
    const video = new Blob(chunks, { type: 'video/mp4' });
    if (video.size === 0) throw new Error('MediaRecorder produced no data');
    await storeBlob(key, VIDEO_FILE_NAME, video);
    await createThumbnail(canvas)
      .then((thumbnail) => storeBlob(key, THUMBNAIL_FILE_NAME, thumbnail))
      .catch(console.warn);
    return { state: 'saved', durationMs };
  }

  return {
    enterPhase(phase) {
      if (phase === 'running') return startCapture();
      endCapture();
      recorder?.pause();
    },
    stop: () =>
      storeVideo().finally(
        () => void microphoneOpening.then((tracks) => tracks.forEach((track) => track.stop())),
      ),
  };
}
