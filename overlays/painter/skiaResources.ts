import type {
  SkColor,
  SkFont,
  SkImage,
  Skia,
  SkPaint,
  SkPath,
  SkShader,
  SkTypeface,
} from '@shopify/react-native-skia';

import { computeSum } from '@/core/math/scalar';

import { createResourceCache, type ResourceCache } from './resourceCache';
import { BASE_FONT_SIZE, hasChineseText } from './textLayout';
import type { Gradient, Style } from './types';

export type SkiaApi = typeof Skia;

export interface Typefaces {
  latin: SkTypeface;
  chinese: SkTypeface;
}

interface ShapedText {
  font: SkFont;
  width: number;
}

/** The native objects that outlive a frame. */
export interface SkiaResources {
  skia: SkiaApi;
  layers: ResourceCache<SkImage>;
  getPath(pathData: string): SkPath;
  shapeText(text: string): ShapedText;
  /** Calls `draw` with the fill paint and then with the stroke paint of `style`. */
  applyStyle(style: Style, opacity: number, draw: (paint: SkPaint) => void): void;
}

// Values of Skia's enums, whose module cannot be imported without the native runtime.
const PAINT_STYLE_STROKE = 1;
const STROKE_ROUND = 1;
const TILE_MODE_CLAMP = 0;

function createShader(skia: SkiaApi, gradient: Gradient, colors: SkColor[]): SkShader {
  return gradient.type === 'linear'
    ? skia.Shader.MakeLinearGradient(gradient.from, gradient.to, colors, null, TILE_MODE_CLAMP)
    : skia.Shader.MakeRadialGradient(gradient.center, gradient.radius, colors, null, TILE_MODE_CLAMP);
}

function parsePath(skia: SkiaApi, pathData: string): SkPath {
  const path = skia.Path.MakeFromSVGString(pathData);
  if (!path) throw new Error(`pathData is not a valid SVG path: ${pathData}`);
  return path;
}

export function createSkiaResources(skia: SkiaApi, typefaces: Typefaces): SkiaResources {
  const latinFont = skia.Font(typefaces.latin, BASE_FONT_SIZE);
  const chineseFont = skia.Font(typefaces.chinese, BASE_FONT_SIZE);
  const fillPaint = skia.Paint();
  const strokePaint = skia.Paint();
  strokePaint.setStyle(PAINT_STYLE_STROKE);
  strokePaint.setStrokeCap(STROKE_ROUND);
  strokePaint.setStrokeJoin(STROKE_ROUND);
  const colors = createResourceCache<SkColor>(1024);
  const texts = createResourceCache<ShapedText>(256);
  const paths = createResourceCache<SkPath>(1024, (path) => path.dispose());
  const layers = createResourceCache<SkImage>(24, (image) => image.dispose());
  const getColor = (color: string): SkColor => colors.getOrCreate(color, () => skia.Color(color));

  function setColor(paint: SkPaint, color: string, opacity: number): void {
    const components = getColor(color);
    paint.setColor(components);
    if (opacity < 1) paint.setAlphaf(components[3] * opacity);
  }

  function applyFill(fill: string | Gradient, opacity: number, draw: (paint: SkPaint) => void): void {
    setColor(fillPaint, typeof fill === 'string' ? fill : '#ffffff', opacity);
    if (typeof fill === 'string') return draw(fillPaint);
    const shader = createShader(skia, fill, fill.colors.map(getColor));
    fillPaint.setShader(shader);
    draw(fillPaint);
    fillPaint.setShader(null);
    shader.dispose();
  }

  function applyStroke(dashLength: number | undefined, draw: (paint: SkPaint) => void): void {
    if (!dashLength) return draw(strokePaint);
    const dashEffect = skia.PathEffect.MakeDash([dashLength, dashLength]);
    strokePaint.setPathEffect(dashEffect);
    draw(strokePaint);
    strokePaint.setPathEffect(null);
    dashEffect.dispose();
  }

  return {
    skia,
    layers,
    getPath: (pathData) => paths.getOrCreate(pathData, () => parsePath(skia, pathData)),
    shapeText: (text) =>
      texts.getOrCreate(text, () => {
        const font = hasChineseText(text) ? chineseFont : latinFont;
        return { font, width: computeSum(font.getGlyphWidths(font.getGlyphIDs(text))) };
      }),
    applyStyle(style, inheritedOpacity, draw) {
      if (typeof style === 'string') return applyFill(style, inheritedOpacity, draw);
      const opacity = inheritedOpacity * (style.opacity ?? 1);
      if (opacity <= 0) return;
      if (style.fill) applyFill(style.fill, opacity, draw);
      const { stroke, strokeWidth = 1 } = style;
      // Skia draws a hairline at width 0, and keeps the previous width for a negative one.
      if (!stroke || strokeWidth <= 0) return;
      setColor(strokePaint, stroke, opacity);
      strokePaint.setStrokeWidth(strokeWidth);
      applyStroke(style.dashLength, draw);
    },
  };
}
