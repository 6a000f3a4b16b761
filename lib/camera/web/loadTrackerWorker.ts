import { Asset } from 'expo-asset';

import { loadModelSet } from '@/core/pose/inference/models';

import { MODEL_ASSETS } from '../modelAssets';
import { type LoadingHandlers, startPoseWorkers } from './startPoseWorkers';

let trackerWorker: Promise<Worker | null> | null = null;
let latestHandlers: LoadingHandlers;

/** The workers live as long as the page, so only the first activity waits for the models. */
export async function loadTrackerWorker(handlers: LoadingHandlers): Promise<Worker | null> {
  latestHandlers = handlers;
  const modelUrls = await loadModelSet(MODEL_ASSETS, async (assetId) => Asset.fromModule(assetId).uri);
  trackerWorker ??= startPoseWorkers(modelUrls, {
    onProgress: (progress) => latestHandlers.onProgress(progress),
    onError(error) {
      trackerWorker = null;
      latestHandlers.onError(error);
    },
  });
  return trackerWorker;
}
