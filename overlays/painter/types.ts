import type { Point, Rect } from '@/core/math/geometry';

export type Gradient =
  | { type: 'linear'; from: Point; to: Point; colors: readonly string[] }
  | { type: 'radial'; center: Point; radius: number; colors: readonly string[] };

export interface ShapeStyle {
  fill?: string | Gradient;
  /** Strokes have round caps and joins, and are drawn over the fill. */
  stroke?: string;
  strokeWidth?: number;
  dashLength?: number;
  opacity?: number;
}

/** A string is a fill colour: `#rrggbb`, `#rrggbbaa` or `rgba(r,g,b,a)`. */
export type Style = string | ShapeStyle;

export interface TextStyle {
  size: number;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** A dark outline keeps text legible over the camera image. */
  hasOutline?: boolean;
  /** Wider text is scaled down to fit. */
  maxWidth?: number;
}

/** Applied in the order translation, rotation, scale. */
export interface Transform {
  x?: number;
  y?: number;
  rotationDeg?: number;
  scale?: number;
  scaleX?: number;
  scaleY?: number;
  /** Multiplies the opacity of each shape separately. */
  opacity?: number;
}

/** Immediate-mode drawing that owns every native object, so that overlays allocate none. */
export interface Painter {
  drawCircle(center: Point, radius: number, style: Style): void;
  drawEllipse(center: Point, radiusX: number, radiusY: number, style: Style): void;
  drawRect(rect: Rect, style: Style, cornerRadius?: number): void;
  drawLine(from: Point, to: Point, color: string, width: number, opacity?: number): void;
  /** Angles run clockwise from 12 o'clock. */
  drawArc(center: Point, radius: number, startDeg: number, sweepDeg: number, style: ShapeStyle): void;
  /** Closed when `style` has a fill, otherwise an open line. */
  drawPolygon(points: readonly Point[], style: Style): void;
  /** Parsed paths are cached by `pathData`, so pass constants and position them with `withTransform`. */
  drawPath(pathData: string, style: Style): void;
  /** `position.y` is the vertical centre of the capitals. */
  drawText(text: string, position: Point, style: TextStyle): void;
  measureText(text: string, size: number): number;
  withTransform(transform: Transform, draw: () => void): void;
  withClip(rect: Rect, draw: () => void): void;
  /**
   * Draws static content inside `rect` as one bitmap. `draw` runs only when `key` or `rect` is new, so `key`
   * names everything else that the content depends on. Move a layer with `withTransform`.
   */
  drawLayer(key: string, rect: Rect, draw: () => void): void;
}
