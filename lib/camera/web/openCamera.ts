import type { CameraErrorReason, CameraFacing } from '../types';

const IDEAL_HEIGHT_PX = 540;
const IDEAL_FRAME_RATE = 30;

const ERROR_REASONS: Record<string, CameraErrorReason | undefined> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

/** Classifies a rejection of `openCamera`. A page without HTTPS has no camera API, which counts as absent. */
export function getCameraErrorReason(error: unknown): CameraErrorReason {
  return (error instanceof DOMException && ERROR_REASONS[error.name]) || 'absent';
}

/** Tells why the browser ended a camera track: revoked permission, an unplugged device or another program. */
export async function getTrackEndReason(): Promise<CameraErrorReason> {
  const cameras = (await navigator.mediaDevices.enumerateDevices()).filter(
    ({ kind }) => kind === 'videoinput',
  );
  if (cameras.length === 0) return 'absent';
  return (await navigator.permissions.query({ name: 'camera' })).state === 'granted' ? 'busy' : 'denied';
}

/** Opens a camera with its whole field of view, and closes it when `signal` aborts. */
export async function openCamera(facing: CameraFacing, signal: AbortSignal): Promise<MediaStream> {
  const constraints = {
    facingMode: facing === 'front' ? 'user' : 'environment',
    height: IDEAL_HEIGHT_PX,
    frameRate: IDEAL_FRAME_RATE,
    resizeMode: 'none',
  };
  const stream = await navigator.mediaDevices.getUserMedia({ video: constraints });
  const [track] = stream.getVideoTracks();
  if (signal.aborted) track.stop();
  signal.throwIfAborted();
  signal.addEventListener('abort', () => track.stop());

  // A mode whose shape differs from the sensor's is a crop of it.
  const { width, height } = track.getCapabilities();
  if (width?.max && height?.max) {
    await track.applyConstraints({
      ...constraints,
      width: Math.round((IDEAL_HEIGHT_PX * width.max) / height.max),
      aspectRatio: width.max / height.max,
    });
  }
  return stream;
}
