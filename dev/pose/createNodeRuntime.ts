import { join } from 'node:path';
import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

import { loadModelSet } from '@/core/pose/inference/models';
import type { PoseModels, SyncModel } from '@/lib/camera/native/estimatePoses';
import { MODEL_URLS } from '@/scripts/posePage/types';
import { GENERATED_DIRECTORY, PROJECT_DIRECTORY } from '@/scripts/prepare/paths';

const RUN_TIMEOUT_MS = 50_000;

interface NodeRuntime {
  openModel(modelPath: string): SyncModel;
  loadPoseModels(): Promise<PoseModels>;
  terminate(): Promise<number>;
}

/** Stands in for fast-tflite in Node: it runs real models synchronously, and reuses its output buffers. */
export function createNodeRuntime(): NodeRuntime {
  const { port1: port, port2: workerPort } = new MessageChannel();
  const completionFlag = new Int32Array(new SharedArrayBuffer(4));
  const worker = new Worker(join(__dirname, 'liteRtThread.mjs'), {
    workerData: {
      port: workerPort,
      completionFlag,
      runtimeDirectory: join(PROJECT_DIRECTORY, 'public/litert'),
    },
    transferList: [workerPort],
    stderr: true,
  });

  function openModel(modelPath: string): SyncModel {
    const reusedOutputs: Float32Array<ArrayBuffer>[] = [];
    return {
      runSync(buffers) {
        Atomics.store(completionFlag, 0, 0);
        port.postMessage({ modelPath, buffers });
        // The previous run's notification can arrive late.
        while (Atomics.load(completionFlag, 0) === 0) {
          if (Atomics.wait(completionFlag, 0, 0, RUN_TIMEOUT_MS) === 'timed-out') {
            throw new Error(`${modelPath} did not finish within ${RUN_TIMEOUT_MS} ms.`);
          }
        }
        const { outputs, error } = receiveMessageOnPort(port)!.message as {
          outputs: Float32Array[];
          error?: Error;
        };
        if (error) throw error;
        return outputs.map((output, index) => {
          reusedOutputs[index] ??= new Float32Array(output.length);
          reusedOutputs[index].set(output);
          return reusedOutputs[index].buffer;
        });
      },
    };
  }

  return {
    openModel,
    loadPoseModels: () => loadModelSet(MODEL_URLS, async (url) => openModel(join(GENERATED_DIRECTORY, url))),
    terminate: () => worker.terminate(),
  };
}
