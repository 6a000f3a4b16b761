import { startInferenceWorkers } from './startInferenceWorkers';

/** Resolves with the tracker worker once the models have loaded, or with null after an error. */
export function startPoseWorkers(modelUrls, { onProgress, onError }) {
  const trackerWorker =
    new (require(_dependencyMap[2], 'expo/internal/async-require-module').unstable_createWorker)(
      new URL(
        require(_dependencyMap[2], 'expo/internal/async-require-module').unstable_resolve(
          _dependencyMap[1],
          _dependencyMap.paths,
        ),
        window.location.href,
      ),
    );
  const { workers: inferenceWorkers, ports: inferencePorts } = startInferenceWorkers();
  const workers = [trackerWorker, ...inferenceWorkers];
  trackerWorker.postMessage({ type: 'load', modelUrls, inferencePorts }, inferencePorts);
  return new Promise((resolve) => {
    function handleFailure(message = 'its script did not load') {
      workers.forEach((worker) => worker.terminate());
      onError(new Error(`A pose worker failed: ${message}`));
      resolve(null);
    }
    for (const worker of workers) worker.onerror = ({ message }) => handleFailure(message);
    trackerWorker.onmessage = ({ data: status }) => {
      if (status.type === 'progress') onProgress(status.progress);
      else if (status.type === 'error') handleFailure(status.message);
      else resolve(trackerWorker);
    };
  });
}
