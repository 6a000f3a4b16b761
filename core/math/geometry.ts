/** A point or vector whose y axis points down. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function getDistance(from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function getMidpoint(first: Point, second: Point): Point {
  return interpolatePoint(first, second, 0.5);
}

export function getRectCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the direction from `from` to `to` in (-180, 180]: 0 is up and 90 is towards +x. */
export function getDirectionDeg(from: Point, to: Point): number {
  return toDegrees(Math.atan2(to.x - from.x, from.y - to.y));
}

/** Returns the unsigned difference between two directions, in [0, 180]. */
export function getAngleDifferenceDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return differenceDeg > 180 ? 360 - differenceDeg : differenceDeg;
}

/** Returns the angle at `vertex` in [0, 180]; a straight limb is 180. */
export function getJointAngleDeg(first: Point, vertex: Point, second: Point): number {
  return getAngleDifferenceDeg(getDirectionDeg(vertex, first), getDirectionDeg(vertex, second));
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return getDistance(point, start);
  const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return getDistance(point, interpolatePoint(start, end, Math.min(1, Math.max(0, projection))));
}
