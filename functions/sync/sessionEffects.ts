import { computeSum } from '@/core/math/scalar';

import { updateEventProgress } from '../events/updateEventProgress';
import { updateLeaderboards } from '../leaderboard/updateLeaderboards';
import { recordPkMatches } from '../pk/recordPkMatches';
import { removeSessionChallenges } from '../pk/removeSessionChallenges';
import { grantAchievements } from '../progress/grantAchievements';
import { updateTaskProgress } from '../teams/updateTaskProgress';
import type { RecordContext } from './recordTransaction';
import type { ServerSession } from './syncDocuments';

export interface SessionChanges {
  addedSessions: ServerSession[];
  deletedSessions: ServerSession[];
}

/**
 * Runs in the transaction that stores the sessions, so each addition and deletion takes effect exactly once.
 * Firestore allows no read after a write: an effect only reads, and returns the function that writes. Its
 * reads therefore still find `deletedSessions`, and do not find `addedSessions`.
 */
export type SessionEffect = (context: RecordContext, changes: SessionChanges) => Promise<(() => void) | void>;

const updateActiveTime: SessionEffect = async ({ progress }, { addedSessions, deletedSessions }) => {
  const sumDurations = (sessions: ServerSession[]): number =>
    computeSum(sessions.map((session) => session.durationSec));
  progress.totalDurationSec += sumDurations(addedSessions) - sumDurations(deletedSessions);
};

/** Run in order. */
export const SESSION_EFFECTS: SessionEffect[] = [
  updateActiveTime,
  grantAchievements,
  updateEventProgress,
  updateTaskProgress,
  updateLeaderboards,
  recordPkMatches,
  removeSessionChallenges,
];
