import { interpolateVector, type Vector3 } from '@/core/animation/vector3';
import { clamp } from '@/core/math/scalar';
import { getSmoothingWeight } from '@/core/math/smoothing';
import { TICK_MS } from '@/core/session/timing';

import { getIncomingContact } from './shot';
import type { Athlete, RallySport, RallyState } from './types';

const PLAYER_RUN_WEIGHT = getSmoothingWeight(TICK_MS, 130);
const COMPUTER_RUN_WEIGHT = getSmoothingWeight(TICK_MS, 280);
const CONTACT_DISTANCE_M = 0.35;

export function createAthlete(sport: RallySport): Athlete {
  return {
    position: [0, 0, -sport.homeDepthM],
    stanceXM: 0,
    racketHand: 'right',
    emptySwingTimesMs: [],
    swing: null,
  };
}

export function isWithinReach(sport: RallySport, athlete: Athlete, contactPosition: Vector3): boolean {
  return Math.abs(contactPosition[0] - athlete.stanceXM) <= sport.reachM;
}

/** Players only step sideways: their athletes run forwards and back, and lunge to a ball in reach. */
export function moveAthletes(state: RallyState, sport: RallySport, playerCount: number): void {
  state.athletes.forEach((athlete, athleteIndex) => {
    const contact = getIncomingContact(state, athleteIndex)?.position;
    const x =
      contact && isWithinReach(sport, athlete, contact)
        ? clamp(athlete.stanceXM, contact[0] - sport.strokeOffsetM, contact[0] + sport.strokeOffsetM)
        : athlete.stanceXM;
    const z = contact ? contact[2] - CONTACT_DISTANCE_M : -sport.homeDepthM;
    const weight = athleteIndex < playerCount ? PLAYER_RUN_WEIGHT : COMPUTER_RUN_WEIGHT;
    athlete.position = interpolateVector(athlete.position, [x, 0, z], weight);
  });
}
