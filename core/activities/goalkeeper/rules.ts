import { retargetPose } from '@/core/avatar/retargetPose';
import { getDistance } from '@/core/math/geometry';
import { createRandom, type Random } from '@/core/math/random';
import {
  advanceBall,
  type Ball,
  bounceBall,
  type FlightModel,
  GRAVITY_ACCELERATION,
  type Surface,
} from '@/core/physics/ballFlight';
import { projectPoint } from '@/core/physics/perspective';
import { KEYPOINT } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';
import { addHit, addMiss, announceHint, getComboMultiplier, playSound } from '@/core/session/feedback';
import { TICK_SEC } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import { announceLevel } from '../announceLevel';
import type { ActivityRules } from '../types';
import { type BlockingPart, findBlockingPart } from './findBlockingPart';
import { BALL_RADIUS_M, getKeeperPlacement, GOAL_CAMERA } from './goal';
import { createShot, getLevel, getShotBall, type Shot, type ShotKind } from './shots';

/** One shot and the keeper's response to it. */
interface Attempt {
  shot: Shot;
  ball: Ball;
  isKicked: boolean;
  initialPose: Pose | null;
  /** A block scores only after a hand or foot has moved from `initialPose`. */
  hasMoved: boolean;
  /** The latest pose would block the shot. */
  isCovered: boolean;
  blockingPart: BlockingPart | null;
  /** The latest pose was captured too late to block the shot. */
  isBlockWindowOver: boolean;
  outcome: 'saved' | 'goal' | null;
}

export interface GoalkeeperState {
  random: Random;
  attempt: Attempt;
  /** At the keeper's placement in the goal. */
  previousPose: Pose | null;
}

const SAVE_POINTS: Record<ShotKind, number> = { placed: 20, lob: 25, curved: 30, power: 40 };
const SAVES_PER_MULTIPLIER = 3;
/** Poses captured this close to the ball's arrival can block it. */
const BLOCK_WINDOW_MS = 120;
/** The goal decision waits at most this long for poses that the camera has not delivered yet. */
const POSE_DELIVERY_TIMEOUT_MS = 400;
const REST_DURATION_MS = 850;
/** In body heights. */
const MIN_MOVEMENT = 0.12;
const EXTREMITIES = [KEYPOINT.leftWrist, KEYPOINT.rightWrist, KEYPOINT.leftAnkle, KEYPOINT.rightAnkle];
const LOOSE_BALL_MODEL: FlightModel = { dragPerSec: 0.8, acceleration: GRAVITY_ACCELERATION };
const GRASS: Surface = { contactHeightM: BALL_RADIUS_M, restitution: 0.55, horizontalRetention: 0.8 };

function createAttempt(shot: Shot): Attempt {
  return {
    shot,
    ball: shot.kickedBall,
    isKicked: false,
    initialPose: null,
    hasMoved: false,
    isCovered: false,
    blockingPart: null,
    isBlockWindowOver: false,
    outcome: null,
  };
}

function saveShot(attempt: Attempt, context: ActivityContext): void {
  const { target, kind } = attempt.shot;
  attempt.outcome = 'saved';
  attempt.ball = { position: target, velocity: [target[0] * 3, 3.5, 7] };
  playSound(context, 'bounce');
  if (!attempt.hasMoved) return announceHint(context, { key: 'funSports.goalkeeper.move' });
  addHit(context, 0, {
    points: SAVE_POINTS[kind] * getComboMultiplier(context.players[0].combo, SAVES_PER_MULTIPLIER),
    position: projectPoint(GOAL_CAMERA, target),
    label: { key: `funSports.goalkeeper.saves.${attempt.blockingPart}` },
    sound: kind === 'placed' ? 'hit' : 'cheer',
  });
}

function concedeGoal(attempt: Attempt, context: ActivityContext): void {
  const { target } = attempt.shot;
  attempt.outcome = 'goal';
  attempt.ball = { position: target, velocity: [0, 0, -0.9] };
  playSound(context, 'net');
  addMiss(context, 0, {
    position: projectPoint(GOAL_CAMERA, target),
    label: { key: 'funSports.goalkeeper.goal' },
    sound: 'groan',
  });
}

function advanceShot(attempt: Attempt, context: ActivityContext): void {
  const { kickMs, arrivalMs } = attempt.shot;
  const { elapsedMs } = context;
  if (!attempt.isKicked && elapsedMs >= kickMs) {
    attempt.isKicked = true;
    playSound(context, 'kick');
  }
  attempt.ball = getShotBall(attempt.shot, elapsedMs);
  if (elapsedMs >= arrivalMs && attempt.blockingPart) saveShot(attempt, context);
  else if (attempt.isBlockWindowOver || elapsedMs >= arrivalMs + POSE_DELIVERY_TIMEOUT_MS)
    concedeGoal(attempt, context);
}

export const GOALKEEPER_RULES: ActivityRules<GoalkeeperState> = {
  createState({ settings }) {
    const random = createRandom(settings.seed);
    return { random, attempt: createAttempt(createShot(0, 0, random)), previousPose: null };
  },
  applyPose(state, _context, player, captureTimeMs) {
    const { attempt } = state;
    const placement = getKeeperPlacement(player.body.sideOffset);
    const pose = retargetPose(player.pose, player.body, placement);
    const initialPose = (attempt.initialPose ??= pose);
    attempt.hasMoved ||= EXTREMITIES.some(
      (index) => getDistance(pose[index], initialPose[index]) > MIN_MOVEMENT * placement.bodyHeight,
    );
    const target = projectPoint(GOAL_CAMERA, attempt.shot.target);
    const part = findBlockingPart(pose, state.previousPose ?? pose, placement.bodyHeight, target);
    attempt.isCovered = part !== null;
    const sinceArrivalMs = captureTimeMs - attempt.shot.arrivalMs;
    if (Math.abs(sinceArrivalMs) <= BLOCK_WINDOW_MS) attempt.blockingPart ??= part;
    attempt.isBlockWindowOver = sinceArrivalMs > BLOCK_WINDOW_MS;
    state.previousPose = pose;
  },
  advanceState(state, context) {
    const { attempt } = state;
    const { index, arrivalMs } = attempt.shot;
    if (index === 0 && !attempt.isKicked)
      announceHint(context, { key: 'funSports.goalkeeper.cover' }, REST_DURATION_MS);
    if (!attempt.outcome) return advanceShot(attempt, context);
    const ball = advanceBall(attempt.ball, LOOSE_BALL_MODEL, TICK_SEC);
    attempt.ball = bounceBall(ball, GRASS) ?? ball;
    if (context.elapsedMs < arrivalMs + REST_DURATION_MS) return;
    state.attempt = createAttempt(createShot(index + 1, arrivalMs + REST_DURATION_MS, state.random));
    if (getLevel(index + 1) > getLevel(index)) announceLevel(context, getLevel(index + 1));
  },
  getResult: ({ attempt }) => ({ statistics: { level: getLevel(attempt.shot.index) } }),
};
