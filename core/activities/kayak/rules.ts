import { getOppositeSide } from '@/core/detectors/skeleton/signals';
import { getFraction } from '@/core/math/scalar';
import type { Side } from '@/core/pose/types';
import { addHit, addMiss, announceHint, getComboMultiplier } from '@/core/session/feedback';
import type { ActivityContext } from '@/core/session/types';

import { createShowRules } from '../sportsShow/createShowRules';
import { advanceRace, createRace, RACE_EVENT, type Race } from '../sportsShow/race';
import { countAction, createCallout } from '../sportsShow/showFeedback';
import { advanceBoat, BOAT_HALF_WIDTH_M, predictOffsetM, pushBoat, type Boat } from './boat';
import { createPaddleDetector, type PaddleDetector } from './paddleDetector';
import { createRiver, KAYAK_COURSE, ROCK_RADIUS_M, type Gate, type RiverPosition } from './river';

export interface KayakGame {
  race: Race;
  detectStroke: PaddleDetector;
  boat: Boat;
  gates: readonly Gate[];
  rocks: readonly RiverPosition[];
  lastStroke: { side: Side; timeMs: number };
}

/** A quicker stroke is a shorter pull. */
const FULL_PULL_INTERVAL_MS = 480;
const PENALTIES_SEC = { touched: 2, missed: 5 };
/** A boat that has drifted for longer earns no points at a gate. */
export const MAX_DRIFT_MS = 3000;
const GATE_POINTS = 60;
const GATES_PER_MULTIPLIER = 3;
const ROCK_RETENTION = 0.2;
const ON_COURSE_TOLERANCE_M = 0.25;

/** Returns the side on which the next stroke takes the boat towards the next gate. */
export function getAdvisedSide({ gates, boat, lastStroke }: KayakGame): Side {
  const errorM = (gates.find((gate) => !gate.outcome)?.offsetM ?? 0) - predictOffsetM(boat);
  if (Math.abs(errorM) <= ON_COURSE_TOLERANCE_M) return getOppositeSide(lastStroke.side);
  return errorM > 0 ? 'left' : 'right';
}

function passGate({ boat, race, lastStroke }: KayakGame, context: ActivityContext, gate: Gate): void {
  const clearanceM = gate.halfWidthM - Math.abs(boat.offsetM - gate.offsetM);
  gate.outcome =
    clearanceM >= BOAT_HALF_WIDTH_M ? 'clean' : clearanceM >= -BOAT_HALF_WIDTH_M ? 'touched' : 'missed';
  const key = `sportsShow.kayak.gates.${gate.outcome}`;
  if (gate.outcome !== 'clean') {
    const seconds = PENALTIES_SEC[gate.outcome];
    race.penaltySec += seconds;
    addMiss(context, 0, createCallout(key, 'miss', { seconds }));
    if (gate.outcome === 'missed') announceHint(context, { key: 'sportsShow.kayak.advice' });
  } else if (context.elapsedMs - lastStroke.timeMs <= MAX_DRIFT_MS) {
    const points = GATE_POINTS * getComboMultiplier(context.players[0].combo, GATES_PER_MULTIPLIER);
    addHit(context, 0, { count: 0, points, ...createCallout(key, 'perfect') });
  }
}

export const KAYAK_RULES = createShowRules<KayakGame>({
  ...RACE_EVENT,
  openingKey: 'sportsShow.kayak.advice',

  createGame: (seed) => ({
    ...createRiver(seed),
    race: createRace(KAYAK_COURSE, seed),
    detectStroke: createPaddleDetector(),
    boat: { offsetM: 0, speedMPerSec: 0, headingDeg: 0, pendingTurnDeg: 0 },
    lastStroke: { side: 'left', timeMs: -Infinity },
  }),

  applyPose(game, context, { body }, captureTimeMs) {
    const side = game.detectStroke(body, captureTimeMs);
    if (!side || game.race.finishMs !== null) return;
    pushBoat(game.boat, side, getFraction(captureTimeMs - game.lastStroke.timeMs, 0, FULL_PULL_INTERVAL_MS));
    game.lastStroke = { side, timeMs: captureTimeMs };
    countAction(context, 'splash', 1);
  },

  advanceGame(game, context) {
    const { race, boat } = game;
    const previousDistanceM = race.distanceM;
    advanceRace(race, context, advanceBoat(boat));
    const isPassing = ({ distanceM }: RiverPosition): boolean =>
      previousDistanceM < distanceM && distanceM <= race.distanceM;
    const gate = game.gates.find(isPassing);
    if (gate) passGate(game, context, gate);
    const rock = game.rocks.find(isPassing);
    if (rock && Math.abs(rock.offsetM - boat.offsetM) < ROCK_RADIUS_M + BOAT_HALF_WIDTH_M) {
      boat.speedMPerSec *= ROCK_RETENTION;
      pushBoat(boat, rock.offsetM < 0 ? 'left' : 'right', 0);
      addMiss(context, 0, createCallout('sportsShow.kayak.rock', 'crash'));
    }
  },
});
