import { isDeletionPending } from '../account/accountMarkers';
import type { Handler } from '../context';

/** The purge leaves no trace of an account, so an id without an Auth user counts as deleted. */
export const findDeletedAccounts: Handler<'findDeletedAccounts'> = async (
  { auth, firestore },
  { userIds },
) => {
  const { users } = await auth.getUsers(userIds.map((uid) => ({ uid })));
  const deletionFlags = await Promise.all(
    userIds.map(
      (userId) => !users.some((user) => user.uid === userId) || isDeletionPending(firestore, userId),
    ),
  );
  return { deletedUserIds: userIds.filter((_, index) => deletionFlags[index]) };
};
