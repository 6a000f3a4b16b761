export const SILENT_MIME_TYPE = 'video/mp4;codecs=avc1';
/** Chromium has no AAC encoder on Linux. */
const SOUND_MIME_TYPES = [`${SILENT_MIME_TYPE},mp4a.40.2`, `${SILENT_MIME_TYPE},opus`];
const VIDEO_BITS_PER_SEC = 2_500_000;
const KEY_FRAME_INTERVAL_MS = 2000;

/** The recorder receives a frame whenever `canvas` has been drawn on. */
export function createMediaRecorder(
  canvas: HTMLCanvasElement,
  audioTracks: MediaStreamTrack[],
): MediaRecorder {
  const options = {
    mimeType:
      audioTracks.length > 0
        ? SOUND_MIME_TYPES.find((type) => MediaRecorder.isTypeSupported(type))
        : SILENT_MIME_TYPE,
    videoBitsPerSecond: VIDEO_BITS_PER_SEC,
    videoKeyFrameIntervalDuration: KEY_FRAME_INTERVAL_MS,
  };
  return new MediaRecorder(new MediaStream([...canvas.captureStream().getTracks(), ...audioTracks]), options);
}
