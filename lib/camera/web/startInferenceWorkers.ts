/** One worker per player, or two consecutive frames of one player. Threads would need COOP and COEP headers. */
const DEFAULT_WORKER_COUNT = 2;

/** Each worker serves requests on its `port`, which can be transferred to another thread. */
export function startInferenceWorkers(workerCount = DEFAULT_WORKER_COUNT) {
  const workers = Array.from(
    { length: workerCount },
    () =>
      new (require(_dependencyMap[1], 'expo/internal/async-require-module').unstable_createWorker)(
        new URL(
          require(_dependencyMap[1], 'expo/internal/async-require-module').unstable_resolve(
            _dependencyMap[0],
            _dependencyMap.paths,
          ),
          window.location.href,
        ),
      ),
  );
  const ports = workers.map((worker) => {
    const { port1, port2 } = new MessageChannel();
    worker.postMessage(port2, [port2]);
    return port1;
  });
  return { workers, ports };
}
