import type { InferenceJob, ModelSet } from '@/core/pose/inference/types';

import type { InferenceRequest, InferenceResponse, ResultResponse } from './messages';

interface InferenceWorker {
  loadModels(modelUrls: ModelSet<string>): Promise<unknown>;
  /** Transfers `frame` to the worker, which closes it. */
  runJob(job: InferenceJob, frame: VideoFrame): Promise<ResultResponse>;
}

interface PendingRequest {
  resolve(response: InferenceResponse): void;
  reject(error: Error): void;
}

export function connectInferenceWorker(
  port: MessagePort,
  onProgress: (progress: number) => void,
): InferenceWorker {
  const pendingRequests: PendingRequest[] = [];

  function sendRequest(request: InferenceRequest, transfer: Transferable[]): Promise<InferenceResponse> {
    port.postMessage(request, transfer);
    return new Promise((resolve, reject) => pendingRequests.push({ resolve, reject }));
  }

  port.onmessage = ({ data: response }: MessageEvent<InferenceResponse>) => {
    if (response.type === 'progress') onProgress(response.progress);
    else if (response.type === 'error') pendingRequests.shift()?.reject(new Error(response.message));
    else pendingRequests.shift()?.resolve(response);
  };
  return {
    loadModels: (modelUrls) => sendRequest({ type: 'load', modelUrls }, []),
    runJob: (job, frame) => sendRequest({ type: 'run', job, frame }, [frame]) as Promise<ResultResponse>,
  };
}
