import { SERVICE_WORKER_PATH } from './serviceWorkerPath';

/** Installs the service worker, which downloads the whole app so that it can start offline. */
export async function cacheAppFiles(): Promise<void> {
  await navigator.serviceWorker.register(SERVICE_WORKER_PATH);
}
