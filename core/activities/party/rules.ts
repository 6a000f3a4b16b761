import { SIDES } from '@/core/pose/keypoints';
import type { ActivityContext } from '@/core/session/types';

import { extendLimbTrail } from '../limbTrail';
import type { ActivityRules } from '../types';
import { createChart } from './chart';
import { createChoreography } from './choreography';
import { measureMoveError, updateAnchor } from './matching';
import { judgeNote } from './scoring';
import { isStageId } from './stages';
import { computeStars, getAccuracyPercent, getTeam } from './stars';
import { createAttempt, getGrade, getTrackTimeMs, GOOD_WINDOW_MS, updateAttempt } from './timing';
import type { Dancer, Grade, PartyState } from './types';

/** A note waits this long after its window for a pose that was captured inside it. */
const POSE_DELIVERY_TIMEOUT_MS = 500;
/** In body heights per second. */
const MIN_TRAIL_SPEED = 0.8;

function createDancer(): Dancer {
  return { anchor: null, judgements: [], attempts: [createAttempt(), createAttempt()], trails: [[], []] };
}

function hasTrackEnded({ chart }: PartyState, context: ActivityContext): boolean {
  return getTrackTimeMs(context) >= chart.track.durationMs;
}

export const PARTY_RULES: ActivityRules<PartyState> = {
  createState({ settings: { variant }, players }) {
    if (!isStageId(variant)) throw new Error(`settings.variant "${variant}" is not a Party stage id.`);
    const chart = createChart(variant);
    const choreography = createChoreography(chart.notes, chart.track.durationMs);
    return { chart, choreography, dancers: players.map(createDancer) };
  },

  applyPose(state, context, player, captureTimeMs) {
    const dancer = state.dancers[player.index];
    const timeMs = getTrackTimeMs(context, captureTimeMs);
    const anchor = updateAnchor(dancer, player.body, timeMs);
    SIDES.forEach((side, index) => {
      const hand = player.body.hands[side];
      if (hand.speed >= MIN_TRAIL_SPEED) extendLimbTrail(dancer.trails[index], hand, context.elapsedMs);
    });

    const noteIndex = dancer.judgements.length;
    const notes = state.chart.notes.slice(noteIndex, noteIndex + dancer.attempts.length);
    notes.forEach((note, index) =>
      updateAttempt(dancer.attempts[index], measureMoveError(note.move, player, anchor), timeMs, note.timeMs),
    );
    const graceMs = getGrade(dancer.attempts[0]) === 'miss' ? GOOD_WINDOW_MS : 0;
    if (notes.length > 0 && timeMs >= notes[0].timeMs + graceMs) judgeNote(state, context, player);
  },

  advanceState(state, context) {
    for (const player of context.players) {
      const { judgements, attempts } = state.dancers[player.index];
      const note = state.chart.notes.at(judgements.length);
      // No later pose can improve a Perfect, so its effect lands exactly on the beat.
      const graceMs = getGrade(attempts[0]) === 'perfect' ? 0 : GOOD_WINDOW_MS + POSE_DELIVERY_TIMEOUT_MS;
      if (note && getTrackTimeMs(context) >= note.timeMs + graceMs) judgeNote(state, context, player);
    }
  },

  isFinished: hasTrackEnded,

  getResult(state, context) {
    const judgements = getTeam(state, context, 0).flatMap((dancer) => dancer.judgements);
    const countGrade = (grade: Grade): number =>
      judgements.filter((judgement) => judgement.grade === grade).length;
    const accuracyPercent = getAccuracyPercent(state, context, 0);
    return {
      statistics: {
        stars: hasTrackEnded(state, context) ? computeStars(accuracyPercent) : 0,
        accuracyPercent,
        perfectCount: countGrade('perfect'),
        goodCount: countGrade('good'),
      },
    };
  },
};
