import type { Size } from '@/core/math/geometry';
import type { ModelSet } from '@/core/pose/inference/types';

/** Consecutive I420 frames without a container. */
export interface RawVideo extends Size {
  url: string;
}

/** Where `runInPosePage` serves the generated models. */
export const MODEL_URLS: ModelSet<string> = {
  detector: { crop: '/pose-detector-crop.tflite', network: '/pose-detector.tflite' },
  landmark: { crop: '/pose-landmark-crop.tflite', network: '/pose-landmark.tflite' },
};
