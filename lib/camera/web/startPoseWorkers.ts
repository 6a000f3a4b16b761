import type { ModelSet } from '@/core/pose/inference/types';

import type { TrackerRequest, WorkerStatus } from './messages';
import { startInferenceWorkers } from './startInferenceWorkers';

export interface LoadingHandlers {
  onProgress(progress: number): void;
  /** Also called for a failure after loading. The workers have been terminated by then. */
  onError(error: Error): void;
}

/** Resolves with the tracker worker once the models have loaded, or with null after an error. */
export function startPoseWorkers(
  modelUrls: ModelSet<string>,
  { onProgress, onError }: LoadingHandlers,
): Promise<Worker | null> {
  const trackerWorker = new Worker(new URL('./trackerWorker', window.location.href));
  const { workers: inferenceWorkers, ports: inferencePorts } = startInferenceWorkers();
  const workers = [trackerWorker, ...inferenceWorkers];
  trackerWorker.postMessage(
    { type: 'load', modelUrls, inferencePorts } satisfies TrackerRequest,
    inferencePorts,
  );

  return new Promise((resolve) => {
    function handleFailure(message = 'its script did not load'): void {
      workers.forEach((worker) => worker.terminate());
      onError(new Error(`A pose worker failed: ${message}`));
      resolve(null);
    }
    for (const worker of workers) worker.onerror = ({ message }) => handleFailure(message);
    trackerWorker.onmessage = ({ data: status }: MessageEvent<WorkerStatus>) => {
      if (status.type === 'progress') onProgress(status.progress);
      else if (status.type === 'error') handleFailure(status.message);
      else resolve(trackerWorker);
    };
  });
}
