import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { DEFAULT_AVATAR, profileSchema } from '@/core/schemas/profile';
import { RECORD_TYPES } from '@/core/sync/recordTypes';
import { LOOPBACK_HOST, PORTS } from '@/dev/ports';
import { createTestProfile } from '@/dev/testing/createTestProfile';
import { listServerCollections } from '@/dev/testing/listServerCollections';

const AUTH_TIME_SEC = 1000;
const RULES = readFileSync('firestore.rules', 'utf8');
const COLLECTIONS = listServerCollections();
const RECORD_COLLECTIONS = Object.values(RECORD_TYPES).map(({ collection }) => collection);
/** The subcollections outside `users/{userId}`. */
const PARENT_PATHS: Partial<Record<string, string>> = {
  arenaPlayers: 'arenaRooms/room/',
  boardEntries: 'leaderboards/board/',
  histogramShards: 'leaderboards/board/',
};
/** Names the owner in every way that a rule could test for. */
const OWNED_DOCUMENT = {
  ownerId: 'owner',
  userId: 'owner',
  hostId: 'owner',
  memberIds: ['owner'],
  playerIds: ['owner'],
};

let environment: RulesTestEnvironment;
let owner: ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']>;
let nonOwners: (typeof owner)[];

const writeAsServer = (path: string, data: object) =>
  environment.withSecurityRulesDisabled((context) => context.firestore().doc(path).set(data));

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules: RULES },
  });
  owner = environment.authenticatedContext('owner', { auth_time: AUTH_TIME_SEC }).firestore();
  nonOwners = [
    environment.authenticatedContext('other').firestore(),
    environment.unauthenticatedContext().firestore(),
  ];
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

test('the scan finds the collections of the server', () => {
  expect(COLLECTIONS).toEqual(
    expect.arrayContaining(['accountMarkers', 'entitlements', 'sessions', 'signInCodes', 'teams']),
  );
});

test('the rules match no path besides those that these tests open', () => {
  expect(RULES.match(/(?<=match )\S+/g)).toEqual([
    '/databases/{database}/documents',
    '/users/{userId}',
    '/{collection}/{documentId}',
    '/entitlements/{userId}',
  ]);
});

test.each(COLLECTIONS.filter((name) => name !== 'users'))(
  'no client writes %s, and only an owner reads it',
  async (name) => {
    const [sharedPath, privatePath] = [`${PARENT_PATHS[name] ?? ''}${name}`, `users/owner/${name}`];
    // The private path comes first: `accountMarkers/owner` would revoke the owner's token.
    for (const path of RECORD_COLLECTIONS.includes(name) ? [privatePath] : [privatePath, sharedPath]) {
      await Promise.all(
        [owner, ...nonOwners].map((client) => assertFails(client.doc(`${path}/owner`).set(OWNED_DOCUMENT))),
      );
      await writeAsServer(`${path}/owner`, OWNED_DOCUMENT);
      await Promise.all(
        [owner, ...nonOwners].flatMap((client) => {
          const canList = client === owner && path === privatePath;
          const canGet = canList || (client === owner && path === 'entitlements');
          const collection = client.collection(path);
          return [
            (canList ? assertSucceeds : assertFails)(collection.get()),
            (canGet ? assertSucceeds : assertFails)(collection.doc('owner').get()),
            assertFails(collection.doc('owner').update({ active: true })),
            assertFails(collection.doc('owner').delete()),
          ];
        }),
      );
    }
    await assertFails(owner.collectionGroup(name).get());
  },
);

describe('profile', () => {
  test('only its owner reads and writes it, and nobody deletes or lists it', async () => {
    await assertSucceeds(owner.doc('users/owner').set(createTestProfile()));
    await assertSucceeds(owner.doc('users/owner').get());
    await assertFails(owner.doc('users/owner').delete());
    await assertFails(owner.collection('users').get());
    for (const client of nonOwners) {
      await assertFails(client.doc('users/owner').get());
      await assertFails(client.doc('users/owner').update({ isHidden: true }));
      await assertFails(client.doc('users/absent').set(createTestProfile()));
    }
  });

  test('its owner cannot add, change or remove a field of the server', async () => {
    const profile = owner.doc('users/owner');
    for (const field of ['xp', 'level', 'role'])
      await assertFails(profile.set({ ...createTestProfile(), [field]: 9 }));
    await writeAsServer('users/owner', { ...createTestProfile(), xp: 5, level: 1 });
    for (const field of ['xp', 'level', 'role']) await assertFails(profile.update({ [field]: 9 }));
    await assertFails(profile.set(createTestProfile()));
    await assertSucceeds(profile.set({ nickname: 'Renamed' }, { merge: true }));
  });

  // Shared pages parse other users' profiles, so the rules must admit none that the schema refuses.
  test.each<[string, unknown[], unknown[]]>([
    ['nickname', ['小明', 'x'.repeat(20), '😀'.repeat(10)], ['x', 'x'.repeat(21), '😀'.repeat(21), 12]],
    ['gender', ['female'], ['unknown']],
    ['birthYear', [1900, 2100], [1899, 2101, 2000.5, '2000']],
    ['heightCm', [80, 230], [79.9, 230.1, NaN]],
    ['weightKg', [15, 250], [14.9, 250.1, Infinity]],
    ['dailyGoalMin', [5, 180], [4, 181, 20.5]],
    ['schoolGrade', [1, 12], [0, 13, null]],
    ['isHidden', [true], ['true', null]],
    ['createdAt', ['2028-02-29T23:59:59Z'], ['2027-02-29T00:00:00Z', '2027-01-01', 0]],
    ['avatar', [DEFAULT_AVATAR], [{ body: 'default' }, { ...DEFAULT_AVATAR, hair: 'x'.repeat(25) }]],
  ])('rules and schema agree on %s', async (field, validValues, invalidValues) => {
    for (const value of [...validValues, ...invalidValues]) {
      const profile = { ...createTestProfile(), [field]: value };
      const isValid = validValues.includes(value);
      expect(profileSchema.safeParse(profile).success).toBe(isValid);
      await (isValid ? assertSucceeds : assertFails)(owner.doc('users/owner').set(profile));
    }
  });
});

test.each([
  { marker: { deletedAtMs: 1, nextPurgeAtMs: 1 }, isAllowed: false },
  { marker: { deletedAtMs: 1, revokedAtSec: AUTH_TIME_SEC - 1 }, isAllowed: false },
  { marker: { revokedAtSec: AUTH_TIME_SEC }, isAllowed: false },
  { marker: { revokedAtSec: AUTH_TIME_SEC - 1 }, isAllowed: true },
])('with the account marker $marker, access is $isAllowed', async ({ marker, isAllowed }) => {
  await writeAsServer('accountMarkers/owner', marker);
  const assertOutcome = isAllowed ? assertSucceeds : assertFails;
  await assertOutcome(owner.doc('users/owner').set(createTestProfile()));
  for (const path of ['users/owner', 'users/owner/sessions/record', 'entitlements/owner'])
    await assertOutcome(owner.doc(path).get());
});
