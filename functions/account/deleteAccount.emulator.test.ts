import { expect, test, vi } from 'vitest';

import { makeFriends, uploadSessions } from '@/dev/testing/competitionSteps';
import { createTestServer } from '@/dev/testing/createTestServer';
import { findUserTraces } from '@/dev/testing/findUserTraces';
import { grantMembership } from '@/dev/testing/grantMembership';
import { callAuthApi, callOverHttp, signUpOverHttp } from '@/dev/testing/httpClient';
import { createTestTeam } from '@/dev/testing/teamSteps';
import { TEST_PASSWORD } from '@/dev/testLogins';

import { getUserReference } from '../userDocuments';
import { getAccountMarkers } from './accountMarkers';
import { MARKER_RETENTION_MS, PURGE_RETRY_DELAY_MS, purgeDeletedAccounts } from './purgeDeletedAccounts';

const removeUserMedia = vi.fn(async (_userId: string) => {});
const server = createTestServer({ mediaRemover: { removeUserMedia } });
const { firestore } = server.context;

function runPurgeJob(delayMs = 0) {
  server.clock.nowMs += delayMs;
  return purgeDeletedAccounts(server.context);
}

test('deletion refuses the unexpired token and the password, and frees the address', async () => {
  const { userId, email, idToken } = await signUpOverHttp();
  await callOverHttp('deleteAccount', {}, idToken);

  await expect(callOverHttp('getFriends', {}, idToken)).rejects.toMatchObject({ code: 'account-deleted' });
  await expect(callAuthApi('signInWithPassword', { email, password: TEST_PASSWORD })).rejects.toThrow(
    'EMAIL_NOT_FOUND',
  );
  const userIds = [userId, (await signUpOverHttp(email)).userId];
  expect(await callOverHttp('findDeletedAccounts', { userIds })).toEqual({ deletedUserIds: [userId] });
});

test('the purge leaves no trace of the user, and keeps the records of others', async () => {
  const [user, friend] = [await server.createUser(), await server.createUser()];
  await makeFriends(user, friend);
  await createTestTeam(user, friend);
  await grantMembership(firestore, user.userId);
  for (const player of [user, friend]) await uploadSessions(server, player, { count: 50 });

  await user.call('deleteAccount', {});
  await runPurgeJob();
  expect(await findUserTraces(firestore, [user])).toEqual([`accountMarkers/${user.userId}`]);
  expect(removeUserMedia).toHaveBeenCalledWith(user.userId);

  await getUserReference(firestore, user.userId)
    .collection('meals')
    .add({ name: 'Written by a call in flight' });
  await runPurgeJob(MARKER_RETENTION_MS);
  expect(await findUserTraces(firestore, [user])).toEqual([]);
  expect((await friend.call('listMyTeams', {})).teams).toMatchObject([{ memberCount: 1 }]);
  expect((await getUserReference(firestore, friend.userId).collection('sessions').get()).size).toBe(1);
});

test('a failed purge is retried, and does not block another account', async () => {
  const users = [await server.createUser(), await server.createUser()];
  for (const user of users) {
    await user.call('deleteAccount', {});
    server.clock.nowMs += 1;
  }
  removeUserMedia.mockRejectedValueOnce(new Error('Storage outage'));

  await expect(runPurgeJob(MARKER_RETENTION_MS)).rejects.toThrow('Storage outage');
  expect(await findUserTraces(firestore, users)).toEqual([`accountMarkers/${users[0].userId}`]);
  await runPurgeJob(PURGE_RETRY_DELAY_MS);
  expect(await findUserTraces(firestore, users)).toEqual([]);
});

test('an account with revoked sign-ins is neither purged nor reported as deleted', async () => {
  const { userId } = await server.createUser();
  await getAccountMarkers(firestore).doc(userId).set({ revokedAtSec: 1 });
  await runPurgeJob(MARKER_RETENTION_MS);
  expect((await getUserReference(firestore, userId).get()).exists).toBe(true);
  expect(await server.call('findDeletedAccounts', { userIds: [userId] })).toEqual({ deletedUserIds: [] });
});
