import type { SessionObserver } from '@/core/session/sessionRunner';
import type { VideoKey } from '@/lib/videos/types';
import type { VideoScene } from '@/overlays/video/drawVideoFrame';

export interface RecordingRequest {
  key: VideoKey;
  /** Its session has just left Setup. */
  scene: VideoScene;
  /** Returns the monotonic time at which the session's latest tick was due. */
  getTickTimeMs(): number;
  /** Reports an asynchronous failure. The caller then calls `stop`. */
  onError(error: unknown): void;
}

export interface RecordingResult {
  /** `recording` means that the files still have to be exported. */
  state: 'recording' | 'saved';
  durationMs: number;
}

export type RecordedPhase = 'countdown' | 'running' | 'paused';

/** Only the time in `running` appears in the video. */
export interface Recording extends SessionObserver {
  enterPhase(phase: RecordedPhase): void;
  /** Resolves once the files are stored, or to null when no frame was recorded. */
  stop(): Promise<RecordingResult | null>;
}

export type StartRecording = (request: RecordingRequest) => Recording;
