import { mirrorPosture, type Posture } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import type { Random } from '@/core/math/random';
import { KEYPOINT } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';

import { PAIR_SHAPES, SOLO_SHAPES } from './shapes';

/** One player's part of a cut-out, in body heights. */
export interface Figure {
  posture: Posture;
  /** `posture` projected at the origin. */
  pose: Pose;
  /** From the wall's centre. */
  x: number;
  /** The avatar's position while the player stands where the session started. */
  homeX: number;
}

export interface Wall {
  index: number;
  shapeIndex: number;
  startMs: number;
  arrivalMs: number;
  /** By player index. */
  figures: readonly Figure[];
}

const WALLS_PER_LEVEL = 4;
const INITIAL_SHAPE_COUNT = 4;
const SHAPES_PER_LEVEL = 3;
/** Later levels drop the easiest shapes. */
const MAX_SHAPE_CHOICE_COUNT = 9;
const APPROACH_DURATION_MS = { initial: 3900, perLevel: -500, minimum: 2000 };
const FIRST_OFF_CENTER_LEVEL = 3;
const OFF_CENTER_DISTANCE = 0.3;

export function getLevel(wallIndex: number): number {
  return 1 + Math.floor(wallIndex / WALLS_PER_LEVEL);
}

export function projectShape(posture: Posture): Pose {
  return projectPosture(posture, { x: 0, floorY: 0, bodyHeight: 1 });
}

function createSoloFigure(shape: Posture, level: number, random: Random): Figure {
  const posture = random.getNumber() < 0.5 ? shape : mirrorPosture(shape);
  const x = level >= FIRST_OFF_CENTER_LEVEL ? random.getInteger(-1, 1) * OFF_CENTER_DISTANCE : 0;
  return { posture, pose: projectShape(posture), x, homeX: 0 };
}

/** The avatars join hands while the players keep their distance in the room. */
function createPairFigure(posture: Posture, playerIndex: number): Figure {
  const pose = projectShape(posture);
  const x = -pose[playerIndex === 0 ? KEYPOINT.rightFinger : KEYPOINT.leftFinger].x;
  return { posture, pose, x, homeX: x };
}

export function createWall(
  previousWall: Wall | null,
  startMs: number,
  playerCount: number,
  random: Random,
): Wall {
  const index = previousWall ? previousWall.index + 1 : 0;
  const level = getLevel(index);
  const shapeIndices = [...(playerCount === 1 ? SOLO_SHAPES : PAIR_SHAPES).keys()]
    .slice(0, INITIAL_SHAPE_COUNT + SHAPES_PER_LEVEL * (level - 1))
    .slice(-MAX_SHAPE_CHOICE_COUNT);
  const shapeIndex = random.pickItem(
    shapeIndices.filter((candidate) => candidate !== previousWall?.shapeIndex),
  );
  const { initial, perLevel, minimum } = APPROACH_DURATION_MS;
  return {
    index,
    shapeIndex,
    startMs,
    arrivalMs: startMs + Math.max(minimum, initial + perLevel * (level - 1)),
    figures:
      playerCount === 1
        ? [createSoloFigure(SOLO_SHAPES[shapeIndex], level, random)]
        : PAIR_SHAPES[shapeIndex].map(createPairFigure),
  };
}
