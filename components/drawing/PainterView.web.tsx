import { useEffect, useRef } from 'react';

import { useAnimationFrames } from '@/hooks/useAnimationFrames';
import { canvasLayers, createCanvasPainter, getCanvasPixelRatio } from '@/overlays/painter/canvasPainter';

export function PainterView({ size, draw }) {
  const canvasRef = useRef(null);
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
