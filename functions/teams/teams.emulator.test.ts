import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { TEAM_ENDPOINTS } from '@/core/api/teamEndpoints';
import { MAX_TEAMS_PER_USER } from '@/core/teams/team';
import { uploadSessions } from '@/dev/testing/competitionSteps';
import { createTestServer } from '@/dev/testing/createTestServer';
import { findUserTraces } from '@/dev/testing/findUserTraces';
import { getOutcome } from '@/dev/testing/getOutcome';
import { purgeAccounts } from '@/dev/testing/purgeAccounts';
import { createTestTask, createTestTeam } from '@/dev/testing/teamSteps';

import { UNKNOWN_CODE_WINDOW } from '../competition/reserveUserRequest';
import { DIRECTORY_PAGE_SIZE } from './searchTeams';
import { getCheckIns, getTasks, getTeams } from './teamDocuments';

const server = createTestServer();
const { firestore } = server.context;
const CONTENTION_OPTIONS = { timeout: 90_000 };

const createUsers = (count) => Promise.all(Array.from({ length: count }, () => server.createUser()));
const readMemberIds = async (user, teamId) =>
  (await user.call('getTeam', { teamId })).members.map((member) => member.userId);
const searchNames = async (user, text) =>
  (await user.call('searchTeams', { text })).teams.map((team) => team.name);

async function createNamedTeam(owner, name, isListed = true) {
  return owner.call(
    'getTeam',
    await owner.call('createTeam', { requestId: randomUUID(), settings: { name, isListed } }),
  );
}

async function countTeamDocuments(teamId) {
  const snapshots = await Promise.all(
    [getTasks(firestore), getCheckIns(firestore)].map((collection) =>
      collection.where('teamId', '==', teamId).get(),
    ),
  );
  return Number((await getTeams(firestore).doc(teamId).get()).exists) + snapshots[0].size + snapshots[1].size;
}

describe('roles', () => {
  const ALL_ROLES = { outsider: 'accepted', member: 'accepted', owner: 'accepted' };
  const MEMBERS = { ...ALL_ROLES, outsider: 'forbidden' };
  const OWNER = { ...MEMBERS, member: 'forbidden' };
  const EXPECTED_OUTCOMES = {
    listMyTeams: ALL_ROLES,
    searchTeams: ALL_ROLES,
    getTeamInvitation: ALL_ROLES,
    createTeam: ALL_ROLES,
    joinTeam: ALL_ROLES,
    leaveTeam: ALL_ROLES,
    getTeam: MEMBERS,
    checkInToTeam: MEMBERS,
    updateTeam: OWNER,
    removeTeamMember: OWNER,
    transferTeam: OWNER,
    disbandTeam: OWNER,
    createTeamTask: OWNER,
    deleteTeamTask: OWNER,
  };
  let owner, member, outsider;
  beforeAll(async () => {
    [owner, member, outsider] = await createUsers(3);
    for (const user of [owner, member, outsider]) await uploadSessions(server, user, {});
  });

  test.each(Object.keys(TEAM_ENDPOINTS) as (keyof typeof TEAM_ENDPOINTS)[])(
    '%s admits only its roles',
    async (name) => {
      const teamId = await createTestTeam(owner, member);
      // Keeps the shared users below `MAX_TEAMS_PER_USER`.
      onTestFinished(() => getTeams(firestore).doc(teamId).delete());
      // Each endpoint's schema drops the fields that it does not declare.
      const input = {
        teamId,
        code: (await owner.call('getTeam', { teamId })).code,
        taskId: await createTestTask(owner, teamId),
        memberId: member.userId,
        requestId: randomUUID(),
        settings: { name: 'Renamed', isListed: false },
        goal: { templateId: 'rope-week' },
        timeZone: 'UTC',
        text: '',
      };

      const outcomes = {};
      for (const [role, user] of Object.entries({ signedOut: undefined, outsider, member, owner })) {
        outcomes[role] = await getOutcome(server.call(name, input, user));
      }

      expect(outcomes).toEqual({ signedOut: 'unauthenticated', ...EXPECTED_OUTCOMES[name] });
    },
  );

  test('an outsider sees only the name and size, and their leaving changes nothing', async () => {
    const [owner, outsider] = await createUsers(2);
    const { id, code, members } = await createNamedTeam(owner, 'Quokkas');
    const summary = { id, name: 'Quokkas', memberCount: 1 };

    await outsider.call('leaveTeam', { teamId: id });

    expect(await outsider.call('getTeamInvitation', { code })).toEqual({ ...summary, isMember: false });
    expect(await outsider.call('searchTeams', { text: 'quokka' })).toEqual({
      teams: [{ ...summary, isMember: false }],
    });
    expect(await outsider.call('listMyTeams', {})).toEqual({ teams: [] });
    expect(await owner.call('listMyTeams', {})).toEqual({ teams: [{ ...summary, hasCheckedIn: false }] });
    expect(Object.keys(members[0]).sort()).toEqual(['avatar', 'level', 'nickname', 'streakDays', 'userId']);
  });
});

describe('creating and searching', () => {
  test('a name is normalised, and has 2 to 16 characters', async () => {
    const owner = await server.createUser();

    expect((await createNamedTeam(owner, '  Night \n Owls\u200b ')).name).toBe('Night Owls');
    expect((await createNamedTeam(owner, '<b>16 chars</b>!')).name).toBe('<b>16 chars</b>!');
    for (const name of ['', ' a ', '\u200b\u200b', '🦉', 'x'.repeat(17)]) {
      expect(await getOutcome(createNamedTeam(owner, name))).toBe('invalid-input');
    }
  });

  test('a repeated request creates one team', async () => {
    const owner = await server.createUser();
    const input = { requestId: randomUUID(), settings: { name: 'Once', isListed: true } };

    expect(await owner.call('createTeam', input)).toEqual(await owner.call('createTeam', input));
    expect((await owner.call('listMyTeams', {})).teams).toHaveLength(1);
  });

  test('a repeated request applies edited settings, while its caller owns the team', async () => {
    const [owner, member] = await createUsers(2);
    const requestId = randomUUID();
    const sendRequest = (name, isListed) =>
      owner.call('createTeam', { requestId, settings: { name, isListed } });
    const { teamId } = await sendRequest('First', true);
    await member.call('joinTeam', { teamId });

    expect(await sendRequest('Second', false)).toEqual({ teamId });
    await owner.call('transferTeam', { teamId, memberId: member.userId });
    await sendRequest('Third', true);

    expect(await member.call('getTeam', { teamId })).toMatchObject({ name: 'Second', isListed: false });
  });

  test('a search matches any part of a listed name, however it is typed', async () => {
    const [owner, user] = await createUsers(2);
    const { id: teamId } = await createNamedTeam(owner, 'Zoë’s Café');
    await createNamedTeam(owner, '三年二班跳绳队');
    await createNamedTeam(owner, 'Secret Café', false);

    for (const text of ['cafe', ' CAFÉ ', 'ｃａｆｅ', "zoe's", 'zoescafe']) {
      expect(await searchNames(user, text)).toEqual(['Zoë’s Café']);
    }
    expect(await searchNames(user, '跳绳')).toEqual(['三年二班跳绳队']);
    expect(await searchNames(user, '?')).toEqual([]);

    await owner.call('updateTeam', { teamId, settings: { name: 'Bistro', isListed: true } });
    expect([await searchNames(user, 'cafe'), await searchNames(user, 'bis')]).toEqual([[], ['Bistro']]);
    await owner.call('updateTeam', { teamId, settings: { name: 'Bistro', isListed: false } });
    expect(await searchNames(user, 'bis')).toEqual([]);
  });

  test('a whole name comes before a full page of larger teams that contain it', async () => {
    const owner = await server.createUser();
    const { id } = await createNamedTeam(owner, 'Yak herd');
    const largeTeam = {
      ...(await getTeams(firestore).doc(id).get()).data()!,
      memberCount: 5,
      ownerId: 'other',
      memberIds: [],
    };
    await Promise.all(Array.from({ length: DIRECTORY_PAGE_SIZE }, () => getTeams(firestore).add(largeTeam)));
    await createNamedTeam(owner, 'Yak');

    expect(await searchNames(owner, 'yak')).toEqual(['Yak', ...Array(DIRECTORY_PAGE_SIZE).fill('Yak herd')]);
  });
});

describe('joining', () => {
  test('an unlisted team needs its code, and a repeated join adds nobody', async () => {
    const [owner, user] = await createUsers(2);
    const { id: teamId, code } = await createNamedTeam(owner, 'Family', false);

    expect(await getOutcome(user.call('joinTeam', { teamId }))).toBe('not-found');
    expect(await user.call('joinTeam', { code })).toEqual({ teamId });
    await user.call('joinTeam', { code });

    expect(await readMemberIds(user, teamId)).toEqual([owner.userId, user.userId]);
  });

  test('a user whom the owner blocks joins neither by list nor by code', async () => {
    const [owner, user] = await createUsers(2);
    const { id: teamId, code } = await createNamedTeam(owner, 'Open team');
    await owner.call('updateFriend', { userId: user.userId, action: 'block' });

    for (const input of [{ teamId }, { code }]) {
      expect(await getOutcome(user.call('joinTeam', input))).toBe('not-found');
    }
  });

  test('unknown codes are rate-limited', async () => {
    const user = await server.createUser();
    for (let attempt = 0; attempt < UNKNOWN_CODE_WINDOW.maxCount; attempt++) {
      expect(await getOutcome(user.call('joinTeam', { code: '00000000' }))).toBe('not-found');
    }
    expect(await getOutcome(user.call('getTeamInvitation', { code: '00000000' }))).toBe('rate-limited');
  });

  test('concurrent joins by list and code stop at 30 members', CONTENTION_OPTIONS, async () => {
    const [owner, ...members] = await createUsers(6);
    const teamId = await createTestTeam(owner, ...members);
    const { code } = await owner.call('getTeam', { teamId });
    const isOffered = async () =>
      (await owner.call('searchTeams', { text: '' })).teams.some(({ id }) => id === teamId);
    expect(await isOffered()).toBe(true);

    const outcomes = await Promise.all(
      (await createUsers(30)).map((user, index) =>
        getOutcome(user.call('joinTeam', index % 3 ? { teamId } : { code })),
      ),
    );

    expect(outcomes.sort()).toEqual([...Array(24).fill('accepted'), ...Array(6).fill('team-full')]);
    expect(await readMemberIds(owner, teamId)).toHaveLength(30);
    expect(await isOffered()).toBe(false);
  });

  test("concurrent requests stop at a user's limit of teams", CONTENTION_OPTIONS, async () => {
    const [owner, user] = await createUsers(2);
    const teamId = await createTestTeam(owner);
    for (let count = 1; count < MAX_TEAMS_PER_USER; count++) await createTestTeam(user);

    const outcomes = await Promise.all(
      [user.call('joinTeam', { teamId }), createTestTeam(user)].map(getOutcome),
    );

    expect(outcomes.sort()).toEqual(['accepted', 'too-many-teams']);
  });
});

describe('departures', () => {
  test('a removed member loses access, and returns only with the new code', async () => {
    const [owner, member] = await createUsers(2);
    const teamId = await createTestTeam(owner, member);
    const { code } = await member.call('getTeam', { teamId });

    await owner.call('removeTeamMember', { teamId, memberId: member.userId });

    expect(await getOutcome(member.call('getTeam', { teamId }))).toBe('forbidden');
    expect(await getOutcome(member.call('joinTeam', { teamId }))).toBe('removed-from-team');
    expect(await getOutcome(member.call('joinTeam', { code }))).toBe('not-found');
    await member.call('joinTeam', { code: (await owner.call('getTeam', { teamId })).code });
    expect(await readMemberIds(member, teamId)).toHaveLength(2);
  });

  test('ownership passes only to a member, and the former owner loses its rights', async () => {
    const [owner, member, outsider] = await createUsers(3);
    const teamId = await createTestTeam(owner, member);

    expect(await getOutcome(owner.call('removeTeamMember', { teamId, memberId: owner.userId }))).toBe(
      'invalid-input',
    );
    expect(await getOutcome(owner.call('transferTeam', { teamId, memberId: outsider.userId }))).toBe(
      'not-found',
    );
    await owner.call('transferTeam', { teamId, memberId: member.userId });

    expect(await owner.call('getTeam', { teamId })).toMatchObject({ ownerId: member.userId });
    expect(await getOutcome(owner.call('disbandTeam', { teamId }))).toBe('forbidden');
  });

  test('a leaving owner hands the team to its longest-standing member', async () => {
    const [owner, first, second] = await createUsers(3);
    const teamId = await createTestTeam(owner, first, second);

    await owner.call('leaveTeam', { teamId });

    expect(await second.call('getTeam', { teamId })).toMatchObject({ ownerId: first.userId });
    expect(await readMemberIds(first, teamId)).toEqual([first.userId, second.userId]);
  });

  test.each(['disbandTeam', 'leaveTeam'] as const)(
    '%s by the only member deletes every document',
    async (name) => {
      const owner = await server.createUser();
      const teamId = await createTestTeam(owner);
      await createTestTask(owner, teamId);
      await uploadSessions(server, owner, {});
      await owner.call('checkInToTeam', { teamId, timeZone: 'UTC' });
      expect(await countTeamDocuments(teamId)).toBe(3);

      await owner.call(name, { teamId });

      expect(await countTeamDocuments(teamId)).toBe(0);
    },
  );

  test('account deletion hands owned teams on and leaves no trace in present or former teams', async () => {
    const [user, other] = await createUsers(2);
    const soleTeamId = await createTestTeam(user);
    const ownedTeamId = await createTestTeam(user, other);
    const formerTeamId = await createTestTeam(other, user);
    await createTestTask(user, ownedTeamId);
    await createTestTask(other, formerTeamId);
    await uploadSessions(server, user, { count: 50 });
    for (const teamId of [soleTeamId, ownedTeamId, formerTeamId])
      await user.call('checkInToTeam', { teamId, timeZone: 'UTC' });
    await other.call('removeTeamMember', { teamId: formerTeamId, memberId: user.userId });

    await purgeAccounts(server.context, [user]);

    expect(await findUserTraces(firestore, [user])).toEqual([]);
    expect(await countTeamDocuments(soleTeamId)).toBe(0);
    expect(await other.call('getTeam', { teamId: ownedTeamId })).toMatchObject({
      ownerId: other.userId,
      members: [{ userId: other.userId }],
      tasks: [{ progress: 50 }],
    });
  });
});
