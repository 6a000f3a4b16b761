import type { TfliteModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';

import { applyResult } from '@/core/pose/inference/applyResult';
import { getAspectRatio } from '@/core/pose/inference/cameraImage';
import { createCropInputs, WINDOW_CAPACITY_BYTES } from '@/core/pose/inference/cropInputs';
import { decodeOutputs } from '@/core/pose/inference/decodeOutputs';
import { planJobs } from '@/core/pose/inference/planJobs';
import { resolveTracker } from '@/core/pose/inference/tracker';
import type { ModelSet, Tracker, TrackerOptions } from '@/core/pose/inference/types';
import type { Pose, PoseFrame } from '@/core/pose/types';

import { toCameraImage } from './toCameraImage';

export type SyncModel = Pick<TfliteModel, 'runSync'>;
export type PoseModels = ModelSet<SyncModel>;

interface PoseEstimationState {
  tracker: Tracker | null;
  timestampMs: number;
  windowBytes: Uint8Array<ArrayBuffer>;
}

declare global {
  /** A worklet's closure is a copy, so what changes between frames lives on its runtime's global object. */
  var poseEstimationState: PoseEstimationState | undefined;
}

/** Runs the pose pipeline on the camera's frame thread. */
export function estimatePoses(
  frame: Frame,
  timestampMs: number,
  models: PoseModels,
  options: TrackerOptions,
): PoseFrame {
  'worklet';
  const state = globalThis.poseEstimationState ?? {
    tracker: null,
    timestampMs,
    windowBytes: new Uint8Array(WINDOW_CAPACITY_BYTES),
  };
  globalThis.poseEstimationState = state;
  const image = toCameraImage(frame);
  const aspectRatio = getAspectRatio(image);
  // The other camera can have another clock.
  const tracker = resolveTracker(
    timestampMs < state.timestampMs ? null : state.tracker,
    options,
    aspectRatio,
  );
  state.tracker = tracker;
  state.timestampMs = timestampMs;

  const poses: Pose[] = [];
  for (const job of planJobs(tracker, timestampMs)) {
    const { crop, network } = models[job.model];
    const [input] = crop.runSync(createCropInputs(image, job, state.windowBytes).map(({ buffer }) => buffer));
    const outputs = network.runSync([input]).map((buffer) => new Float32Array(buffer));
    const pose = applyResult(tracker, job, decodeOutputs(job, new Float32Array(input), outputs, aspectRatio));
    if (pose) poses.push(pose);
  }
  return { timestampMs, aspectRatio, poses };
}
