import { WINDOW_CAPACITY_PX } from '@/core/pose/inference/cropInputs';
import { MODEL_INPUTS } from '@/core/pose/inference/models';
import type { ModelName } from '@/core/pose/inference/types';

import { createModelWriter } from './createModelWriter';

/**
 * Builds a model without weights that samples a rotated square of a camera buffer (nearest neighbour)
 * into the input of `modelName`. It moves the per-pixel work from Hermes, which has no JIT compiler,
 * to TensorFlow Lite's native kernels. `createCropInputs` supplies its inputs.
 */
export function buildCropModel(modelName: ModelName): Uint8Array {
  const { sizePx, blackValue } = MODEL_INPUTS[modelName];
  const { addInput, addConstant, addOperator, finishModel } = createModelWriter();

  const pixels = addInput({ name: 'pixels', shape: [WINDOW_CAPACITY_PX, 4], type: 'uint8' });
  const rowOrigins = addInput({ name: 'rowOrigins', shape: [2, sizePx, 1] });
  const columnOffsets = addInput({ name: 'columnOffsets', shape: [2, 1, sizePx] });
  const scales = addInput({ name: 'scales', shape: [2, 1, 1] });
  const strides = addInput({ name: 'strides', shape: [2, 1, 1] });
  const channelWeights = addInput({ name: 'channelWeights', shape: [3, 4] });
  const planeAxis = addConstant({ name: 'planeAxis', shape: [1], type: 'int32' }, Int32Array.of(0));
  const bias = addConstant({ name: 'bias', shape: [3] }, new Float32Array(3).fill(blackValue));

  // One plane of x coordinates and one of y coordinates.
  const shape = [2, sizePx, sizePx];
  const clamped = addOperator('add', [rowOrigins, columnOffsets], { name: 'clamped', shape }, 'relu6');
  const scaled = addOperator('multiply', [clamped, scales], { name: 'scaled', shape });
  const floored = addOperator('floor', [scaled], { name: 'floored', shape });
  const terms = addOperator('multiply', [floored, strides], { name: 'terms', shape });
  const sums = addOperator('sum', [terms, planeAxis], { name: 'sums', shape: [sizePx, sizePx] });
  const indices = addOperator('cast', [sums], { name: 'indices', shape: [sizePx, sizePx], type: 'int32' });
  const bytes = addOperator('gather', [pixels, indices], {
    name: 'bytes',
    shape: [sizePx, sizePx, 4],
    type: 'uint8',
  });
  const channels = addOperator('cast', [bytes], { name: 'channels', shape: [sizePx, sizePx, 4] });
  addOperator('fullyConnected', [channels, channelWeights, bias], {
    name: 'rgb',
    shape: [sizePx * sizePx, 3],
  });
  return finishModel();
}
