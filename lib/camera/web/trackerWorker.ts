import { convertToRgba } from './convertToRgba';
import { createPosePipeline } from './createPosePipeline';
import { loadWorkerPool, type WorkerPool } from './loadWorkerPool';
import type { ConnectRequest, PoseMessage, TrackerRequest, TrackerSettings, WorkerStatus } from './messages';

// Owns the tracker and feeds the inference workers, so that a busy main thread delays poses but loses none.

let pool: WorkerPool;

function postStatus(status: WorkerStatus): void {
  self.postMessage(status);
}

function postError(error: unknown): void {
  postStatus({ type: 'error', message: String(error) });
}

async function connectCamera({ port, settings, frames }: ConnectRequest): Promise<void> {
  const pipeline = createPosePipeline(pool);

  function handleVideoFrame(videoFrame: VideoFrame): void {
    const startMs = performance.now();
    const timestampMs = videoFrame.timestamp / 1000;
    if (settings.isPaused || !pipeline.canAcceptFrame(timestampMs)) {
      videoFrame.close();
      return;
    }
    pipeline.processFrame(videoFrame, timestampMs, settings).then((frame) => {
      port.postMessage({ frame, processingMs: performance.now() - startMs } satisfies PoseMessage);
    }, postError);
  }

  port.onmessage = ({ data }: MessageEvent<VideoFrame | TrackerSettings>) => {
    if (data instanceof VideoFrame) handleVideoFrame(convertToRgba(data));
    else settings = data;
  };
  await frames?.pipeTo(new WritableStream({ write: handleVideoFrame }));
}

async function handleRequest(request: TrackerRequest): Promise<void> {
  if (request.type === 'connect') return connectCamera(request);
  pool = await loadWorkerPool(request.inferencePorts, request.modelUrls, (progress) =>
    postStatus({ type: 'progress', progress }),
  );
  postStatus({ type: 'loaded' });
}

self.onmessage = ({ data }: MessageEvent<TrackerRequest>) => handleRequest(data).catch(postError);
