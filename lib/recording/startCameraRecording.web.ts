import { videoElementRef } from './cameraRefs';
import { drawMirroredImage } from './web/drawMirroredImage';
import { startCanvasRecording } from './web/startCanvasRecording';

export const startCameraRecording = (request) =>
  startCanvasRecording(request, (context, rect) => {
    if (videoElementRef.current) drawMirroredImage(context, videoElementRef.current, rect);
  });
