import { FieldValue } from 'firebase-admin/firestore';

import { compareValues, decidePkOutcome, parseRecordId } from '@/core/competition/pk';
import { getRankingValue } from '@/core/session/ranking';

import type { RecordContext } from '../sync/recordTransaction';
import type { SessionEffect } from '../sync/sessionEffects';
import type { ServerSession } from '../sync/syncDocuments';
import { getChallenges, readOpenChallenge } from './challenges';
import { type StoredMatch, writePkMatch } from './pkMatches';
import { readPkTarget } from './readPkTarget';

interface DecidedMatch {
  match: StoredMatch & { rivalId: string };
  /** The code of the challenge that was waiting for this player, if any. */
  pendingCode: string | null;
}

async function decideMatch(context: RecordContext, session: ServerSession): Promise<DecidedMatch | null> {
  const { pkTargetId, activity } = session;
  if (!pkTargetId) return null;
  const playedAtMs = Date.parse(session.startedAt);
  const target = await readPkTarget(context, pkTargetId, playedAtMs);
  const outcome = target && decidePkOutcome(session, target);
  if (!outcome) return null;

  const challenge = parseRecordId(pkTargetId)
    ? undefined
    : await readOpenChallenge(context, pkTargetId, playedAtMs);
  const values = { ownValue: getRankingValue(session), rivalValue: target.value };
  return {
    match: { ...values, activity, outcome, playedAtMs, rivalId: target.player.userId },
    pendingCode: challenge?.pendingIds.includes(context.userId) ? pkTargetId : null,
  };
}

/** Takes the challenge off the player's list, and gives its sender the opposite result. */
function answerChallenge(context: RecordContext, code: string, match: DecidedMatch['match']): void {
  const { firestore, transaction, userId } = context;
  const { ownValue: rivalValue, rivalValue: ownValue } = match;
  transaction.update(getChallenges(firestore).doc(code), { pendingIds: FieldValue.arrayRemove(userId) });
  const outcome = compareValues(ownValue, rivalValue);
  writePkMatch(context, match.rivalId, { ...match, ownValue, rivalValue, outcome, rivalId: userId });
}

/** Only an invited friend's first attempt enters the rival's history, so a popular record causes no hot document. */
export const recordPkMatches: SessionEffect = async (context, { addedSessions }) => {
  const decidedMatches = (await Promise.all(addedSessions.map((session) => decideMatch(context, session))))
    .filter((decided) => decided !== null)
    .sort((first, second) => first.match.playedAtMs - second.match.playedAtMs);

  return () => {
    const answeredCodes = new Set<string>();
    for (const { match, pendingCode } of decidedMatches) {
      writePkMatch(context, context.userId, match);
      if (pendingCode === null || answeredCodes.has(pendingCode)) continue;
      answeredCodes.add(pendingCode);
      answerChallenge(context, pendingCode, match);
    }
  };
};
