import detectorCrop from '@/assets/generated/pose-detector-crop.tflite';
import detector from '@/assets/generated/pose-detector.tflite';
import landmarkCrop from '@/assets/generated/pose-landmark-crop.tflite';
import landmark from '@/assets/generated/pose-landmark.tflite';

export const MODEL_ASSETS = {
  detector: { crop: detectorCrop, network: detector },
  landmark: { crop: landmarkCrop, network: landmark },
};
