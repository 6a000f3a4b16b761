import type { InferenceJob, InferenceResult, ModelSet, TrackerOptions } from '@/core/pose/inference/types';
import type { PoseFrame } from '@/core/pose/types';

export type WorkerStatus =
  { type: 'progress'; progress: number } | { type: 'loaded' } | { type: 'error'; message: string };

export type InferenceRequest =
  { type: 'load'; modelUrls: ModelSet<string> } | { type: 'run'; job: InferenceJob; frame: VideoFrame };

export interface ResultResponse {
  type: 'result';
  result: InferenceResult;
  durationMs: number;
}

/** An inference worker answers its requests in order. */
export type InferenceResponse = WorkerStatus | ResultResponse;

export interface TrackerSettings extends TrackerOptions {
  isPaused: boolean;
}

export interface ConnectRequest {
  type: 'connect';
  /** Carries `TrackerSettings` to the worker, and `PoseMessage` back. */
  port: MessagePort;
  settings: TrackerSettings;
  /** When null, the page posts each frame on `port`. */
  frames: ReadableStream<VideoFrame> | null;
}

export type TrackerRequest =
  { type: 'load'; modelUrls: ModelSet<string>; inferencePorts: MessagePort[] } | ConnectRequest;

export interface PoseMessage {
  /** Its timestamp is on the camera's clock. */
  frame: PoseFrame;
  processingMs: number;
}
