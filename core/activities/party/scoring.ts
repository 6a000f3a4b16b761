import { addBonus, addHit, addMiss, getComboMultiplier, playSound } from '@/core/session/feedback';
import type { ActivityContext, SessionPlayer } from '@/core/session/types';

import { computeStars, getAccuracyPercent, sumCredits } from './stars';
import { createAttempt, getGrade } from './timing';
import type { Section } from './tracks';
import type { PartyState } from './types';

const HIT_REWARDS = {
  perfect: { points: 20, sound: 'clap' },
  good: { points: 10, sound: 'shaker' },
} as const;
const HITS_PER_MULTIPLIER = 6;
const CHORUS_MULTIPLIER = 2;
const UNISON_POINTS = 20;
const ROUND_POINTS = 200;

export function getMultiplier(player: SessionPlayer, section: Section): number {
  const sectionMultiplier = section.kind === 'chorus' ? CHORUS_MULTIPLIER : 1;
  return sectionMultiplier * getComboMultiplier(player.combo, HITS_PER_MULTIPLIER);
}

export function isUnison({ dancers }: PartyState, context: ActivityContext, noteIndex: number): boolean {
  const isPerfect = dancers.every(({ judgements }) => judgements[noteIndex]?.grade === 'perfect');
  return context.settings.playerMode === 'cooperative' && isPerfect;
}

/** Each section of a competitive game is a round, which the more accurate player wins. */
function awardRound({ chart, dancers }: PartyState, context: ActivityContext, noteIndex: number): void {
  const { section } = chart.notes[noteIndex];
  const isRoundOver =
    chart.notes[noteIndex + 1]?.section !== section &&
    dancers.every(({ judgements }) => judgements.length > noteIndex);
  if (!isRoundOver) return;
  const [hostCredits, guestCredits] = dancers.map(({ judgements }) =>
    sumCredits(judgements.filter((_, index) => chart.notes[index].section === section)),
  );
  if (hostCredits === guestCredits) return;
  const { index, area } = context.players[hostCredits > guestCredits ? 0 : 1];
  addBonus(context, index, {
    points: ROUND_POINTS,
    sound: 'cheer',
    label: { key: 'party.roundWon' },
    position: { x: area.x + area.width / 2, y: area.height / 2 },
  });
}

/** Grades the player's current note and moves on to the next. */
export function judgeNote(state: PartyState, context: ActivityContext, player: SessionPlayer): void {
  const dancer = state.dancers[player.index];
  const [attempt, nextAttempt] = dancer.attempts;
  const noteIndex = dancer.judgements.length;
  const grade = getGrade(attempt);
  const getStars = (): number => computeStars(getAccuracyPercent(state, context, player.index));
  const previousStars = getStars();
  dancer.judgements.push({ grade, timingErrorMs: attempt.timingErrorMs, judgedAtMs: context.elapsedMs });
  dancer.attempts = [nextAttempt, createAttempt()];

  if (grade === 'miss') addMiss(context, player.index);
  else {
    const { points, sound } = HIT_REWARDS[grade];
    const multiplier = getMultiplier(player, state.chart.notes[noteIndex].section);
    addHit(context, player.index, { points: points * multiplier, sound });
  }
  if (getStars() > previousStars) playSound(context, 'cheer');
  if (context.settings.playerMode === 'competitive') awardRound(state, context, noteIndex);
  if (!isUnison(state, context, noteIndex)) return;
  for (const { index } of context.players) addBonus(context, index, { points: UNISON_POINTS, sound: null });
}
