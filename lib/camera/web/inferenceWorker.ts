import { type CompiledModel, loadAndCompile, loadLiteRt } from '@litertjs/core';

import { loadModelSet, MODEL_INPUTS } from '@/core/pose/inference/models';
import type { InferenceJob, ModelSet } from '@/core/pose/inference/types';

import type { InferenceRequest, InferenceResponse } from './messages';
import { readVideoFrame } from './readVideoFrame';
import { runInferenceJob, runModel } from './runInferenceJob';

const RUNTIME_DIRECTORY_URL = '/litert/';
/** Approximate shares of a first visit's loading time: the runtime, each of four files, each of two first runs. */
const PROGRESS_SHARES = { runtime: 0.4, download: 0.1, firstRun: 0.1 };

let port: MessagePort;
let models: ModelSet<CompiledModel>;
let progress = 0;
let requestQueue = Promise.resolve();

function postResponse(response: InferenceResponse): void {
  port.postMessage(response);
}

function reportLoadingStep(step: keyof typeof PROGRESS_SHARES): void {
  progress = Math.min(1, progress + PROGRESS_SHARES[step]);
  postResponse({ type: 'progress', progress });
}

async function downloadModel(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  const model = new Uint8Array(await response.arrayBuffer());
  reportLoadingStep('download');
  return model;
}

async function loadModels(modelUrls: ModelSet<string>): Promise<InferenceResponse> {
  // By default Emscripten looks for the .wasm file beside this script, and logs LiteRT's notices as errors.
  const locateFile = (fileName: string): string => RUNTIME_DIRECTORY_URL + fileName;
  Object.assign(self, { Module: { locateFile, printErr: console.debug } });
  const runtimeLoading = loadLiteRt(RUNTIME_DIRECTORY_URL).then(() => reportLoadingStep('runtime'));
  models = await loadModelSet(modelUrls, async (url) => {
    const [model] = await Promise.all([downloadModel(url), runtimeLoading]);
    return loadAndCompile(model, { accelerator: 'wasm' });
  });
  // A network's first run compiles its kernels, and takes many times longer than the others.
  for (const name of ['detector', 'landmark'] as const) {
    await runModel(models[name].network, [new Float32Array(MODEL_INPUTS[name].sizePx ** 2 * 3)]);
    reportLoadingStep('firstRun');
  }
  return { type: 'loaded' };
}

async function runJob(job: InferenceJob, frame: VideoFrame): Promise<InferenceResponse> {
  const startMs = performance.now();
  const result = await runInferenceJob(models, job, await readVideoFrame(frame));
  return { type: 'result', result, durationMs: performance.now() - startMs };
}

function handleRequest({ data: request }: MessageEvent<InferenceRequest>): void {
  requestQueue = requestQueue
    .then(() =>
      request.type === 'load' ? loadModels(request.modelUrls) : runJob(request.job, request.frame),
    )
    .then(postResponse, (error: unknown) => postResponse({ type: 'error', message: String(error) }));
}

self.onmessage = ({ data }: MessageEvent<MessagePort>) => {
  port = data;
  port.onmessage = handleRequest;
};
