import type { Handler } from '../context';
import { removeBoardEntries } from '../leaderboard/syncBoardVisibility';
import { getAccountMarkers } from './accountMarkers';
import { ignoreMissingUser } from './ignoreMissingUser';

/** The marker comes first, so that the purge job completes a deletion that stops halfway. */
export const deleteAccount: Handler<'deleteAccount'> = async (context) => {
  const { firestore, auth, userId, getNowMs } = context;
  const nowMs = getNowMs();
  await getAccountMarkers(firestore).doc(userId).set({ deletedAtMs: nowMs, nextPurgeAtMs: nowMs });
  // This ends the refresh tokens, and frees the e-mail address and phone number for a new account.
  await ignoreMissingUser(auth.deleteUser(userId));
  // Leaderboards are public, so they do not wait for the purge job.
  await removeBoardEntries(context);
  return {};
};
