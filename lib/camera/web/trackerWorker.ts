import { convertToRgba } from './convertToRgba';
import { createPosePipeline } from './createPosePipeline';
import { loadWorkerPool } from './loadWorkerPool';

// Owns the tracker and feeds the inference workers, so that a busy main thread delays poses but loses none.

let pool;

function postStatus(status) {
  self.postMessage(status);
}

function postError(error) {
  postStatus({ type: 'error', message: String(error) });
}

async function connectCamera({ port, settings, frames }) {
  const pipeline = createPosePipeline(pool);
  function handleVideoFrame(videoFrame) {
    const startMs = performance.now();
    const timestampMs = videoFrame.timestamp / 1000;
    if (settings.isPaused || !pipeline.canAcceptFrame(timestampMs)) {
      videoFrame.close();
      return;
    }
    pipeline.processFrame(videoFrame, timestampMs, settings).then((frame) => {
      port.postMessage({ frame, processingMs: performance.now() - startMs });
    }, postError);
  }
  port.onmessage = ({ data }) => {
    if (data instanceof VideoFrame) handleVideoFrame(convertToRgba(data));
    else settings = data;
  };
  await frames?.pipeTo(new WritableStream({ write: handleVideoFrame }));
}

async function handleRequest(request) {
  if (request.type === 'connect') return connectCamera(request);
  pool = await loadWorkerPool(request.inferencePorts, request.modelUrls, (progress) =>
    postStatus({ type: 'progress', progress }),
  );
  postStatus({ type: 'loaded' });
}

self.onmessage = ({ data }) => handleRequest(data).catch(postError);
