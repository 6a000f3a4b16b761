import type { VectorArt } from '@/types/vectorArt';

import { createCirclePath } from '../paths';

/** Returns an outline that reaches about `radius` from the origin. */
type CreateOutline = (radius: number) => string;

export interface BadgeTone {
  rim: string;
  rimShadow: string;
  face: string;
}

export const BADGE_TONES = {
  red: { rim: '#f87171', rimShadow: '#991b1b', face: '#4c0f14' },
  orange: { rim: '#fb923c', rimShadow: '#9a3412', face: '#4a1a08' },
  gold: { rim: '#fde047', rimShadow: '#a16207', face: '#3f2507' },
  green: { rim: '#4ade80', rimShadow: '#166534', face: '#07361c' },
  teal: { rim: '#2dd4bf', rimShadow: '#115e59', face: '#063634' },
  blue: { rim: '#60a5fa', rimShadow: '#1e40af', face: '#14245a' },
  violet: { rim: '#a78bfa', rimShadow: '#5b21b6', face: '#2b1160' },
  pink: { rim: '#f472b6', rimShadow: '#9d174d', face: '#4c0b2a' },
} satisfies Record<string, BadgeTone>;

/** `innerRatio` scales every second vertex, which makes a star. */
function definePolygon(vertexCount: number, startAngleDeg: number, innerRatio = 1): CreateOutline {
  return (radius) => {
    const vertices = Array.from({ length: vertexCount }, (_, index) => {
      const angleRad = (startAngleDeg / 180 + (2 * index) / vertexCount) * Math.PI;
      const distance = index % 2 === 0 ? radius : radius * innerRatio;
      return `${(distance * Math.sin(angleRad)).toFixed(1)} ${(-distance * Math.cos(angleRad)).toFixed(1)}`;
    });
    return `M${vertices.join('L')}Z`;
  };
}

export const BADGE_OUTLINES = {
  hexagon: definePolygon(6, 0),
  octagon: definePolygon(8, 22.5),
  rosette: definePolygon(28, 0, 0.88),
  square: (radius) => definePolygon(4, 45)(radius * 1.2),
  circle: (radius) => createCirclePath(0, 0, radius - 2),
  shield(radius) {
    const side = radius * 0.86;
    return `M0 ${-radius}L${side} ${-radius * 0.76}V0Q${side} ${radius * 0.7} 0 ${radius}Q${-side} ${radius * 0.7} ${-side} 0V${-radius * 0.76}Z`;
  },
} satisfies Record<string, CreateOutline>;

export function createBadgeFrame(
  createOutline: CreateOutline,
  { rim, rimShadow, face }: BadgeTone,
): VectorArt {
  return [
    { path: createOutline(46), fill: rimShadow, stroke: rimShadow, strokeWidth: 8 },
    { path: createOutline(44), fill: rim, stroke: rim, strokeWidth: 6 },
    { path: createOutline(40), fill: face, stroke: face, strokeWidth: 4 },
    { path: createCirclePath(0, 0, 30), fill: rim, opacity: 0.16 },
  ];
}
