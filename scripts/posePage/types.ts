export const MODEL_URLS = {
  detector: { crop: '/pose-detector-crop.tflite', network: '/pose-detector.tflite' },
  landmark: { crop: '/pose-landmark-crop.tflite', network: '/pose-landmark.tflite' },
};
