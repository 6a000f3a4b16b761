import { getDistanceToSegment, type Point } from '@/core/math/geometry';
import { createRandom } from '@/core/math/random';

// Positions are in metres from the tee: x is to the right and y is down the hole.

export type Terrain = 'rough' | 'fairway' | 'green' | 'bunker' | 'water';

/** The ground within `radiusM` of a segment. */
export interface Area {
  terrain: Terrain;
  from: Point;
  to: Point;
  radiusM: number;
}

export interface Hole {
  par: number;
  pin: Point;
  /** Later areas cover earlier ones, and the rest is rough. */
  areas: readonly Area[];
  /** In m/s. */
  wind: Point;
  /** The downhill acceleration on the green, in m/s². */
  slope: Point;
}

function createArea(
  terrain: Terrain,
  radiusM: number,
  fromX: number,
  fromY: number,
  toX: number,
  toY: number,
): Area {
  return { terrain, radiusM, from: { x: fromX, y: fromY }, to: { x: toX, y: toY } };
}

const LAYOUTS = [
  {
    par: 3,
    pin: { x: 2, y: 122 },
    windSpeedMPerSec: 2,
    slopeMPerSec2: 0.06,
    areas: [
      createArea('fairway', 18, 0, 0, 0, 120),
      createArea('water', 12, -40, 50, -30, 84),
      createArea('green', 14, -2, 120, 4, 123),
      createArea('bunker', 5, 17, 101, 23, 110),
    ],
  },
  {
    par: 4,
    pin: { x: 34, y: 305 },
    windSpeedMPerSec: 4,
    slopeMPerSec2: 0.11,
    areas: [
      createArea('fairway', 21, 0, 0, -2, 190),
      createArea('fairway', 21, -2, 190, 33, 302),
      createArea('green', 13, 31, 302, 36, 308),
      createArea('bunker', 8, 28, 176, 33, 196),
      createArea('bunker', 5, 11, 296, 14, 311),
    ],
  },
  {
    par: 5,
    pin: { x: -30, y: 455 },
    windSpeedMPerSec: 6,
    slopeMPerSec2: 0.16,
    areas: [
      createArea('fairway', 20, 0, 0, 8, 220),
      createArea('fairway', 20, 8, 220, -29, 452),
      createArea('water', 15, -38, 130, -31, 225),
      createArea('water', 11, 14, 405, 6, 455),
      createArea('green', 12, -32, 452, -28, 458),
      createArea('bunker', 5, -52, 440, -44, 432),
    ],
  },
];

export const HOLE_COUNT = LAYOUTS.length;

/** The seed sets the directions of the wind and of the slopes. */
export function createHoles(seed: number): Hole[] {
  const random = createRandom(seed);
  const createVector = (length: number): Point => {
    const angleRad = random.getNumber(0, 2 * Math.PI);
    return { x: length * Math.sin(angleRad), y: length * Math.cos(angleRad) };
  };
  return LAYOUTS.map(({ windSpeedMPerSec, slopeMPerSec2, ...layout }) => ({
    ...layout,
    wind: createVector(windSpeedMPerSec),
    slope: createVector(slopeMPerSec2),
  }));
}

export function getTerrain({ areas }: Hole, position: Point): Terrain {
  return (
    areas.findLast(({ from, to, radiusM }) => getDistanceToSegment(position, from, to) <= radiusM)?.terrain ??
    'rough'
  );
}
