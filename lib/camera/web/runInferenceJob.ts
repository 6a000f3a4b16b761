import { type CompiledModel, Tensor } from '@litertjs/core';

import { getAspectRatio } from '@/core/pose/inference/cameraImage';
import { createCropInputs, type TensorData, WINDOW_CAPACITY_BYTES } from '@/core/pose/inference/cropInputs';
import { decodeOutputs } from '@/core/pose/inference/decodeOutputs';
import type { CameraImage, InferenceJob, InferenceResult, ModelSet } from '@/core/pose/inference/types';

const windowBytes = new Uint8Array(WINDOW_CAPACITY_BYTES);

export async function runModel(
  model: CompiledModel,
  values: TensorData[],
): Promise<Float32Array<ArrayBuffer>[]> {
  const inputs = model.getInputDetails().map(({ shape }, index) => new Tensor(values[index], shape));
  const outputs = await model.run(inputs);
  const outputValues = outputs.map((output) => output.toTypedArray() as Float32Array<ArrayBuffer>);
  [...inputs, ...outputs].forEach((tensor) => tensor.delete());
  return outputValues;
}

export async function runInferenceJob(
  models: ModelSet<CompiledModel>,
  job: InferenceJob,
  image: CameraImage,
): Promise<InferenceResult> {
  const { crop, network } = models[job.model];
  const [input] = await runModel(crop, createCropInputs(image, job, windowBytes));
  return decodeOutputs(job, input, await runModel(network, [input]), getAspectRatio(image));
}
