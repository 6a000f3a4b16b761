import type { SessionEffect } from '../sync/sessionEffects';
import { getChallenges } from './challenges';

export const removeSessionChallenges: SessionEffect = async (
  { firestore, transaction, userId },
  { deletedSessions },
) => {
  if (deletedSessions.length === 0) return;
  const deletedIds = new Set(deletedSessions.map((session) => session.id));
  const challenges = await transaction.get(getChallenges(firestore).where('userId', '==', userId));
  return () => {
    for (const challenge of challenges.docs) {
      if (deletedIds.has(challenge.data().sessionId)) transaction.delete(challenge.ref);
    }
  };
};
