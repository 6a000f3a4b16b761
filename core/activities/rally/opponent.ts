import type { Random } from '@/core/math/random';

import type { Opponent, OpponentLevel, RallySport, RallyState, Shot, ShotPlan } from './types';

export const OPPONENT_INDEX = 1;

const OPPONENT_LEVELS: Record<string, OpponentLevel> = {
  easy: {
    enduranceRange: [0.7, 1.9],
    durationFactor: 1.15,
    spread: 0.65,
    smashProbability: 0,
    swingWindowMs: 350,
  },
  medium: {
    enduranceRange: [1.5, 3.2],
    durationFactor: 1,
    spread: 0.88,
    smashProbability: 0.25,
    swingWindowMs: 280,
  },
  hard: {
    enduranceRange: [2.8, 4.8],
    durationFactor: 0.86,
    spread: 1,
    smashProbability: 0.55,
    swingWindowMs: 240,
  },
};
/** The pressure of a run across half of the court's width. */
const RUN_PRESSURE = 0.5;
const OVERHEAD_HEIGHT_M = 2;
/** Below this endurance the opponent only manages high returns, which invite a smash. */
const LOW_ENDURANCE = 0.7;
const MIN_AIM = 0.45;

export function getOpponentLevel(variant: string): OpponentLevel {
  return OPPONENT_LEVELS[variant] ?? OPPONENT_LEVELS.medium;
}

export function createOpponent(variant: string): Opponent {
  return { level: getOpponentLevel(variant), endurance: 0, isInReach: true };
}

export function hasLowEndurance(opponent: Opponent): boolean {
  return opponent.endurance < LOW_ENDURANCE;
}

/** Returns a position across the court in [-1, 1] that is clearly on one side. */
export function pickAim(random: Random): number {
  return random.pickItem([-1, 1]) * random.getNumber(MIN_AIM, 1);
}

/** Subtracts the shot's pressure from the opponent's endurance, and starts its run and return stroke. */
export function prepareOpponent(
  state: RallyState,
  sport: RallySport,
  { contact }: Shot,
  plan: ShotPlan,
): void {
  const { opponent } = state;
  if (!opponent || !contact) return;
  const athlete = state.athletes[OPPONENT_INDEX];
  const [contactXM, contactHeightM] = contact.position;
  const runM = contactXM - athlete.position[0];
  if (plan.kind !== 'serve')
    opponent.endurance -= plan.pressure + (RUN_PRESSURE * Math.abs(runM)) / sport.court.halfWidthM;
  opponent.isInReach = opponent.endurance >= 0 || (plan.kind !== 'smash' && Math.abs(runM) <= sport.reachM);
  athlete.stanceXM = opponent.isInReach
    ? contactXM - Math.sign(runM) * sport.strokeOffsetM
    : athlete.position[0] + runM / 4;
  // The opponent is drawn as a mirror image, so the racket is on the negative side of its own frame.
  const sideStroke = runM < 0 ? 'forehand' : 'backhand';
  athlete.swing = {
    stroke: contactHeightM > OVERHEAD_HEIGHT_M ? 'overhead' : sideStroke,
    contactMs: contact.timeMs,
  };
}

export function planOpponentShot(
  { random, shotCount }: RallyState,
  sport: RallySport,
  opponent: Opponent,
  incomingShot: Shot,
): ShotPlan {
  if (opponent.endurance < 0)
    return sport.planFault(random.pickItem(['net', 'out'] as const), pickAim(random));
  return sport.planOpponentReturn(opponent, { incomingKind: incomingShot.kind, shotCount }, random);
}
