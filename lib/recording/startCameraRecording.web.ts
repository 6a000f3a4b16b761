import { videoElementRef } from './cameraRefs';
import type { StartRecording } from './types';
import { drawMirroredImage } from './web/drawMirroredImage';
import { startCanvasRecording } from './web/startCanvasRecording';

export const startCameraRecording: StartRecording = (request) =>
  startCanvasRecording(request, (context, rect) => {
    if (videoElementRef.current) drawMirroredImage(context, videoElementRef.current, rect);
  });
