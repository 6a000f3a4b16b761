import type { StartRecording } from '@/lib/recording/types';
import { startCanvasRecording } from '@/lib/recording/web/startCanvasRecording';
import { createCanvasPainter } from '@/overlays/painter/canvasPainter';

import { drawSimulatedImage } from './drawSimulatedImage';
import { simulatedFrameStore } from './frameEmitter';

export const startSimulatedRecording: StartRecording = (request) =>
  startCanvasRecording(request, (context, rect) => {
    const painter = createCanvasPainter(context, 1);
    painter.withTransform(rect, () => drawSimulatedImage(painter, simulatedFrameStore.getState(), rect));
  });
