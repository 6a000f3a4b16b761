import { roundToDecimals } from '@/core/math/scalar';
import type { Measurement, SessionRecord } from '@/core/schemas/session';

import { computeCalories } from './calories';
import { getTotal } from './selectors';
import { getPlayerCount } from './stage';
import type { Session } from './types';

export type SessionIdentity = Pick<SessionRecord, 'id' | 'startedAt' | 'localDate'>;

/** Returns one value per second of `durationSec`, of which the last is `total`. */
function completeTimeline(timeline: readonly number[], durationSec: number, total: number): number[] {
  return durationSec === 0 ? [] : [...timeline.slice(0, durationSec - 1), total];
}

function getCountModeTime({ settings, isCompleted, elapsedMs }: Session): Measurement | undefined {
  if (settings.mode !== 'count' || !isCompleted) return undefined;
  return { value: roundToDecimals(elapsedMs / 1000, 2), unit: 'seconds' };
}

/** Summarises a session as it stands, whether finished or still running. */
export function createRecord(session: Session, identity: SessionIdentity): SessionRecord {
  const { settings, players, rules } = session;
  const { arenaRoomId, pkTargetId } = settings;
  const elapsedSec = (session.elapsedMs - session.joinTimeMs) / 1000;
  const durationSec = elapsedSec > 0 ? Math.max(1, Math.round(elapsedSec)) : 0;
  const averageMet = elapsedSec > 0 ? session.metSeconds / elapsedSec : 0;
  const count = getTotal(session, 'count');
  const score = getTotal(session, 'score');
  const result = rules.getResult?.(session.state, session);
  const measurement = getCountModeTime(session) ?? result?.measurement;
  return {
    ...identity,
    activity: settings.activityId,
    mode: settings.mode,
    target: settings.target,
    variant: settings.variant,
    players: getPlayerCount(settings.playerMode),
    playerMode: settings.playerMode,
    durationSec,
    isCompleted: session.isCompleted && !result?.isIncomplete,
    count,
    score,
    maxCombo: Math.max(...players.map((player) => player.maxCombo)),
    missCount: getTotal(session, 'missCount'),
    calories: roundToDecimals(
      computeCalories(result?.averageMet ?? averageMet, settings.weightKg, durationSec),
      2,
    ),
    seed: settings.seed,
    rulesVersion: session.definition.rulesVersion,
    countTimeline: completeTimeline(result?.countTimeline ?? session.countTimeline, durationSec, count),
    scoreTimeline: completeTimeline(session.scoreTimeline, durationSec, score),
    frameCount: session.frameCount,
    confidentFrameCount: session.confidentFrameCount,
    pauseCount: session.pauseCount,
    playerResults: players.map((player) => ({
      count: player.count,
      score: player.score,
      maxCombo: player.maxCombo,
      missCount: player.missCount,
    })),
    statistics: result?.statistics ?? {},
    ...(measurement && { measurement }),
    ...(arenaRoomId && { arenaRoomId }),
    ...(pkTargetId && { pkTargetId }),
  };
}
