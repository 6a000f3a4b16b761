import { loadAndCompile, loadLiteRt } from '@litertjs/core';

import { loadModelSet, MODEL_INPUTS } from '@/core/pose/inference/models';

import { readVideoFrame } from './readVideoFrame';
import { runInferenceJob, runModel } from './runInferenceJob';

const RUNTIME_DIRECTORY_URL = '/litert/';
/** Approximate shares of a first visit's loading time: the runtime, each of four files, each of two first runs. */
const PROGRESS_SHARES = { runtime: 0.4, download: 0.1, firstRun: 0.1 };
let port;
let models;
let progress = 0;
let requestQueue = Promise.resolve();

function postResponse(response) {
  port.postMessage(response);
}

function reportLoadingStep(step) {
  progress = Math.min(1, progress + PROGRESS_SHARES[step]);
  postResponse({ type: 'progress', progress });
}

async function downloadModel(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  const model = new Uint8Array(await response.arrayBuffer());
  reportLoadingStep('download');
  return model;
}

async function loadModels(modelUrls) {
  // By default Emscripten looks for the .wasm file beside this script, and logs LiteRT's notices as errors.
  const locateFile = (fileName) => RUNTIME_DIRECTORY_URL + fileName;
  Object.assign(self, { Module: { locateFile, printErr: console.debug } });
  const runtimeLoading = loadLiteRt(RUNTIME_DIRECTORY_URL).then(() => reportLoadingStep('runtime'));
  models = await loadModelSet(modelUrls, async (url) => {
    const [model] = await Promise.all([downloadModel(url), runtimeLoading]);
    return loadAndCompile(model, { accelerator: 'wasm' });
  });
  // A network's first run compiles its kernels, and takes many times longer than the others.
  for (const name of ['detector', 'landmark']) {
    await runModel(models[name].network, [new Float32Array(MODEL_INPUTS[name].sizePx ** 2 * 3)]);
    reportLoadingStep('firstRun');
  }
  return { type: 'loaded' };
}

async function runJob(job, frame) {
  const startMs = performance.now();
  const result = await runInferenceJob(models, job, await readVideoFrame(frame));
  return { type: 'result', result, durationMs: performance.now() - startMs };
}

function handleRequest({ data: request }) {
  requestQueue = requestQueue
    .then(() =>
      request.type === 'load' ? loadModels(request.modelUrls) : runJob(request.job, request.frame),
    )
    .then(postResponse, (error) => postResponse({ type: 'error', message: String(error) }));
}

self.onmessage = ({ data }) => {
  port = data;
  port.onmessage = handleRequest;
};
