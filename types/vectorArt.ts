/** One SVG path. Overlays and react-native-svg components draw the same data. */
export interface VectorShape {
  path: string;
  fill?: string;
  stroke?: string;
  /** Strokes have round caps and joins. */
  strokeWidth?: number;
  opacity?: number;
}

/** Shapes in drawing order, inside the square from (-50, -50) to (50, 50). */
export type VectorArt = readonly VectorShape[];
