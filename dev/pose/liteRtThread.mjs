// The worker thread of `createNodeRuntime`. LiteRT's API is asynchronous, and the caller blocks until it answers.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { workerData } from 'node:worker_threads';

import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

const { port, completionFlag, runtimeDirectory } = workerData;
const models = new Map();

// LiteRT's loader expects a web worker.
globalThis.self = globalThis;
globalThis.importScripts = (scriptPath) => {
  globalThis.ModuleFactory = createRequire(import.meta.url)(scriptPath);
};
const runtimeLoading = loadLiteRt(runtimeDirectory);

async function runModel({ modelPath, buffers }) {
  await runtimeLoading;
  if (!models.has(modelPath)) {
    models.set(
      modelPath,
      await loadAndCompile(new Uint8Array(readFileSync(modelPath)), { accelerator: 'wasm' }),
    );
  }
  const model = models.get(modelPath);
  const inputs = model.getInputDetails().map(({ dtype, shape }, index) => {
    const ArrayType = dtype === 'uint8' ? Uint8Array : Float32Array;
    return new Tensor(new ArrayType(buffers[index]), shape);
  });
  const outputs = await model.run(inputs);
  const outputValues = outputs.map((output) => output.toTypedArray());
  [...inputs, ...outputs].forEach((tensor) => tensor.delete());
  return { outputs: outputValues };
}

port.on('message', async (request) => {
  port.postMessage(await runModel(request).catch((error) => ({ error })));
  Atomics.store(completionFlag, 0, 1);
  Atomics.notify(completionFlag, 0);
});
