import type { Point } from '@/core/math/geometry';

import type { SoundName } from './sounds';
import { EFFECT_DURATION_MS } from './timing';
import type { ActivityContext, AudioCue, Message, ScoreEffect } from './types';

const MAX_QUEUED_CUE_COUNT = 16;
const MAX_COMBO_MULTIPLIER = 4;
const HINT_DURATION_MS = 2000;

interface FeedbackOptions {
  /** Where the points, `label` and a burst appear; without it nothing is drawn. */
  position?: Point;
  label?: Message;
  /** Null is silent. */
  sound?: SoundName | null;
}

interface HitOptions extends FeedbackOptions {
  points: number;
  count?: number;
}

function queueCue(context: ActivityContext, cue: AudioCue): void {
  if (context.audioCues.push(cue) > MAX_QUEUED_CUE_COUNT) context.audioCues.shift();
}

export function playSound(context: ActivityContext, sound: SoundName): void {
  queueCue(context, { type: 'sound', sound });
}

export function speakMessage(context: ActivityContext, message: Message): void {
  queueCue(context, { type: 'speech', message });
}

/** Shows one large line of text. Keep it to a few words: it is read from three metres. */
export function showHint(context: ActivityContext, message: Message, durationMs = HINT_DURATION_MS): void {
  context.hint = { message, endMs: context.elapsedMs + durationMs };
}

/** Shows and speaks a hint. A hint that is still on screen is not spoken again. */
export function announceHint(
  context: ActivityContext,
  message: Message,
  durationMs = HINT_DURATION_MS,
): void {
  if (context.hint?.message.key !== message.key) speakMessage(context, message);
  showHint(context, message, durationMs);
}

function applyPoints(
  context: ActivityContext,
  playerIndex: number,
  type: ScoreEffect['type'],
  points: number,
  { position, label, sound = type }: FeedbackOptions,
): void {
  const player = context.players[playerIndex];
  const appliedPoints = Math.max(Math.round(points), -player.score);
  player.score += appliedPoints;
  if (sound) playSound(context, sound);
  if (!position) return;
  const startMs = context.elapsedMs;
  context.effects = context.effects.filter((effect) => startMs - effect.startMs < EFFECT_DURATION_MS);
  context.effects.push({
    type,
    startMs,
    position: { x: position.x, y: position.y },
    points: appliedPoints,
    label,
  });
}

/** Adds to the player's count (1 by default), score and combo. */
export function addHit(context: ActivityContext, playerIndex: number, options: HitOptions): void {
  const player = context.players[playerIndex];
  player.count += options.count ?? 1;
  player.combo += 1;
  player.maxCombo = Math.max(player.maxCombo, player.combo);
  player.lastHitMs = context.elapsedMs;
  applyPoints(context, playerIndex, 'hit', options.points, options);
}

/** Adds to the player's count alone, for an activity without score or combo. */
export function addCount(context: ActivityContext, playerIndex: number, count: number): void {
  const player = context.players[playerIndex];
  player.count += count;
  player.lastHitMs = context.elapsedMs;
}

/** Adds points without changing the count or the combo. */
export function addBonus(
  context: ActivityContext,
  playerIndex: number,
  options: Omit<HitOptions, 'count'>,
): void {
  applyPoints(context, playerIndex, 'hit', options.points, options);
}

/** Resets the player's combo and subtracts `penalty`, down to a score of 0. */
export function addMiss(
  context: ActivityContext,
  playerIndex: number,
  options: FeedbackOptions & { penalty?: number } = {},
): void {
  const player = context.players[playerIndex];
  player.missCount += 1;
  player.combo = 0;
  applyPoints(context, playerIndex, 'miss', -(options.penalty ?? 0), options);
}

/** Returns 1, plus 1 for each `hitsPerLevel` of `combo`, up to 4. */
export function getComboMultiplier(combo: number, hitsPerLevel: number): number {
  return Math.min(MAX_COMBO_MULTIPLIER, 1 + Math.floor(combo / hitsPerLevel));
}
