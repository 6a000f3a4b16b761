import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import { loadModelSet } from '@/core/pose/inference/models';

import { MODEL_ASSETS } from '../modelAssets';
import type { PoseModels } from './estimatePoses';

let models: Promise<PoseModels> | null = null;

/** Android release builds cannot open a bundled asset by its id, so it is copied to a file first. */
async function loadModel(assetId: number): Promise<TfliteModel> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  // No delegate means the CPU. The GPU delegates crash on some devices.
  return loadTensorflowModel({ url: localUri! }, []);
}

/**
 * Loads the models once per process. Creating them blocks the JS thread, and they hold about 70 MB of which
 * the garbage collector is not told.
 */
export function loadPoseModels(): Promise<PoseModels> {
  models ??= loadModelSet(MODEL_ASSETS, loadModel).catch((error: unknown) => {
    models = null;
    throw error;
  });
  return models;
}
