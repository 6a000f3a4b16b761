import type { RunContinuation } from '@/core/activities/outdoorRun/extendRun';
import { isNewRecord, summarizeSession, type SessionSummary } from '@/core/history/sessionSummary';
import { computeLevel } from '@/core/progress/xp';
import { sessionRecordSchema, type SessionRecord } from '@/core/schemas/session';
import { isEmptyRecord } from '@/core/session/isEmptyRecord';
import { saveFitnessTest } from '@/lib/fitnessTest/saveFitnessTest';

import { getDatabase } from './currentDatabase';
import { defineLocalValue } from './localValue';
import { readProfile } from './profileStore';
import { readAchievements, type AchievementStatus } from './progressQueries';
import { writeEdit } from './recordRows';
import { readBestResult } from './sessionQueries';
import { readXp } from './totalQueries';

export interface SessionOutcome {
  previousBest: SessionSummary | null;
  /** Also true for the first result of a category. */
  isNewRecord: boolean;
  /** Those that this session unlocked. `xpGained` includes their XP. */
  newAchievements: AchievementStatus[];
  xpGained: number;
  totalXp: number;
  levelBefore: number;
  levelAfter: number;
}

interface SessionCheckpoint extends SessionRecord {
  /** Present while an outdoor run is under way on a phone with a step history. */
  continuation?: RunContinuation;
}

export const sessionCheckpoint = defineLocalValue<SessionCheckpoint>('sessionCheckpoint');

/** Stores a finished session and clears its checkpoint. Saving it again adds nothing. */
export function saveSession(session: SessionRecord, database = getDatabase()): Promise<SessionOutcome> {
  return database.write('edit', async (executor) => {
    const previousBest = await readBestResult(executor, session, session.id);
    const previousXp = await readXp(executor);
    const { achievements: previousAchievements } = await readAchievements(executor);
    const dailyGoalMin = (await readProfile(executor))?.dailyGoalMin;
    await writeEdit(executor, 'session', session.id, { dailyGoalMin, ...session });
    if ((await sessionCheckpoint.read(executor))?.id === session.id)
      await sessionCheckpoint.write(executor, null);
    const totalXp = await readXp(executor);
    const { achievements } = await readAchievements(executor);
    return {
      previousBest,
      isNewRecord: isNewRecord(summarizeSession(session), previousBest),
      newAchievements: achievements.filter(
        ({ isUnlocked }, index) => isUnlocked && !previousAchievements[index].isUnlocked,
      ),
      xpGained: totalXp - previousXp,
      totalXp,
      levelBefore: computeLevel(previousXp),
      levelAfter: computeLevel(totalXp),
    };
  });
}

/** Stores the running session as it would be saved if it ended now. */
export function saveSessionCheckpoint(session: SessionCheckpoint, database = getDatabase()): Promise<void> {
  return database.write('silent', (executor) => sessionCheckpoint.write(executor, session));
}

export function clearSessionCheckpoint(database = getDatabase()): Promise<void> {
  return database.write('silent', (executor) => sessionCheckpoint.write(executor, null));
}

/** Saves and returns the session that was running when the app was last terminated, if there was one. */
export async function recoverSession(database = getDatabase()): Promise<SessionRecord | null> {
  const { data: session } = sessionRecordSchema.safeParse(await database.read(sessionCheckpoint.read));
  if (session === undefined || isEmptyRecord(session)) return null;
  if (session.activity === 'fitness-test') {
    // A checkpoint that always fails would keep the account from ever opening.
    await saveFitnessTest(session, database).catch((error: unknown) =>
      console.error('Failed to grade the recovered fitness test', error),
    );
  }
  await saveSession(session, database);
  return session;
}
