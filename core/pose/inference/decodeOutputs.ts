import { decodeBody } from './decodeBody';
import { decodeDetections } from './decodeDetections';
import type { InferenceJob, InferenceResult } from './types';

/** The result shares no memory with `input` or `outputs`, so the runtime may reuse them. */
export function decodeOutputs(
  job: InferenceJob,
  input: Float32Array,
  outputs: Float32Array[],
  aspectRatio: number,
): InferenceResult {
  'worklet';
  return job.model === 'detector'
    ? { model: 'detector', detections: decodeDetections(outputs, job.roi) }
    : { model: 'landmark', body: decodeBody(outputs, input, job.roi, aspectRatio) };
}
