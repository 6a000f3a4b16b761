export function connectInferenceWorker(port, onProgress) {
  const pendingRequests = [];
  function sendRequest(request, transfer) {
    port.postMessage(request, transfer);
    return new Promise((resolve, reject) => pendingRequests.push({ resolve, reject }));
  }
  port.onmessage = ({ data: response }) => {
    if (response.type === 'progress') onProgress(response.progress);
    else if (response.type === 'error') pendingRequests.shift()?.reject(new Error(response.message));
    else pendingRequests.shift()?.resolve(response);
  };
  return {
    loadModels: (modelUrls) => sendRequest({ type: 'load', modelUrls }, []),
    runJob: (job, frame) => sendRequest({ type: 'run', job, frame }, [frame]),
  };
}
