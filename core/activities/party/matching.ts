import type { BodyState } from '@/core/detectors/types';
import {
  getDistance,
  getDistanceToSegment,
  interpolatePoint,
  type Point,
  type Rect,
} from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';
import { getSmoothingWeight } from '@/core/math/smoothing';
import { JOINTS } from '@/core/pose/keypoints';
import type { Pose, Side } from '@/core/pose/types';
import type { TrackedPlayer } from '@/core/session/types';

import { measureFit, type Fit } from '../poseWall/measureFit';
import type { Move } from './moves';
import type { Dancer } from './types';

/** In body heights. A wrist hits from beyond the drawn radius, because people aim with the palm. */
export const TARGET_RADIUS = 0.075;
const HIT_RADIUS = 0.125;
/** Targets follow a player who drifts across the room, but not a single lean or reach. */
const ANCHOR_TIME_CONSTANT_MS = 900;

export function updateAnchor(dancer: Dancer, body: BodyState, timeMs: number): Point {
  const position = { x: body.hipCenter.x, y: body.shoulderCenter.y + body.verticalOffset * body.bodyHeight };
  const previous = dancer.anchor ?? { ...position, timeMs };
  const weight = getSmoothingWeight(timeMs - previous.timeMs, ANCHOR_TIME_CONSTANT_MS);
  dancer.anchor = { ...interpolatePoint(previous, position, weight), timeMs };
  return dancer.anchor;
}

function clampPoint({ x, y }: Point, area: Rect, margin: number): Point {
  return {
    x: clamp(x, area.x + margin, area.x + area.width - margin),
    y: clamp(y, area.y + margin, area.y + area.height - margin),
  };
}

/** Returns the centres of the move's targets in stage units, each wholly inside `area`. */
export function computeTargetPositions(move: Move, anchor: Point, bodyHeight: number, area: Rect): Point[] {
  return move.targets.map(({ x, y }) =>
    clampPoint(
      { x: anchor.x + x * bodyHeight, y: anchor.y + y * bodyHeight },
      area,
      TARGET_RADIUS * bodyHeight,
    ),
  );
}

/** The player may stand anywhere, and step freely during an arm pose. */
export function measurePoseFit(move: Move, pose: Pose, bodyHeight: number): Fit {
  const fit = measureFit(pose, { bodyHeight, sideOffset: 0 }, { ...move, x: 0, homeX: 0 });
  return move.kind === 'bodyPose' ? fit : { ...fit, leftLeg: 0, rightLeg: 0 };
}

function measureReach({ pose, body, visibleArea }: TrackedPlayer, side: Side, target?: Point): number {
  if (!target) return 0;
  const { isVisible, previousPosition, position } = body.hands[side];
  const wrist = pose[JOINTS[side].wrist];
  // In a small room a hand overshoots a target at the edge and leaves the image; it counts as at the edge.
  const edgePoint = clampPoint(wrist, visibleArea, 0);
  return Math.min(
    getDistance(wrist, edgePoint) > 0 ? getDistance(edgePoint, target) : Infinity,
    isVisible ? getDistanceToSegment(target, previousPosition, position) : Infinity,
  );
}

/** Returns the player's distance from `move` as a share of its tolerance. Either hand may take a target. */
export function measureMoveError(move: Move, player: TrackedPlayer, anchor: Point): number {
  const { bodyHeight } = player.body;
  if (move.kind !== 'targets')
    return Math.max(...Object.values(measurePoseFit(move, player.pose, bodyHeight)));
  const [first, second] = computeTargetPositions(move, anchor, bodyHeight, player.visibleArea);
  const distance = Math.min(
    Math.max(measureReach(player, 'left', first), measureReach(player, 'right', second)),
    Math.max(measureReach(player, 'right', first), measureReach(player, 'left', second)),
  );
  return distance / (HIT_RADIUS * bodyHeight);
}
