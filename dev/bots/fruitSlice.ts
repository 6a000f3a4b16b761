import { getTimeScale } from '@/core/activities/fruitSlice/field';
import { getProjectilePosition } from '@/core/activities/fruitSlice/projectile';
import type { FruitSliceState, Projectile } from '@/core/activities/fruitSlice/types';
import { createPosture, HIP_HEIGHT } from '@/core/animation/posture';
import { PROPORTIONS } from '@/core/animation/projectPosture';
import { getDistance, getDistanceToSegment, interpolatePoint, type Point } from '@/core/math/geometry';
import { clamp, getFraction, moveTowards } from '@/core/math/scalar';
import { SIDES } from '@/core/pose/keypoints';

import type { Bot, BotView, SkilledPlayer } from '../simulation/types';
import { shiftPosture } from './movementPlayer';

/** Lengths are in body heights from the floor under the standing player, with y up; speeds are per second. */
const STROKE_SPEED = 2.6;
const RECOVERY_SPEED = 0.5;
const BODY_SPEED = 0.6;
const FOLLOW_THROUGH_DISTANCE = 0.12;
const REACH_DISTANCE = 0.37;
const BOMB_CLEARANCE = 0.16;
const MIN_HIP_HEIGHT = 0.26;
const AIM_AHEAD_MS = 80;
const RETRY_DELAY_MS = 450;
const MIN_TARGET_PROGRESS = 0.3;

interface Target extends Point {
  projectile: Projectile;
  progress: number;
}

interface Stroke {
  from: Point;
  to: Point;
  startMs: number;
  endMs: number;
}

/** Extrapolates the visible flights, with the one that lands first at index 0. */
function predictTargets({ session, player, placement, actionTimeMs }: BotView<FruitSliceState>): Target[] {
  const field = session.state.fields[player.index];
  const aheadMs = (actionTimeMs + AIM_AHEAD_MS - session.elapsedMs) * getTimeScale(field, session.elapsedMs);
  return field.projectiles
    .filter(({ ageMs }) => ageMs > 0)
    .map((projectile) => {
      const { x, y } = getProjectilePosition(projectile, projectile.ageMs + aheadMs);
      return {
        projectile,
        progress: (projectile.ageMs + aheadMs) / projectile.durationMs,
        x: (x - placement.x) / placement.bodyHeight,
        y: (placement.floorY - y) / placement.bodyHeight,
      };
    })
    .sort((first, second) => second.progress - first.progress);
}

function createStroke(from: Point, target: Point, startMs: number): Stroke {
  const distance = Math.max(0.001, getDistance(from, target));
  const length = distance + FOLLOW_THROUGH_DISTANCE;
  return {
    from,
    to: interpolatePoint(from, target, length / distance),
    startMs,
    endMs: startMs + (1000 * length) / STROKE_SPEED,
  };
}

function createBot(): Bot<FruitSliceState> {
  const hip = { x: 0, y: HIP_HEIGHT };
  const arms = SIDES.map((side) => {
    const sign = side === 'left' ? -1 : 1;
    return { side, sign, hand: { x: sign * 0.15, y: 0.5 }, stroke: null as Stroke | null };
  });
  const attemptTimesMs = new WeakMap<Projectile, number>();
  let previousTimeMs = 0;

  return (view) => {
    const timeMs = view.actionTimeMs;
    const elapsedSec = (timeMs - previousTimeMs) / 1000;
    previousTimeMs = timeMs;
    const targets = predictTargets(view);
    const bombs = targets.filter(({ projectile }) => projectile.kind === 'bomb');
    const fruit = targets.filter(
      ({ projectile, progress }) => projectile.kind !== 'bomb' && progress > MIN_TARGET_PROGRESS,
    );
    const focus = fruit[0] ?? { x: 0, y: 1 };
    hip.x = moveTowards(hip.x, focus.x - clamp(focus.x, -0.25, 0.25), BODY_SPEED * elapsedSec);
    hip.y = moveTowards(hip.y, clamp(focus.y - 0.05, MIN_HIP_HEIGHT, HIP_HEIGHT), BODY_SPEED * elapsedSec);
    const posture = shiftPosture(createPosture({ hip: [0, hip.y, 0] }), hip.x);

    for (const arm of arms) {
      const shoulder = { x: hip.x + arm.sign * PROPORTIONS.halfShoulderWidth, y: hip.y + PROPORTIONS.torso };
      const isAvailable = (target: Target): boolean =>
        timeMs - (attemptTimesMs.get(target.projectile) ?? -Infinity) >
          RETRY_DELAY_MS / target.projectile.remainingCutCount &&
        getDistance(shoulder, target) < REACH_DISTANCE &&
        bombs.every(
          (bomb) =>
            getDistanceToSegment(bomb, arm.hand, createStroke(arm.hand, target, timeMs).to) > BOMB_CLEARANCE,
        );
      const target = arm.stroke ? undefined : fruit.find(isAvailable);
      if (target) {
        arm.stroke = createStroke(arm.hand, target, timeMs - elapsedSec * 1000);
        attemptTimesMs.set(target.projectile, timeMs);
      }
      if (arm.stroke) {
        const { from, to, startMs, endMs } = arm.stroke;
        arm.hand = interpolatePoint(from, to, getFraction(timeMs, startMs, endMs));
        if (timeMs >= endMs) arm.stroke = null;
      } else {
        arm.hand = {
          x: moveTowards(arm.hand.x, shoulder.x, RECOVERY_SPEED * elapsedSec),
          y: moveTowards(arm.hand.y, shoulder.y - 0.15, RECOVERY_SPEED * elapsedSec),
        };
      }
      posture[`${arm.side}Hand`] = [arm.hand.x - shoulder.x, arm.hand.y - shoulder.y, 0.05];
    }
    return posture;
  };
}

export const FRUIT_SLICE_PLAYER: SkilledPlayer<FruitSliceState> = {
  createBot,
  hasWon: (record) => record.count >= 70 && record.maxCombo >= 20,
};
