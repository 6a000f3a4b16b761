import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import { loadModelSet } from '@/core/pose/inference/models';

import { MODEL_ASSETS } from '../modelAssets';
import type { PoseModels } from './estimatePoses';

/** Android release builds cannot open a bundled asset by its id, so it is copied to a file first. */
async function loadModel(assetId: number): Promise<TfliteModel> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  // No delegate means the CPU. The GPU delegates crash on some devices.
  return loadTensorflowModel({ url: localUri! }, []);
}

/** An interpreter is not thread-safe and each camera has its own frame thread, so cameras do not share these. */
export function loadPoseModels(): Promise<PoseModels> {
  return loadModelSet(MODEL_ASSETS, loadModel);
}
