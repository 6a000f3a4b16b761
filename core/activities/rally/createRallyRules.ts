import { createRacketSwingDetector } from '@/core/detectors/gestures/racketSwing';
import { createRandom } from '@/core/math/random';
import { clamp } from '@/core/math/scalar';
import { playSound } from '@/core/session/feedback';
import { TICK_MS } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import type { ActivityRules } from '../types';
import { applySwing } from './applySwing';
import { createAthlete, moveAthletes } from './athletes';
import { hitOpponentReturn, hitPlayerReturn, hitServe } from './hitBall';
import { createOpponent } from './opponent';
import { getDecisionTimeMs, getFlightTimeMs } from './shot';
import { AUTOMATIC_SERVE_DELAY_MS, awardPoint, startServe } from './transitions';
import type { RallySport, RallyState, Shot } from './types';

const POINT_PAUSE_MS = 1800;
export const COMPUTER_SERVE_DELAY_MS = 1000;
const GAME_OVER_DURATION_MS = 2400;

function playImpactSounds(context: ActivityContext, shot: Shot): void {
  const [fromMs, toMs] = [
    getFlightTimeMs(shot, context.elapsedMs - TICK_MS),
    getFlightTimeMs(shot, context.elapsedMs),
  ];
  for (const { startMs, impact } of shot.trajectory.arcs) {
    if (impact && startMs > fromMs && startMs <= toMs)
      playSound(context, impact === 'net' ? 'net' : 'bounce');
  }
}

function advanceRally(state: RallyState, context: ActivityContext, sport: RallySport, shot: Shot): void {
  const { pendingReturn, opponent } = state;
  const hasArrived = shot.contact !== null && context.elapsedMs >= shot.contact.timeMs;
  playImpactSounds(context, shot);
  if (hasArrived && pendingReturn) hitPlayerReturn(state, context, sport, pendingReturn, shot);
  else if (hasArrived && !shot.hasHumanReceiver && opponent?.isInReach)
    hitOpponentReturn(state, context, sport, opponent, shot);
  else if (context.elapsedMs >= getDecisionTimeMs(shot)) awardPoint(state, context, sport, shot);
}

/** Returns the rules of one game across a net, against the computer or a second player. */
export function createRallyRules(sport: RallySport): ActivityRules<RallyState> {
  return {
    createState: ({ players, settings }) => ({
      phase: 'ready',
      phaseStartMs: 0,
      points: [0, 0],
      serverIndex: 0,
      pointWinnerIndex: 0,
      athletes: [createAthlete(sport), createAthlete(sport)],
      detectors: players.map(() => createRacketSwingDetector()),
      opponent: players.length === 1 ? createOpponent(settings.variant) : null,
      random: createRandom(settings.seed),
      shot: null,
      shotCount: 0,
      longestRallyShotCount: 0,
      pendingReturn: null,
      missReason: 'noSwing',
    }),
    applyPose(state, context, player, captureTimeMs) {
      const { halfWidthM } = sport.court;
      const athlete = state.athletes[player.index];
      athlete.stanceXM = clamp(player.body.sideOffset * sport.stepGainM, -halfWidthM, halfWidthM);
      for (const event of state.detectors[player.index].processPose(player.pose, captureTimeMs)) {
        if (event.type === 'repetition') applySwing(state, context, sport, player, event);
      }
    },
    advanceState(state, context) {
      const { phase, shot, serverIndex } = state;
      const phaseDurationMs = context.elapsedMs - state.phaseStartMs;
      const serveDelayMs =
        serverIndex < context.players.length ? AUTOMATIC_SERVE_DELAY_MS : COMPUTER_SERVE_DELAY_MS;
      moveAthletes(state, sport, context.players.length);
      if (phase === 'ready' || (phase === 'point' && phaseDurationMs >= POINT_PAUSE_MS))
        startServe(state, context);
      else if (phase === 'serve' && phaseDurationMs >= serveDelayMs) hitServe(state, context, sport, false);
      else if (phase === 'rally' && shot) advanceRally(state, context, sport, shot);
    },
    isFinished: ({ phase, phaseStartMs }, { elapsedMs }) =>
      phase === 'gameOver' && elapsedMs - phaseStartMs >= GAME_OVER_DURATION_MS,
    getResult: ({ phase, points, pointWinnerIndex, longestRallyShotCount, opponent }) => ({
      statistics: {
        pointsWon: points[0],
        pointsLost: points[1],
        longestRally: longestRallyShotCount,
        ...(phase === 'gameOver' && { wins: pointWinnerIndex === 0 ? 1 : 0 }),
        ...(phase === 'gameOver' && !opponent && { winnerIndex: pointWinnerIndex }),
      },
    }),
  };
}
