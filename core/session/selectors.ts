import type { ActivitySegment } from '@/core/activities/types';

import { COUNTDOWN_DURATION_MS, POSE_TIMEOUT_MS } from './timing';
import type { ActivityContext, Session, SessionPlayer } from './types';

const SLOW_FRAME_INTERVAL_MS = 1000 / 8;

export function getTotal(context: ActivityContext, field: 'count' | 'score' | 'missCount'): number {
  return context.players.reduce((total, player) => total + player[field], 0);
}

export function getSegment({ rules, state, definition }: Session): ActivitySegment {
  const { framing, met, inputSource } = definition;
  return rules.getSegment?.(state) ?? { framing, met, pausesOnBodyLoss: inputSource === 'camera' };
}

/** Returns the count that a count target is compared with: the leader's in a race, otherwise the total. */
export function getTargetProgress(context: ActivityContext): number {
  if (context.settings.playerMode !== 'competitive') return getTotal(context, 'count');
  return Math.max(...context.players.map((player) => player.count));
}

/** Returns the seconds that the timer shows: remaining in timed mode, otherwise elapsed. */
export function getTimerSec({ settings, elapsedMs }: ActivityContext): number {
  const elapsedSec = Math.floor(elapsedMs / 1000);
  return settings.mode === 'timed' ? settings.target - elapsedSec : elapsedSec;
}

export function findMissingPlayer(session: Session, minAbsenceMs: number): SessionPlayer | undefined {
  const player = session.players.find(({ lastSeenMs }) => session.clockMs - lastSeenMs > minAbsenceMs);
  return player && getSegment(session).pausesOnBodyLoss ? player : undefined;
}

export function isSessionActive({ phase }: Session): boolean {
  return phase === 'countdown' || phase === 'running';
}

/** Whether every player is in position. */
export function isFramed({ players }: ActivityContext): boolean {
  return players.every((player) => player.framingHint === null);
}

/** These modes have no timer or course to end them, so the control pose opens the pause menu. */
export function canPauseByPose({ settings }: ActivityContext): boolean {
  return settings.mode === 'free' || settings.mode === 'count';
}

/** A long countdown locks the players only near its end, because they walk into position during it. */
export function isPlayerLocked({ phase, countdownRemainingMs }: Session): boolean {
  return phase === 'countdown' ? countdownRemainingMs <= COUNTDOWN_DURATION_MS : phase !== 'setup';
}

/** Whether the arena's live ranking covers the bottom of the screen. */
export function isLiveRankingVisible({ phase, settings }: Session): boolean {
  return phase === 'running' && settings.arenaRoomId !== undefined;
}

export function isCameraActive({ lastFrameMs, clockMs }: Session): boolean {
  return lastFrameMs !== null && clockMs - lastFrameMs <= POSE_TIMEOUT_MS;
}

export function isCameraSlow(session: Session): boolean {
  return session.averageFrameIntervalMs > SLOW_FRAME_INTERVAL_MS;
}

/** Interpolates a per-second cumulative timeline at `elapsedMs`. */
export function sampleTimeline(timeline: readonly number[], elapsedMs: number): number {
  const elapsedSec = Math.min(elapsedMs / 1000, timeline.length);
  const index = Math.floor(elapsedSec);
  const previousValue = timeline[index - 1] ?? 0;
  return Math.floor(
    previousValue + ((timeline[index] ?? previousValue) - previousValue) * (elapsedSec - index),
  );
}
