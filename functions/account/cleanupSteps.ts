import { removeArenaData } from '../arena/removeArenaData';
import type { UserContext } from '../context';
import { removeFriendList } from '../friends/removeFriendList';
import { removeBoardEntries } from '../leaderboard/syncBoardVisibility';
import { removeSubscriptions } from '../membership/removeSubscriptions';
import { removePkData } from '../pk/removePkData';
import { removeTeamData } from '../teams/removeTeamData';
import { getEntitlementReference, getUserReference } from '../userDocuments';

/** Removes one domain's records of `context.userId`. It runs at least twice, so it must be idempotent. */
export type CleanupStep = (context: UserContext) => Promise<unknown>;

const removeMedia: CleanupStep = async ({ mediaRemover, userId }) => mediaRemover?.removeUserMedia(userId);

const removeEntitlement: CleanupStep = ({ firestore, userId }) =>
  getEntitlementReference(firestore, userId).delete();

const removeUserDocuments: CleanupStep = ({ firestore, userId }) =>
  firestore.recursiveDelete(getUserReference(firestore, userId));

/**
 * Run in order, up to the first failure. A step that reads `users/{userId}` goes before
 * `removeUserDocuments`. Media is last, so that an outage of its store delays nothing else.
 */
export const CLEANUP_STEPS: CleanupStep[] = [
  removeBoardEntries,
  removeFriendList,
  removePkData,
  removeArenaData,
  removeTeamData,
  removeSubscriptions,
  removeEntitlement,
  removeUserDocuments,
  removeMedia,
];
