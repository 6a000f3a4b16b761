export const SERVICE_WORKER_PATH = '/service-worker.js';
