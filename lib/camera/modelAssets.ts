import detectorCrop from '@/assets/generated/pose-detector-crop.tflite';
import detector from '@/assets/generated/pose-detector.tflite';
import landmarkCrop from '@/assets/generated/pose-landmark-crop.tflite';
import landmark from '@/assets/generated/pose-landmark.tflite';
import type { ModelSet } from '@/core/pose/inference/types';

export const MODEL_ASSETS: ModelSet<number> = {
  detector: { crop: detectorCrop, network: detector },
  landmark: { crop: landmarkCrop, network: landmark },
};
