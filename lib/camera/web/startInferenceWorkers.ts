/** One worker per player, or two consecutive frames of one player. Threads would need COOP and COEP headers. */
const DEFAULT_WORKER_COUNT = 2;

/** Each worker serves requests on its `port`, which can be transferred to another thread. */
export function startInferenceWorkers(workerCount = DEFAULT_WORKER_COUNT): {
  workers: Worker[];
  ports: MessagePort[];
} {
  const workers = Array.from(
    { length: workerCount },
    () => new Worker(new URL('./inferenceWorker', window.location.href)),
  );
  const ports = workers.map((worker) => {
    const { port1, port2 } = new MessageChannel();
    worker.postMessage(port2, [port2]);
    return port1;
  });
  return { workers, ports };
}
