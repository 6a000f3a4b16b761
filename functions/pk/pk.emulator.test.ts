import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';

import { CHALLENGE_DURATION_DAYS, formatRecordId } from '@/core/competition/pk';
import { deleteSessions, createFriendship, uploadSessions } from '@/dev/testing/competitionSteps';
import { createTestServer } from '@/dev/testing/createTestServer';
import { findUserTraces } from '@/dev/testing/findUserTraces';
import { getOutcome } from '@/dev/testing/getOutcome';
import { purgeAccounts } from '@/dev/testing/purgeAccounts';

import { getSyncStateReference } from '../sync/syncDocuments';

const NO_MATCHES = { win: 0, draw: 0, loss: 0 };
const readTotals = async (user) => (await user.call('getPkHistory', {})).totals;
const readChallenges = async (user) => (await user.call('getPkOverview', {})).challenges;
const openTarget = (user, targetId) => getOutcome(user.call('getPkTarget', { targetId }));

async function createRival(server, { isHidden = false, level = 1, ...sessionFields } = {}) {
  const user = await server.createUser({ isHidden });
  const progress = { sequence: 0, achievementCount: 0, totalDurationSec: level * 100 * 60 };
  await getSyncStateReference(server.context.firestore, user.userId).set(progress);
  const [session] = await uploadSessions(server, user, { count: 100, ...sessionFields });
  return { ...user, session, targetId: formatRecordId({ userId: user.userId, sessionId: session.id }) };
}

describe('opponents', () => {
  const server = createTestServer();

  test('are the own best, friends, and visible strangers by distance in level', async () => {
    const [user, friend, distant, close, blocked, blocker] = await Promise.all(
      [
        { level: 5 },
        { isHidden: true },
        { level: 9 },
        { level: 4 },
        {},
        {},
        { isHidden: true },
        { rulesVersion: 99 },
      ].map((options) => createRival(server, options)),
    );
    await createFriendship(user, friend);
    await user.call('updateFriend', { userId: blocked.userId, action: 'block' });
    await blocker.call('updateFriend', { userId: user.userId, action: 'block' });

    expect(await user.call('getPkOpponents', { activity: 'rope' })).toMatchObject({
      ownBest: { targetId: user.targetId, value: 100 },
      friends: [{ targetId: friend.targetId }],
      nearby: [{ targetId: close.targetId }, { targetId: distant.targetId }],
    });
    expect(await user.call('getPkOpponents', { activity: 'golf' })).toEqual({
      ownBest: null,
      friends: [],
      nearby: [],
    });
  });

  test('a lower result replaces a best from other rules', async () => {
    const user = await createRival(server, { rulesVersion: 99, startedAt: '2026-01-01T00:00:00.000Z' });
    await uploadSessions(server, user, { count: 60 });

    expect(await user.call('getPkOpponents', { activity: 'rope' })).toMatchObject({ ownBest: { value: 60 } });
  });
});

describe('matches', () => {
  const server = createTestServer();

  test("a target has the record's seed and timeline, and nothing private", async () => {
    const [user, rival] = await Promise.all([server.createUser(), createRival(server)]);

    expect(await user.call('getPkTarget', { targetId: rival.targetId })).toEqual({
      player: { userId: rival.userId, nickname: rival.nickname, level: 1, avatar: expect.any(Object) },
      activity: 'rope',
      value: 100,
      seed: rival.session.seed,
      rulesVersion: rival.session.rulesVersion,
      timeline: rival.session.countTimeline,
    });
  });

  test('hidden, blocked, unranked and unknown records are closed', async () => {
    const [user, blocker, hidden] = await Promise.all([
      createRival(server),
      createRival(server),
      createRival(server, { isHidden: true }),
    ]);
    await blocker.call('updateFriend', { userId: user.userId, action: 'block' });
    const [unranked] = await uploadSessions(server, user, { pauseCount: 1 });
    const ownIds = [unranked.id, randomUUID()].map((sessionId) =>
      formatRecordId({ userId: user.userId, sessionId }),
    );

    for (const targetId of [hidden.targetId, blocker.targetId, ...ownIds, '', 'a/b', '0000000000']) {
      expect(await openTarget(user, targetId)).toBe('not-found');
    }
    expect(await openTarget(blocker, user.targetId)).toBe('not-found');
    expect(await openTarget(hidden, hidden.targetId)).toBe('accepted');
    await createFriendship(user, hidden);
    expect(await openTarget(user, hidden.targetId)).toBe('accepted');
  });

  test("the server decides each match once, and leaves the rival's history alone", async () => {
    const [user, rival] = await Promise.all([server.createUser(), createRival(server)]);
    for (const count of [99, 100, 101]) {
      server.clock.nowMs += 60_000;
      const sessions = await uploadSessions(server, user, { count, pkTargetId: rival.targetId });
      await uploadSessions(server, user, ...sessions);
    }

    expect(await user.call('getPkHistory', {})).toMatchObject({
      totals: { win: 1, draw: 1, loss: 1 },
      matches: [
        { outcome: 'win', ownValue: 101, rivalValue: 100, rival: { userId: rival.userId } },
        { outcome: 'draw' },
        { outcome: 'loss' },
      ],
    });
    expect(await readTotals(rival)).toEqual(NO_MATCHES);
  });

  test('an unranked session, or one under other conditions, decides nothing', async () => {
    const [user, rival] = await Promise.all([server.createUser(), createRival(server)]);
    const variations = [
      { seed: 2 },
      { rulesVersion: rival.session.rulesVersion + 1 },
      { pauseCount: 1 },
      { count: 900 },
      { target: 180 },
      { pkTargetId: 'unknown' },
    ];

    await uploadSessions(
      server,
      user,
      ...variations.map((fields) => ({ pkTargetId: rival.targetId, ...fields })),
    );

    expect(await readTotals(user)).toEqual(NO_MATCHES);
  });
});

describe('challenges', () => {
  const server = createTestServer();

  async function createChallenge() {
    const [sender, friend] = await Promise.all([
      createRival(server, { isHidden: true }),
      server.createUser(),
    ]);
    await createFriendship(sender, friend);
    const { code } = await sender.call('openChallenge', { sessionId: sender.session.id });
    const sendChallenge = () => sender.call('sendChallenge', { code, friendId: friend.userId });
    await sendChallenge();
    return { sender, friend, code, sendChallenge };
  }

  test("a friend's first attempt answers the challenge in both histories", async () => {
    const { sender, friend, code } = await createChallenge();
    expect(await readChallenges(friend)).toMatchObject([
      { targetId: code, value: 100, player: { userId: sender.userId } },
    ]);
    expect(await sender.call('openChallenge', { sessionId: sender.session.id })).toMatchObject({
      code,
      friends: [{ isInvited: true }],
    });

    await uploadSessions(server, friend, { count: 90, pkTargetId: code }, { count: 120, pkTargetId: code });
    await uploadSessions(server, friend, { count: 130, pkTargetId: code });

    expect(await readChallenges(friend)).toEqual([]);
    expect(await readTotals(friend)).toEqual({ win: 2, draw: 0, loss: 1 });
    expect(await readTotals(sender)).toEqual({ ...NO_MATCHES, win: 1 });
  });

  test('an outsider with the link can play, but not send, dismiss or receive it', async () => {
    const { sender, friend, code } = await createChallenge();
    const outsider = await server.createUser();

    await uploadSessions(server, outsider, { count: 120, pkTargetId: code });
    await outsider.call('dismissChallenge', { code });

    expect([await readTotals(outsider), await readTotals(sender)]).toEqual([
      { ...NO_MATCHES, win: 1 },
      NO_MATCHES,
    ]);
    expect(await readChallenges(friend)).toHaveLength(1);
    expect(await getOutcome(outsider.call('sendChallenge', { code, friendId: friend.userId }))).toBe(
      'not-found',
    );
    expect(await getOutcome(outsider.call('openChallenge', { sessionId: sender.session.id }))).toBe(
      'not-found',
    );
    expect(await getOutcome(sender.call('sendChallenge', { code, friendId: outsider.userId }))).toBe(
      'forbidden',
    );
  });

  test('an unranked session cannot be a challenge', async () => {
    const user = await server.createUser();
    const [session] = await uploadSessions(server, user, { pauseCount: 1 });

    expect(await getOutcome(user.call('openChallenge', { sessionId: session.id }))).toBe('forbidden');
  });

  test('a dismissed challenge cannot be sent again', async () => {
    const { friend, code, sendChallenge } = await createChallenge();

    await friend.call('dismissChallenge', { code });
    await sendChallenge();

    expect(await readChallenges(friend)).toEqual([]);
  });

  test.each([
    ['its expiry', () => (server.clock.nowMs += CHALLENGE_DURATION_DAYS * millisecondsInDay)],
    ['the deletion of its session', ({ sender }) => deleteSessions(server, sender, sender.session)],
    [
      'a block',
      ({ sender, friend }) => friend.call('updateFriend', { userId: sender.userId, action: 'block' }),
    ],
  ])('%s closes a challenge', async (_description, closeChallenge) => {
    const challenge = await createChallenge();

    await closeChallenge(challenge);

    expect(await readChallenges(challenge.friend)).toEqual([]);
    expect(await openTarget(challenge.friend, challenge.code)).toBe('not-found');
  });

  test.each([
    ['sender', 'friend'],
    ['friend', 'sender'],
  ])(
    "after the %s's account is deleted, the %s keeps an anonymous match",
    async (deletedRole, remainingRole) => {
      const challenge = await createChallenge();
      await uploadSessions(server, challenge.friend, { count: 100, pkTargetId: challenge.code });

      await purgeAccounts(server.context, [challenge[deletedRole]]);

      expect(await findUserTraces(server.context.firestore, [challenge[deletedRole]])).toEqual([]);
      expect(await challenge[remainingRole].call('getPkHistory', {})).toMatchObject({
        totals: { draw: 1 },
        matches: [{ rival: null }],
      });
    },
  );
});
