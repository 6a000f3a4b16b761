import { BADMINTON, isHighShot } from '@/core/activities/badminton/sport';
import { getIncomingContact } from '@/core/activities/rally/shot';
import { getStrokePosture } from '@/core/activities/rally/strokePosture';
import type { RallyState, ShotKind } from '@/core/activities/rally/types';
import type { RacketStroke } from '@/core/detectors/types';

import type { Bot, SkilledPlayer } from '../simulation/types';
import { shiftPosture } from './movementPlayer';

/** `sideOffset` is in body heights. */
type ReturnPlanner = (
  contactXM: number,
  incomingKind: ShotKind,
) => { stroke: RacketStroke; sideOffset: number };

const SWING_SPEED_FACTOR = 1.25;
const SERVE_DELAY_MS = 1200;
/** By player index. */
const MAX_DUEL_SHOT_COUNTS = [6, 3];

function createRallyBot(planReturn: ReturnPlanner): Bot<RallyState> {
  let plan: ReturnType<ReturnPlanner> = { stroke: 'forehand', sideOffset: 0 };
  let contactMs = Infinity;
  return ({ session: { state }, player, actionTimeMs }) => {
    const contact = getIncomingContact(state, player.index);
    if (contact && state.shot) {
      plan = planReturn(contact.position[0], state.shot.kind);
      contactMs = contact.timeMs;
    } else if (state.phase === 'serve' && state.serverIndex === player.index) {
      plan = { stroke: 'forehand', sideOffset: 0 };
      contactMs = state.phaseStartMs + SERVE_DELAY_MS;
    }
    // Two bots never miss each other's shots, so one of them concedes a long rally.
    if (!state.opponent && contact && state.shotCount > MAX_DUEL_SHOT_COUNTS[player.index])
      contactMs = Infinity;
    return shiftPosture(
      getStrokePosture(plan.stroke, (actionTimeMs - contactMs) * SWING_SPEED_FACTOR),
      plan.sideOffset,
    );
  };
}

function createRallyPlayer(planReturn: ReturnPlanner): SkilledPlayer<RallyState> {
  return { createBot: () => createRallyBot(planReturn), hasWon: (record) => record.statistics.wins === 1 };
}

export const BADMINTON_PLAYER = createRallyPlayer((contactXM, incomingKind) => ({
  stroke: isHighShot(incomingKind) ? 'overhead' : 'forehand',
  sideOffset: (contactXM - BADMINTON.strokeOffsetM) / BADMINTON.stepGainM,
}));

export const TABLE_TENNIS_PLAYER = createRallyPlayer((contactXM) => ({
  stroke: contactXM > 0 ? 'forehand' : 'backhand',
  sideOffset: contactXM / 8,
}));
