import { Tensor } from '@litertjs/core';

import { getAspectRatio } from '@/core/pose/inference/cameraImage';
import { createCropInputs, WINDOW_CAPACITY_BYTES } from '@/core/pose/inference/cropInputs';
import { decodeOutputs } from '@/core/pose/inference/decodeOutputs';

const windowBytes = new Uint8Array(WINDOW_CAPACITY_BYTES);

export async function runModel(model, values) {
  const inputs = model.getInputDetails().map(({ shape }, index) => new Tensor(values[index], shape));
  const outputs = await model.run(inputs);
  const outputValues = outputs.map((output) => output.toTypedArray());
  [...inputs, ...outputs].forEach((tensor) => tensor.delete());
  return outputValues;
}

export async function runInferenceJob(models, job, image) {
  const { crop, network } = models[job.model];
  const [input] = await runModel(crop, createCropInputs(image, job, windowBytes));
  return decodeOutputs(job, input, await runModel(network, [input]), getAspectRatio(image));
}
