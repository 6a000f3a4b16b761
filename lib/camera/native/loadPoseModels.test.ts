import { loadTensorflowModel } from 'react-native-fast-tflite';
import { expect, it, vi } from 'vitest';

import { loadPoseModels } from './loadPoseModels';

vi.mock('expo-asset', () => ({
  Asset: { fromModule: (assetId) => ({ downloadAsync: async () => ({ localUri: `file:///${assetId}` }) }) },
}));
vi.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: vi.fn(async (source) => source) }));
vi.mock('../modelAssets', () => ({
  MODEL_ASSETS: { detector: { crop: 1, network: 2 }, landmark: { crop: 3, network: 4 } },
}));

it('loads again after a failure, and then gives every camera the same models', async () => {
  vi.mocked(loadTensorflowModel).mockRejectedValueOnce(new Error('Out of memory'));
  await expect(loadPoseModels()).rejects.toThrow('Out of memory');

  const models = await loadPoseModels();
  expect(models.landmark.network).toEqual({ url: 'file:///4' });
  expect(await loadPoseModels()).toBe(models);
});
