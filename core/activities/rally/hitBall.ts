import { addScaled, type Vector3 } from '@/core/animation/vector3';
import { addHit, getComboMultiplier, playSound } from '@/core/session/feedback';
import type { ActivityContext } from '@/core/session/types';

import { getOpponentLevel, OPPONENT_INDEX, pickAim, planOpponentShot, prepareOpponent } from './opponent';
import { convertToOppositeFrame, getBallPosition, tracePlan } from './shot';
import type { MissReason, Opponent, RallySport, RallyState, ReturnAttempt, Shot, ShotPlan } from './types';

interface Hit extends Pick<Shot, 'hitterIndex' | 'isSwung'> {
  origin: Vector3;
  plan: ShotPlan;
}

const RETURN_POINTS = 10;
const PERFECT_RETURN_POINTS = 15;
const HITS_PER_MULTIPLIER = 5;
const PERFECT_TIMING = 0.4;
const POOR_TIMING = 0.75;

function launchShot(
  state: RallyState,
  context: ActivityContext,
  sport: RallySport,
  { origin, plan, ...hit }: Hit,
): void {
  const trajectory = tracePlan(sport, origin, plan);
  const { elapsedMs, players } = context;
  state.shot = {
    ...hit,
    kind: plan.kind,
    startMs: elapsedMs,
    trajectory,
    contact: trajectory.contact && {
      timeMs: elapsedMs + trajectory.contact.timeMs,
      position: convertToOppositeFrame(trajectory.contact.position),
    },
    hasHumanReceiver: 1 - hit.hitterIndex < players.length,
    swingWindowMs: getOpponentLevel(context.settings.variant).swingWindowMs,
  };
  state.shotCount += 1;
  state.pendingReturn = null;
  state.missReason = 'noSwing';
  playSound(context, sport.hitSound);
  if (!state.shot.hasHumanReceiver) prepareOpponent(state, sport, state.shot, plan);
}

export function getServeOrigin({ athletes, serverIndex }: RallyState, sport: RallySport): Vector3 {
  return addScaled(athletes[serverIndex].position, sport.serveOffset);
}

export function hitServe(
  state: RallyState,
  context: ActivityContext,
  sport: RallySport,
  isSwung: boolean,
): void {
  const origin = getServeOrigin(state, sport);
  state.phase = 'rally';
  state.phaseStartMs = context.elapsedMs;
  if (isSwung) context.hint = null;
  const plan = sport.planServe(origin, pickAim(state.random));
  launchShot(state, context, sport, { hitterIndex: state.serverIndex, isSwung, origin, plan });
}

export function hitOpponentReturn(
  state: RallyState,
  context: ActivityContext,
  sport: RallySport,
  opponent: Opponent,
  incomingShot: Shot,
): void {
  const origin = getBallPosition(sport, incomingShot, OPPONENT_INDEX, context.elapsedMs);
  const plan = planOpponentShot(state, sport, opponent, incomingShot);
  launchShot(state, context, sport, { hitterIndex: OPPONENT_INDEX, isSwung: false, origin, plan });
  state.athletes[OPPONENT_INDEX].stanceXM /= 2;
}

function getMishitReason({ timing, isWaving }: ReturnAttempt): MissReason {
  if (isWaving) return 'waving';
  if (Math.abs(timing) < POOR_TIMING) return 'wrongSide';
  return timing < 0 ? 'tooEarly' : 'tooLate';
}

export function hitPlayerReturn(
  state: RallyState,
  context: ActivityContext,
  sport: RallySport,
  attempt: ReturnAttempt,
  incomingShot: Shot,
): void {
  const { index, area, combo } = context.players[1 - incomingShot.hitterIndex];
  const origin = getBallPosition(sport, incomingShot, index, context.elapsedMs);
  const plan = sport.planReturn(attempt, { incomingKind: incomingShot.kind, shotCount: state.shotCount });
  if (!state.opponent) plan.durationSec = Math.max(plan.durationSec, sport.minReturnableDurationSec);
  launchShot(state, context, sport, { hitterIndex: index, isSwung: true, origin, plan });
  if (plan.kind === 'mishit') {
    state.missReason = getMishitReason(attempt);
    return;
  }
  const isPerfect = Math.abs(attempt.timing) <= PERFECT_TIMING;
  addHit(context, index, {
    points:
      (isPerfect ? PERFECT_RETURN_POINTS : RETURN_POINTS) * getComboMultiplier(combo, HITS_PER_MULTIPLIER),
    position: { x: area.x + area.width / 2, y: area.height * 0.82 },
    label: { key: `funSports.rally.shots.${plan.kind}` },
    sound: isPerfect ? 'perfect' : null,
  });
}
