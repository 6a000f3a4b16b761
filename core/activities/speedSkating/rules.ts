import { clamp, getFraction, interpolate, moveTowards } from '@/core/math/scalar';
import {
  addBonus,
  addHit,
  addMiss,
  getComboMultiplier,
  showHint,
  speakMessage,
} from '@/core/session/feedback';
import { TICK_SEC } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import { createShowRules } from '../sportsShow/createShowRules';
import { advanceRace, createRace, RACE_EVENT, type Race } from '../sportsShow/race';
import { countAction, createCallout, getLeanKey } from '../sportsShow/showFeedback';
import { createStrideDetector, type Stride, type StrideDetector } from './strideDetector';
import { findBend, SKATING_COURSE, TRACK_HALF_WIDTH_M, type Bend } from './track';

const FULL_PUSH_M_PER_SEC = 1.8;
/** A quicker stride has less time on the ice, so shaking the hips gains nothing. */
const FULL_PUSH_INTERVAL_MS = 680;
const MIN_PUSH_SHARE = 0.4;
/** Below this speed a push is stronger, as in a sprint start. */
const SPRINT_SPEED_M_PER_SEC = 11;
const SPRINT_GAIN = 1.4;
export const MIN_STEADINESS = 0.5;
const STRIDE_POINTS = 5;
const STRIDES_PER_MULTIPLIER = 8;
const DRAG_PER_SEC = { straight: 0.16, carving: 0.015, skidding: 0.3 };
const BEND_WARNING_M = 20;
const MIN_LEAN_DEG = 2;
const BASE_LEAN_DEG = 6;
const LEAN_DEG_PER_M_PER_SEC2 = 1.6;
/** Sideways metres per metre skated without any lean. */
const SKID_RATIO = 0.09;
/** The share of a push that a skidding blade transfers. */
const SKIDDING_TRACTION = 0.4;
const RECOVERY_SPEED_M_PER_SEC = 1.2;
const MAX_OFFSET_M = TRACK_HALF_WIDTH_M - 0.6;
const CRASH_RETENTION = 0.65;
const MIN_CARVED_SHARE = 0.6;
const BEND_POINTS = 150;

interface Cornering {
  bend: Bend;
  /** In [0, 1]: how well the lean balances the bend. */
  grip: number;
  /** The distance in the bend, weighted by the grip. */
  carvedM: number;
  hasCrashed: boolean;
}

export interface SpeedSkatingGame {
  race: Race;
  detector: StrideDetector;
  speedMPerSec: number;
  /** From the middle of the track, towards the right. */
  offsetM: number;
  leanDeg: number;
  lastStride: (Stride & { timeMs: number }) | null;
  /** Set from the warning before a bend to its end. */
  cornering: Cornering | null;
}

function getActiveCornering({ cornering, race }: SpeedSkatingGame): Cornering | null {
  return cornering && race.distanceM >= cornering.bend.startM ? cornering : null;
}

function applyStride(game: SpeedSkatingGame, context: ActivityContext, stride: Stride): void {
  const { width, intervalMs, steadiness } = stride;
  const strength =
    interpolate(MIN_PUSH_SHARE, 1, width) *
    interpolate(MIN_PUSH_SHARE, 1, steadiness ?? 1) *
    Math.min(1, intervalMs / FULL_PUSH_INTERVAL_MS);
  const sprintFactor = 1 + SPRINT_GAIN * getFraction(game.speedMPerSec, SPRINT_SPEED_M_PER_SEC, 0);
  const traction = interpolate(SKIDDING_TRACTION, 1, getActiveCornering(game)?.grip ?? 1);
  game.speedMPerSec += FULL_PUSH_M_PER_SEC * strength * sprintFactor * traction;
  game.lastStride = { ...stride, timeMs: context.elapsedMs };
  if (steadiness !== null && steadiness >= MIN_STEADINESS) {
    const multiplier = getComboMultiplier(context.players[0].combo, STRIDES_PER_MULTIPLIER);
    return addHit(context, 0, { points: STRIDE_POINTS * strength * multiplier, sound: 'skate' });
  }
  countAction(context, 'skate', 1);
  if (steadiness === null) return;
  addMiss(context, 0);
  showHint(context, { key: 'sportsShow.speedSkating.keepRhythm' }, 900);
}

/** Returns the drag per second, which depends on how well the lean balances the bend. */
function skateBend(game: SpeedSkatingGame, context: ActivityContext, cornering: Cornering): number {
  const { bend, grip } = cornering;
  const stepM = game.speedMPerSec * TICK_SEC;
  cornering.carvedM += grip * stepM;
  game.offsetM = clamp(
    game.offsetM - bend.direction * (1 - grip) * SKID_RATIO * stepM,
    -MAX_OFFSET_M,
    MAX_OFFSET_M,
  );
  if (game.offsetM === -bend.direction * MAX_OFFSET_M && !cornering.hasCrashed) {
    cornering.hasCrashed = true;
    game.speedMPerSec *= CRASH_RETENTION;
    addMiss(context, 0, createCallout('sportsShow.speedSkating.crash', 'crash'));
  }
  return interpolate(DRAG_PER_SEC.skidding, DRAG_PER_SEC.carving, grip);
}

function updateCornering(game: SpeedSkatingGame, context: ActivityContext): void {
  const bend = findBend(game.race.distanceM, BEND_WARNING_M);
  if (game.cornering && game.cornering.bend !== bend) {
    const {
      carvedM,
      bend: { startM, endM },
    } = game.cornering;
    const carvedShare = carvedM / (endM - startM);
    if (carvedShare >= MIN_CARVED_SHARE)
      addBonus(context, 0, {
        points: BEND_POINTS * carvedShare,
        ...createCallout('sportsShow.speedSkating.cleanBend', 'perfect'),
      });
    game.cornering = null;
  }
  if (!bend) return;
  if (!game.cornering) speakMessage(context, { key: getLeanKey(bend.direction) });
  game.cornering ??= { bend, grip: 0, carvedM: 0, hasCrashed: false };
  const requiredLeanDeg = BASE_LEAN_DEG + (LEAN_DEG_PER_M_PER_SEC2 * game.speedMPerSec ** 2) / bend.radiusM;
  game.cornering.grip = getFraction(game.leanDeg * bend.direction, MIN_LEAN_DEG, requiredLeanDeg);
  // Leaning interrupts the strides, which must not break the combo.
  game.detector.resetTempo();
}

export const SPEED_SKATING_RULES = createShowRules<SpeedSkatingGame>({
  ...RACE_EVENT,
  openingKey: 'sportsShow.speedSkating.opening',
  createGame: (seed) => ({
    race: createRace(SKATING_COURSE, seed),
    detector: createStrideDetector(),
    speedMPerSec: 0,
    offsetM: 0,
    leanDeg: 0,
    lastStride: null,
    cornering: null,
  }),
  applyPose(game, context, { body }, captureTimeMs) {
    game.leanDeg = body.leanDeg;
    const stride = game.detector.processOffset(body.sideOffset, captureTimeMs);
    if (stride && game.race.finishMs === null) applyStride(game, context, stride);
  },
  advanceGame(game, context) {
    updateCornering(game, context);
    const cornering = getActiveCornering(game);
    const dragPerSec = cornering ? skateBend(game, context, cornering) : DRAG_PER_SEC.straight;
    if (!cornering) game.offsetM = moveTowards(game.offsetM, 0, RECOVERY_SPEED_M_PER_SEC * TICK_SEC);
    game.speedMPerSec *= 1 - dragPerSec * TICK_SEC;
    advanceRace(game.race, context, game.speedMPerSec);
  },
});
