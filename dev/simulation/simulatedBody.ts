import { interpolatePosture, STANDING_POSTURE, type Posture } from '@/core/animation/posture';
import type { Placement } from '@/core/animation/projectPosture';
import { addScaled, getLength, interpolateVector, type Vector3 } from '@/core/animation/vector3';
import { moveTowards } from '@/core/math/scalar';
import type { Session } from '@/core/session/types';

import type { Bot } from './types';

export const REACTION_TIME_MS = 200;
/** In body heights per second. */
const MAX_SPEEDS = { hip: 2, foot: 5, hand: 7 } as const;
const MAX_TURN_SPEED_DEG_PER_SEC = 400;

/** A bot with a person's reaction time and speed limits. */
export interface SimulatedBody<State = unknown> {
  getPosture(session: Session<State>, playerIndex: number, placement: Placement): Posture;
}

function limitSpeed(from: Posture, to: Posture, elapsedSec: number): Posture {
  const moveVector = (start: Vector3, target: Vector3, maxSpeed: number): Vector3 => {
    const distance = getLength(addScaled(target, start, -1));
    return distance === 0
      ? target
      : interpolateVector(start, target, Math.min(1, (maxSpeed * elapsedSec) / distance));
  };
  const maxTurnDeg = MAX_TURN_SPEED_DEG_PER_SEC * elapsedSec;
  return {
    hip: moveVector(from.hip, to.hip, MAX_SPEEDS.hip),
    leftFoot: moveVector(from.leftFoot, to.leftFoot, MAX_SPEEDS.foot),
    rightFoot: moveVector(from.rightFoot, to.rightFoot, MAX_SPEEDS.foot),
    leftHand: moveVector(from.leftHand, to.leftHand, MAX_SPEEDS.hand),
    rightHand: moveVector(from.rightHand, to.rightHand, MAX_SPEEDS.hand),
    pitchDeg: moveTowards(from.pitchDeg, to.pitchDeg, maxTurnDeg),
    rollDeg: moveTowards(from.rollDeg, to.rollDeg, maxTurnDeg),
    twistDeg: moveTowards(from.twistDeg, to.twistDeg, maxTurnDeg),
    yawDeg: moveTowards(from.yawDeg, to.yawDeg, maxTurnDeg),
  };
}

export function createSimulatedBody<State>(bot: Bot<State>): SimulatedBody<State> {
  const queuedPostures = [{ timeMs: 0, posture: STANDING_POSTURE }];
  let posture = STANDING_POSTURE;
  let previousTimeMs = 0;
  return {
    getPosture(session, playerIndex, placement) {
      const timeMs = session.elapsedMs;
      if (session.phase !== 'running') return STANDING_POSTURE;
      if (timeMs === previousTimeMs) return posture;
      const actionTimeMs = timeMs + REACTION_TIME_MS;
      const player = session.players[playerIndex];
      queuedPostures.push({
        timeMs: actionTimeMs,
        posture: bot({ session, player, placement, actionTimeMs }),
      });
      while (queuedPostures[1].timeMs <= timeMs) queuedPostures.shift();
      const [from, to] = queuedPostures;
      const intended = interpolatePosture(
        from.posture,
        to.posture,
        (timeMs - from.timeMs) / (to.timeMs - from.timeMs),
      );
      posture = limitSpeed(posture, intended, (timeMs - previousTimeMs) / 1000);
      previousTimeMs = timeMs;
      return posture;
    },
  };
}
