import { toRadians } from '@/core/math/geometry';

/** Body axes: x is the figure's right, y is up and z is forwards. */
export type Vector3 = readonly [x: number, y: number, z: number];

export function addScaled(base: Vector3, vector: Vector3, scale = 1): Vector3 {
  return [base[0] + vector[0] * scale, base[1] + vector[1] * scale, base[2] + vector[2] * scale];
}

export function computeDotProduct(first: Vector3, second: Vector3): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getLength(vector: Vector3): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

export function normalizeVector(vector: Vector3): Vector3 {
  return addScaled([0, 0, 0], vector, 1 / (getLength(vector) || 1));
}

export function interpolateVector(from: Vector3, to: Vector3, fraction: number): Vector3 {
  return addScaled(from, addScaled(to, from, -1), fraction);
}

/** Rotates `vector` so that a positive `angleDeg` turns axis `fromAxis` towards axis `toAxis`. */
export function rotateVector(vector: Vector3, fromAxis: number, toAxis: number, angleDeg: number): Vector3 {
  if (angleDeg === 0) return vector;
  const cosine = Math.cos(toRadians(angleDeg));
  const sine = Math.sin(toRadians(angleDeg));
  const rotated: [number, number, number] = [...vector];
  rotated[fromAxis] = vector[fromAxis] * cosine - vector[toAxis] * sine;
  rotated[toAxis] = vector[fromAxis] * sine + vector[toAxis] * cosine;
  return rotated;
}
