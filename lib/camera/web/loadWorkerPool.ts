import { computeMedian, computeSum } from '@/core/math/scalar';
import type { InferenceJob, InferenceResult, ModelName, ModelSet } from '@/core/pose/inference/types';

import { connectInferenceWorker } from './connectInferenceWorker';

const INITIAL_DURATION_MS = 20;
const DURATION_SAMPLE_COUNT = 15;

export interface WorkerPool {
  workerCount: number;
  /** Runs `job` on the worker with the shortest backlog. The caller still owns `frame`. */
  runJob(job: InferenceJob, frame: VideoFrame): Promise<InferenceResult>;
  /** Returns the median duration of the model's recent jobs. */
  estimateDurationMs(model: ModelName): number;
}

export async function loadWorkerPool(
  ports: MessagePort[],
  modelUrls: ModelSet<string>,
  onProgress?: (progress: number) => void,
): Promise<WorkerPool> {
  const workerCount = ports.length;
  const progressByWorker = Array<number>(workerCount).fill(0);
  const queues = ports.map((port, index) => ({
    pendingJobs: new Set<InferenceJob>(),
    worker: connectInferenceWorker(port, (progress) => {
      progressByWorker[index] = progress;
      onProgress?.(computeSum(progressByWorker) / workerCount);
    }),
  }));
  const durationsMs = { detector: [INITIAL_DURATION_MS], landmark: [INITIAL_DURATION_MS] };
  const estimateDurationMs = (model: ModelName): number => computeMedian(durationsMs[model]);

  async function runJob(job: InferenceJob, frame: VideoFrame): Promise<InferenceResult> {
    const backlogsMs = queues.map(({ pendingJobs }) =>
      computeSum([...pendingJobs].map(({ model }) => estimateDurationMs(model))),
    );
    const { worker, pendingJobs } = queues[backlogsMs.indexOf(Math.min(...backlogsMs))];
    pendingJobs.add(job);
    const { result, durationMs } = await worker.runJob(job, frame.clone());
    pendingJobs.delete(job);
    durationsMs[job.model] = [...durationsMs[job.model], durationMs].slice(-DURATION_SAMPLE_COUNT);
    return result;
  }

  await Promise.all(queues.map(({ worker }) => worker.loadModels(modelUrls)));
  return { workerCount, runJob, estimateDurationMs };
}
