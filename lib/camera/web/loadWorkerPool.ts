import { computeMedian, computeSum } from '@/core/math/scalar';

import { connectInferenceWorker } from './connectInferenceWorker';

const INITIAL_DURATION_MS = 20;
const DURATION_SAMPLE_COUNT = 15;

export async function loadWorkerPool(ports, modelUrls, onProgress) {
  const workerCount = ports.length;
  const progressByWorker = Array(workerCount).fill(0);
  const queues = ports.map((port, index) => ({
    pendingJobs: new Set(),
    worker: connectInferenceWorker(port, (progress) => {
      progressByWorker[index] = progress;
      onProgress?.(computeSum(progressByWorker) / workerCount);
    }),
  }));
  const durationsMs = { detector: [INITIAL_DURATION_MS], landmark: [INITIAL_DURATION_MS] };
  const estimateDurationMs = (model) => computeMedian(durationsMs[model]);
  async function runJob(job, frame) {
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
