import type { Random } from '@/core/math/random';
import { TICK_SEC } from '@/core/session/timing';

/** Another runner on the course, who is there to be overtaken. */
export interface Jogger {
  /** From 1, in order of appearance. */
  number: number;
  positionM: number;
  speedMPerSec: number;
  /** On the `elapsedMs` clock; null until the player has passed. */
  overtakenMs: number | null;
}

/** A jogger this far from the player is out of sight. */
export const JOGGER_RANGE_M = 5;
const FIRST_CADENCE_PER_MIN = 70;
const CADENCE_INCREASE_PER_MIN = 11;
const MAX_CADENCE_PER_MIN = 165;
const MIN_SPEED_M_PER_SEC = 0.6;
const SLOWDOWN_RATIO = 0.9;

/** Each jogger is faster than the last. `stepLengthM` is the player's, so children have the same chance. */
export function createJogger(
  number: number,
  playerPositionM: number,
  stepLengthM: number,
  random: Random,
): Jogger {
  const cadencePerMin = Math.min(
    MAX_CADENCE_PER_MIN,
    FIRST_CADENCE_PER_MIN + CADENCE_INCREASE_PER_MIN * number,
  );
  const speedMPerSec = (random.getNumber(0.85, 1) * cadencePerMin * stepLengthM) / 60;
  return { number, positionM: playerPositionM + JOGGER_RANGE_M, speedMPerSec, overtakenMs: null };
}

/** A jogger who is getting away slows down, so that every pace has someone to chase. */
export function advanceJogger(jogger: Jogger, playerPositionM: number, playerSpeedMPerSec: number): void {
  jogger.positionM += jogger.speedMPerSec * TICK_SEC;
  if (jogger.positionM <= playerPositionM + JOGGER_RANGE_M) return;
  jogger.positionM = playerPositionM + JOGGER_RANGE_M;
  if (playerSpeedMPerSec > MIN_SPEED_M_PER_SEC)
    jogger.speedMPerSec = Math.max(MIN_SPEED_M_PER_SEC, jogger.speedMPerSec * SLOWDOWN_RATIO);
}
