import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { buildCropModel } from './buildCropModel';
import { GENERATED_DIRECTORY, PACKAGES_DIRECTORY } from './paths';
import { pruneModel } from './pruneModel';

export const ORIGINAL_MODEL_PATHS = {
  landmark: join(PACKAGES_DIRECTORY, '@mediapipe/pose/pose_landmark_lite.tflite'),
  // Despite its name, this is a plain .tflite file.
  detector: join(PACKAGES_DIRECTORY, '@mediapipe/pose/pose_solution_packed_assets.data'),
};

/** The landmarks and the presence. The mask, heatmap and world coordinates are unused. */
const LANDMARK_OUTPUT_COUNT = 2;

export async function generatePoseModels(): Promise<void> {
  const models = {
    detector: await readFile(ORIGINAL_MODEL_PATHS.detector),
    'detector-crop': buildCropModel('detector'),
    landmark: pruneModel(await readFile(ORIGINAL_MODEL_PATHS.landmark), LANDMARK_OUTPUT_COUNT),
    'landmark-crop': buildCropModel('landmark'),
  };
  for (const [name, model] of Object.entries(models)) {
    await writeFile(join(GENERATED_DIRECTORY, `pose-${name}.tflite`), model);
  }
}
