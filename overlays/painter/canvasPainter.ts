import { COLORS, FONTS } from '@/constants/theme';
import { toRadians, type Rect } from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';

import { getLayerKey, getLayerTransform } from './layerLayout';
import { createResourceCache } from './resourceCache';
import { BASE_FONT_SIZE, getTextTransform, hasChineseText, TEXT_OUTLINE } from './textLayout';
import type { Gradient, Painter, ShapeStyle, Style, Transform } from './types';

type Context = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

const MAX_PIXEL_RATIO = 2;
const paths = createResourceCache<Path2D>(1024);
const textWidths = createResourceCache<number>(256);
export const canvasLayers = createResourceCache<ImageBitmap>(24, (bitmap) => bitmap.close());

/** Returns the pixels per point at which the screen is drawn. */
export function getCanvasPixelRatio(): number {
  return Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO);
}

function createGradient(context: Context, gradient: Gradient): CanvasGradient {
  const result =
    gradient.type === 'linear'
      ? context.createLinearGradient(gradient.from.x, gradient.from.y, gradient.to.x, gradient.to.y)
      : context.createRadialGradient(
          gradient.center.x,
          gradient.center.y,
          0,
          gradient.center.x,
          gradient.center.y,
          Math.max(0, gradient.radius),
        );
  gradient.colors.forEach((color, index) => result.addColorStop(index / (gradient.colors.length - 1), color));
  return result;
}

/**
 * The browser's painter. Its 2D canvas needs no wasm download and stays fast without a GPU.
 * `layerScale` is the resolution of cached layers, in pixels per stage unit.
 */
export function createCanvasPainter(targetContext: Context, layerScale: number): Painter {
  let context = targetContext;
  let opacity = 1;
  function applyStyle(
    style: Style,
    fillShape = (): void => context.fill(),
    strokeShape = (): void => context.stroke(),
  ): void {
    const shapeStyle: ShapeStyle = typeof style === 'string' ? { fill: style } : style;
    const { fill, stroke, strokeWidth = 1, dashLength } = shapeStyle;
    context.globalAlpha = clamp(opacity * (shapeStyle.opacity ?? 1), 0, 1);
    if (fill) {
      context.fillStyle = typeof fill === 'string' ? fill : createGradient(context, fill);
      fillShape();
    }
    if (!stroke || strokeWidth <= 0) return;
    context.strokeStyle = stroke;
    context.lineWidth = strokeWidth;
    context.lineCap = context.lineJoin = 'round';
    if (dashLength) context.setLineDash([dashLength]);
    strokeShape();
    if (dashLength) context.setLineDash([]);
  }
  function drawShape(style: Style, buildPath: () => void): void {
    context.beginPath();
    buildPath();
    applyStyle(style);
  }
  function withTransform(transform: Transform, draw: () => void): void {
    const { x = 0, y = 0, rotationDeg = 0, scale = 1, scaleX = 1, scaleY = 1 } = transform;
    const outerOpacity = opacity;
    opacity *= Math.max(0, transform.opacity ?? 1);
    context.save();
    context.translate(x, y);
    context.rotate(toRadians(rotationDeg));
    context.scale(scale * scaleX, scale * scaleY);
    draw();
    context.restore();
    opacity = outerOpacity;
  }
  function selectFont(text: string): void {
    context.font = hasChineseText(text)
      ? `900 ${BASE_FONT_SIZE}px sans-serif`
      : `${BASE_FONT_SIZE}px ${FONTS[900]}`;
  }
  function getBaseWidth(text: string): number {
    return textWidths.getOrCreate(text, () => {
      selectFont(text);
      return context.measureText(text).width;
    });
  }
  function renderLayer(rect: Rect, draw: () => void): ImageBitmap {
    const canvas = new OffscreenCanvas(
      Math.ceil(rect.width * layerScale),
      Math.ceil(rect.height * layerScale),
    );
    const [outerContext, outerOpacity] = [context, opacity];
    [context, opacity] = [canvas.getContext('2d')!, 1];
    withTransform(getLayerTransform(rect, canvas), draw);
    [context, opacity] = [outerContext, outerOpacity];
    return canvas.transferToImageBitmap();
  }
  const drawEllipse: Painter['drawEllipse'] = ({ x, y }, radiusX, radiusY, style) =>
    drawShape(style, () => context.ellipse(x, y, Math.abs(radiusX), Math.abs(radiusY), 0, 0, 2 * Math.PI));
  return {
    withTransform,
    drawEllipse,
    drawCircle: (center, radius, style) =>
      drawEllipse(center, Math.max(0, radius), Math.max(0, radius), style),
    drawRect: ({ x, y, width, height }, style, cornerRadius = 0) =>
      drawShape(style, () => context.roundRect(x, y, width, height, Math.max(0, cornerRadius))),
    drawLine: (from, to, stroke, strokeWidth, lineOpacity) =>
      drawShape({ stroke, strokeWidth, opacity: lineOpacity }, () => {
        context.moveTo(from.x, from.y);
        context.lineTo(to.x, to.y);
      }),
    drawArc: ({ x, y }, radius, startDeg, sweepDeg, style) =>
      drawShape(style, () =>
        context.arc(
          x,
          y,
          Math.abs(radius),
          toRadians(startDeg - 90),
          toRadians(startDeg - 90 + sweepDeg),
          sweepDeg < 0,
        ),
      ),
    drawPolygon: (points, style) =>
      drawShape(style, () => {
        for (const { x, y } of points) context.lineTo(x, y);
        if (typeof style === 'string' || style.fill) context.closePath();
      }),
    drawPath(pathData, style) {
      const path = paths.getOrCreate(pathData, () => new Path2D(pathData));
      applyStyle(
        style,
        () => context.fill(path),
        () => context.stroke(path),
      );
    },
    measureText: (text, size) => (getBaseWidth(text) * size) / BASE_FONT_SIZE,
    drawText: (text, position, style) =>
      withTransform(getTextTransform(getBaseWidth(text), position, style), () => {
        selectFont(text);
        if (style.hasOutline) applyStyle(TEXT_OUTLINE, undefined, () => context.strokeText(text, 0, 0));
        applyStyle(style.color ?? COLORS.text, () => context.fillText(text, 0, 0));
      }),
    withClip({ x, y, width, height }, draw) {
      context.save();
      context.beginPath();
      context.rect(x, y, width, height);
      context.clip();
      draw();
      context.restore();
    },
    drawLayer(key, rect, draw) {
      const bitmap = canvasLayers.getOrCreate(getLayerKey(key, rect, layerScale), () =>
        renderLayer(rect, draw),
      );
      context.globalAlpha = Math.min(1, opacity);
      context.drawImage(bitmap, rect.x, rect.y, rect.width, rect.height);
    },
  };
}
