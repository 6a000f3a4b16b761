import { useEffect, useRef, type ReactElement } from 'react';

import { useAnimationFrames } from '@/hooks/ui/useAnimationFrames';
import { canvasLayers, createCanvasPainter, getCanvasPixelRatio } from '@/overlays/painter/canvasPainter';

import type { PainterViewProps } from './types';

export function PainterView({ size, draw }: PainterViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const pixelRatio = getCanvasPixelRatio();
  useEffect(() => canvasLayers.clear, []);
  useAnimationFrames(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return;
    context.reset();
    context.scale(pixelRatio, pixelRatio);
    draw(createCanvasPainter(context, pixelRatio));
  });
  return (
    <canvas
      ref={canvasRef}
      width={Math.round(size.width * pixelRatio)}
      height={Math.round(size.height * pixelRatio)}
      style={size}
    />
  );
}
