import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import type { Point, Rect } from '@/core/math/geometry';

import { getLayerKey, getLayerTransform } from './layerLayout';
import type { SkiaResources } from './skiaResources';
import { BASE_FONT_SIZE, getTextTransform, TEXT_OUTLINE } from './textLayout';
import type { Painter, Style, Transform } from './types';

// Values of Skia's enums, whose module cannot be imported without the native runtime.
const CLIP_OP_INTERSECT = 1;
export const FILTER_MODE_LINEAR = 1;
export const MIPMAP_MODE_NONE = 0;

function getOvalRect({ x, y }: Point, radiusX: number, radiusY: number): Rect {
  return { x: x - radiusX, y: y - radiusY, width: 2 * radiusX, height: 2 * radiusY };
}

/** `layerScale` is the resolution of cached layers, in pixels per stage unit. */
export function createSkiaPainter(
  resources: SkiaResources,
  targetCanvas: SkCanvas,
  layerScale: number,
): Painter {
  const { skia } = resources;
  let canvas = targetCanvas;
  let opacity = 1;
  const applyStyle = (style: Style, draw: (paint: SkPaint) => void): void =>
    resources.applyStyle(style, opacity, draw);

  function withTransform(transform: Transform, draw: () => void): void {
    const { x = 0, y = 0, rotationDeg, scale = 1, scaleX = 1, scaleY = 1 } = transform;
    const outerOpacity = opacity;
    opacity *= Math.max(0, transform.opacity ?? 1);
    canvas.save();
    canvas.translate(x, y);
    if (rotationDeg) canvas.rotate(rotationDeg, 0, 0);
    canvas.scale(scale * scaleX, scale * scaleY);
    draw();
    canvas.restore();
    opacity = outerOpacity;
  }

  function renderLayer(rect: Rect, draw: () => void): SkImage {
    // A raster surface gives an image that the UI thread's GPU context can draw too.
    const surface = skia.Surface.Make(
      Math.ceil(rect.width * layerScale),
      Math.ceil(rect.height * layerScale),
    );
    if (!surface) throw new Error(`Cannot allocate a layer of ${rect.width} x ${rect.height} stage units`);
    const [outerCanvas, outerOpacity] = [canvas, opacity];
    [canvas, opacity] = [surface.getCanvas(), 1];
    canvas.clear(skia.Color('#00000000'));
    withTransform(getLayerTransform(rect, { width: surface.width(), height: surface.height() }), draw);
    [canvas, opacity] = [outerCanvas, outerOpacity];
    const image = surface.makeImageSnapshot();
    surface.dispose();
    return image;
  }

  return {
    withTransform,
    drawCircle: ({ x, y }, radius, style) =>
      applyStyle(style, (paint) => canvas.drawCircle(x, y, radius, paint)),
    drawEllipse: (center, radiusX, radiusY, style) =>
      applyStyle(style, (paint) => canvas.drawOval(getOvalRect(center, radiusX, radiusY), paint)),
    drawRect: (rect, style, cornerRadius = 0) =>
      applyStyle(style, (paint) => canvas.drawRRect({ rect, rx: cornerRadius, ry: cornerRadius }, paint)),
    drawLine: (from, to, stroke, strokeWidth, lineOpacity) =>
      applyStyle({ stroke, strokeWidth, opacity: lineOpacity }, (paint) =>
        canvas.drawLine(from.x, from.y, to.x, to.y, paint),
      ),
    drawArc: (center, radius, startDeg, sweepDeg, style) =>
      applyStyle(style, (paint) =>
        canvas.drawArc(getOvalRect(center, radius, radius), startDeg - 90, sweepDeg, false, paint),
      ),
    drawPath: (pathData, style) =>
      applyStyle(style, (paint) => canvas.drawPath(resources.getPath(pathData), paint)),
    drawPolygon(points, style) {
      const path = skia.Path.Polygon([...points], typeof style === 'string' || style.fill !== undefined);
      applyStyle(style, (paint) => canvas.drawPath(path, paint));
      path.dispose();
    },
    measureText: (text, size) => (resources.shapeText(text).width * size) / BASE_FONT_SIZE,
    drawText(text, position, style) {
      if (text === '') return;
      const { font, width } = resources.shapeText(text);
      const drawGlyphs = (paint: SkPaint): void => canvas.drawText(text, 0, 0, paint, font);
      withTransform(getTextTransform(width, position, style), () => {
        if (style.hasOutline) applyStyle(TEXT_OUTLINE, drawGlyphs);
        applyStyle(style.color ?? COLORS.text, drawGlyphs);
      });
    },
    withClip(rect, draw) {
      canvas.save();
      canvas.clipRect(rect, CLIP_OP_INTERSECT, false);
      draw();
      canvas.restore();
    },
    drawLayer(key, rect, draw) {
      const image = resources.layers.getOrCreate(getLayerKey(key, rect, layerScale), () =>
        renderLayer(rect, draw),
      );
      const source = { x: 0, y: 0, width: image.width(), height: image.height() };
      applyStyle('#ffffff', (paint) =>
        canvas.drawImageRectOptions(image, source, rect, FILTER_MODE_LINEAR, MIPMAP_MODE_NONE, paint),
      );
    },
  };
}
