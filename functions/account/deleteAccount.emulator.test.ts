import { expect, test, vi } from 'vitest';

import { RECORD_TYPES } from '@/core/sync/recordTypes';
import { reportStatus, startMatch } from '@/dev/testing/arenaSteps';
import { createFriendship, uploadSessions } from '@/dev/testing/competitionSteps';
import { createTestServer } from '@/dev/testing/createTestServer';
import { findUserTraces, readDatabase } from '@/dev/testing/findUserTraces';
import { callAuthApi, callOverHttp, signUpOverHttp } from '@/dev/testing/httpClient';
import { listServerCollections } from '@/dev/testing/listServerCollections';
import { createTestTask, createTestTeam } from '@/dev/testing/teamSteps';
import { TEST_PASSWORD } from '@/dev/testLogins';

import { getUserReference } from '../userDocuments';
import { getAccountMarkers } from './accountMarkers';
import { MARKER_RETENTION_MS, PURGE_RETRY_DELAY_MS, purgeDeletedAccounts } from './purgeDeletedAccounts';

const removeUserMedia = vi.fn(async (_userId: string) => {});
const server = createTestServer({ mediaRemover: { removeUserMedia } });
const { firestore } = server.context;

/** Returns two users who have used every feature with each other, in both roles. */
async function createActiveUsers() {
  const { code: roomCode, host, guests } = await startMatch(server);
  const players = [host, guests[0]];
  await createFriendship(players[0], players[1]);
  for (const [index, player] of players.entries()) {
    const rival = players[1 - index];
    await server.call('requestCode', { target: player.email });
    await reportStatus(player, roomCode);
    const teamId = await createTestTeam(player, rival);
    await createTestTask(player, teamId);
    const [session] = await uploadSessions(server, player, { count: 50 });
    await player.call('checkInToTeam', { teamId, timeZone: 'UTC' });
    const { code } = await player.call('openChallenge', { sessionId: session.id });
    await player.call('sendChallenge', { code, friendId: rival.userId });
    await uploadSessions(server, rival, { count: 40, pkTargetId: code });
    for (const { collection } of Object.values(RECORD_TYPES)) {
      if (collection !== 'sessions')
        await getUserReference(firestore, player.userId).collection(collection).add({});
    }
  }
  return players;
}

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

test('the purge leaves no trace of the user in any collection, and keeps the records of others', async () => {
  const [user, friend] = await createActiveUsers();
  await user.call('deleteAccount', {});
  const pathSegments = Object.keys(await readDatabase(firestore)).flatMap((path) => path.split('/'));
  expect(
    listServerCollections().filter((name) => !pathSegments.includes(name)),
    'collections that createActiveUsers does not fill',
  ).toEqual(['content']);

  await runPurgeJob();
  expect(await findUserTraces(firestore, [user])).toEqual([`accountMarkers/${user.userId}`]);
  expect(removeUserMedia).toHaveBeenCalledWith(user.userId);

  await getUserReference(firestore, user.userId)
    .collection('meals')
    .add({ name: 'Written by a call in flight' });
  await runPurgeJob(MARKER_RETENTION_MS);
  expect(await findUserTraces(firestore, [user])).toEqual([]);
  expect((await friend.call('listMyTeams', {})).teams).toMatchObject([
    { memberCount: 1 },
    { memberCount: 1 },
  ]);
  expect((await getUserReference(firestore, friend.userId).collection('sessions').get()).size).toBe(2);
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
