import { expect, test } from 'vitest';

import { RELATION_LIMITS, RELATIONS } from '@/core/competition/friends';
import { createFriendship } from '@/dev/testing/competitionSteps';
import { createTestServer } from '@/dev/testing/createTestServer';
import { findUserTraces } from '@/dev/testing/findUserTraces';
import { getOutcome } from '@/dev/testing/getOutcome';
import { purgeAccounts } from '@/dev/testing/purgeAccounts';

import { UNKNOWN_CODE_WINDOW } from '../competition/reserveUserRequest';
import { getFriendLists } from './friendLists';

const server = createTestServer();
const { firestore } = server.context;

const createPair = () => Promise.all([server.createUser(), server.createUser()]);
const readCode = async (user) => (await user.call('getFriends', {})).code;
const sendRequest = async (sender, recipient) =>
  sender.call('requestFriend', { code: await readCode(recipient) });
const applyAction = (user, action, { userId }) => user.call('updateFriend', { userId, action });

async function readRelation(user, other) {
  const { players } = await user.call('getFriends', {});
  return (
    RELATIONS.filter((relation) => players[relation].some(({ userId }) => userId === other.userId)).join() ||
    null
  );
}
const readRelations = async (first, second) => [
  await readRelation(first, second),
  await readRelation(second, first),
];

test('a user has one code, which reveals only their public profile', async () => {
  const [user, other] = await createPair();
  const [code, concurrentCode] = await Promise.all([readCode(user), readCode(user)]);

  expect(concurrentCode).toBe(code);
  expect(await readCode(other)).not.toBe(code);
  expect(await other.call('getFriendCodeOwner', { code })).toEqual({
    player: { userId: user.userId, nickname: user.nickname, level: 1, avatar: expect.any(Object) },
    relation: null,
  });
  expect(await readRelations(user, other)).toEqual([null, null]);
});

test('only the recipient of a request accepts it', async () => {
  const [sender, recipient] = await createPair();
  await sendRequest(sender, recipient);
  await sendRequest(sender, recipient);
  expect(await readRelations(sender, recipient)).toEqual(['outgoing', 'incoming']);
  expect(await recipient.call('getPkOverview', {})).toMatchObject({ friendRequestCount: 1 });

  expect(await getOutcome(applyAction(sender, 'accept', recipient))).toBe('not-found');
  expect(await getOutcome(applyAction(await server.createUser(), 'accept', sender))).toBe('not-found');
  await applyAction(recipient, 'accept', sender);

  expect(await readRelations(sender, recipient)).toEqual(['friends', 'friends']);
});

test('concurrent requests in both directions make a friendship', async () => {
  const [first, second] = await createPair();
  expect(await readRelations(first, second)).toEqual([null, null]);

  await Promise.all([sendRequest(first, second), sendRequest(second, first)]);

  expect(await readRelations(first, second)).toEqual(['friends', 'friends']);
});

test('removal withdraws a request, declines one or ends a friendship, on both sides', async () => {
  const [user, other] = await createPair();
  for (const createRelation of [
    () => sendRequest(user, other),
    () => sendRequest(other, user),
    () => createFriendship(user, other),
  ]) {
    await createRelation();
    await applyAction(user, 'remove', other);
    expect(await readRelations(user, other)).toEqual([null, null]);
  }
});

test('a block looks like an unknown code, and only its author lifts it', async () => {
  const [user, other] = await createPair();
  await createFriendship(user, other);

  await applyAction(user, 'block', other);
  for (const action of ['remove', 'block', 'unblock']) await applyAction(other, action, user);

  expect(await readRelations(user, other)).toEqual(['blocked', null]);
  expect(await getOutcome(sendRequest(other, user))).toBe('not-found');
  expect(await getOutcome(sendRequest(user, other))).toBe('player-blocked');
  await applyAction(user, 'unblock', other);
  expect(await sendRequest(other, user)).toMatchObject({ relation: 'outgoing' });
});

test('the caller and unknown users are refused as the other side', async () => {
  const user = await server.createUser();

  expect(await getOutcome(sendRequest(user, user))).toBe('own-friend-code');
  expect(await getOutcome(applyAction(user, 'block', user))).toBe('invalid-input');
  expect(await getOutcome(applyAction(user, 'block', { userId: 'unknown' }))).toBe('not-found');
});

test('only unknown codes count against the rate limit', async () => {
  const [user, other] = await createPair();
  const knownCode = await readCode(other);
  const lookUpCode = (code) => getOutcome(user.call('getFriendCodeOwner', { code }));

  for (let attempt = 0; attempt < UNKNOWN_CODE_WINDOW.maxCount; attempt++) {
    expect([await lookUpCode(knownCode), await lookUpCode('00000000')]).toEqual(['accepted', 'not-found']);
  }
  expect(await lookUpCode('00000000')).toBe('rate-limited');
});

test.each([
  [0, 'friend-list-full'],
  [1, 'other-friend-list-full'],
])('a full list on side %i gives %s and changes nothing', async (index, expectedCode) => {
  const users = await createPair();
  const [recipient, sender] = users;
  await sendRequest(sender, recipient);
  const friends = Array.from(
    { length: RELATION_LIMITS.friends },
    (_, friendIndex) => `friend-${friendIndex}`,
  );
  await getFriendLists(firestore).doc(users[index].userId).update({ friends });

  expect(await getOutcome(applyAction(recipient, 'accept', sender))).toBe(expectedCode);
  expect(await readRelations(recipient, sender)).toEqual(['incoming', 'outgoing']);
});

test("a deleted account disappears from every other user's list", async () => {
  const [user, friend, sender, recipient, blocker] = await Promise.all(
    Array.from({ length: 5 }, () => server.createUser()),
  );
  await createFriendship(user, friend);
  await sendRequest(sender, user);
  await sendRequest(user, recipient);
  await applyAction(blocker, 'block', user);

  await purgeAccounts(server.context, [user]);

  expect(await findUserTraces(firestore, [user])).toEqual([]);
});
