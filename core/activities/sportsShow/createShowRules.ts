import { addBonus, playSound, speakMessage } from '@/core/session/feedback';
import { convertTicksToMs } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import type { ActivityRules } from '../types';
import { computeStandings } from './standings';
import type { Ceremony, ShowEvent, ShowState } from './types';

/** Shorter than the body-loss timeout, so that walking to the phone does not pause a decided event. */
const CEREMONY_DURATION_MS = 4800;
/** By rank. */
const MEDAL_POINTS = [300, 200, 100, 0];
const TIMEOUT_WARNING_SEC = 5;

function updateTimeoutWarning(
  state: ShowState<unknown>,
  context: ActivityContext,
  deadlineMs: number | null,
): void {
  const remainingSec = Math.ceil(((deadlineMs ?? Infinity) - context.elapsedMs) / 1000);
  const warningSec = remainingSec > 0 && remainingSec <= TIMEOUT_WARNING_SEC ? remainingSec : null;
  if (warningSec !== null && warningSec !== state.warningSec) playSound(context, 'countdown');
  state.warningSec = warningSec;
}

function startCeremony<Game>(event: ShowEvent<Game>, game: Game, context: ActivityContext): Ceremony {
  const [ownResult, ...rivalResults] = event.getResults(game);
  const hasCompeted = context.players[0].count > 0;
  const standings = computeStandings([hasCompeted ? ownResult : null, ...rivalResults], event.unit);
  const { rank } = standings[0];
  const points = MEDAL_POINTS[rank - 1];
  context.hint = null;
  addBonus(context, 0, { points, sound: points > 0 ? 'cheer' : 'whistle' });
  speakMessage(context, { key: `sportsShow.ceremony.${rank}` });
  return { startMs: context.elapsedMs, unit: event.unit, standings };
}

export function createShowRules<Game>(event: ShowEvent<Game>): ActivityRules<ShowState<Game>> {
  return {
    createState: ({ settings }) => ({
      game: event.createGame(settings.seed),
      warningSec: null,
      ceremony: null,
    }),

    applyPose({ game, ceremony }, context, player, captureTimeMs) {
      if (!ceremony) event.applyPose(game, context, player, captureTimeMs);
    },

    advanceState(state, context) {
      if (state.ceremony) return;
      if (context.elapsedMs === convertTicksToMs(1)) speakMessage(context, { key: event.openingKey });
      event.advanceGame(state.game, context);
      updateTimeoutWarning(state, context, event.getDeadlineMs(state.game));
      if (event.isOver(state.game, context)) state.ceremony = startCeremony(event, state.game, context);
    },

    isFinished: ({ ceremony }, { elapsedMs }) =>
      ceremony !== null && elapsedMs - ceremony.startMs >= CEREMONY_DURATION_MS,

    getResult({ ceremony }) {
      if (!ceremony) return {};
      const { result, rank } = ceremony.standings[0];
      return {
        ...(result !== null && { measurement: { value: result, unit: event.unit } }),
        statistics: { rank, wins: rank === 1 ? 1 : 0 },
      };
    },
  };
}
