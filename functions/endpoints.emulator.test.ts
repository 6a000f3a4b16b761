import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { z } from 'zod';

import { DEFAULT_MAX_INPUT_BYTES, type EndpointDefinition } from '@/core/api/endpointDefinition';
import { ENDPOINT_NAMES, ENDPOINTS } from '@/core/api/endpoints';
import { ApiError } from '@/core/api/errors';
import type { TestUser } from '@/dev/testing/createInProcessServer';
import { createTestServer } from '@/dev/testing/createTestServer';
import { callOverHttp, signUpOverHttp } from '@/dev/testing/httpClient';

const EDGE_VALUES = [
  '',
  ' ',
  '.',
  '..',
  'a/b',
  '__id__',
  '__proto__',
  'constructor',
  '\ud800',
  'x'.repeat(2000),
  -1,
  1e308,
];

const server = createTestServer();
let sharedUser: TestUser;

beforeAll(async () => {
  sharedUser = await server.createUser();
});

describe.each(ENDPOINT_NAMES)('%s', (name) => {
  const {
    input: schema,
    isPublic,
    maxInputBytes = DEFAULT_MAX_INPUT_BYTES,
  }: EndpointDefinition = ENDPOINTS[name];
  let user: TestUser;
  beforeEach(async () => {
    user = name === 'deleteAccount' ? await server.createUser() : sharedUser;
  });
  const sendInput = (input: unknown) => user.call(name, input as never);

  if (!isPublic) {
    test('refuses a signed-out caller', async () => {
      await expect(server.call(name, {} as never)).rejects.toMatchObject({ code: 'unauthenticated' });
    });
  }

  test('refuses oversized input', async () => {
    await expect(sendInput({ padding: 'x'.repeat(maxInputBytes) })).rejects.toMatchObject({
      code: 'input-too-large',
    });
  });

  test('refuses input that is not an object', async () => {
    for (const input of [null, 7, 'text', [{}]]) {
      await expect(sendInput(input)).rejects.toMatchObject({ code: 'invalid-input' });
    }
  });

  test('answers seeded malformed fields with a reply or an error code', async () => {
    const fieldNames = schema instanceof z.ZodObject ? Object.keys(schema.shape) : ['code', 'teamId'];
    const value = fc.oneof(
      fc.constantFrom(...EDGE_VALUES),
      fc.constant(user.userId),
      fc.jsonValue({ maxDepth: 2 }),
    );
    const inputs = [
      ...EDGE_VALUES.map((edgeValue) => Object.fromEntries(fieldNames.map((field) => [field, edgeValue]))),
      ...fc.sample(fc.record(Object.fromEntries(fieldNames.map((field) => [field, value]))), {
        seed: 1,
        numRuns: 8,
      }),
    ];
    for (const json of new Set(inputs.map((input) => JSON.stringify(input)))) {
      await sendInput(JSON.parse(json)).catch((error) =>
        expect(error, json.slice(0, 200)).toBeInstanceOf(ApiError),
      );
    }
  });
});

test('only sign-in and the deletion check are public', () => {
  expect(ENDPOINT_NAMES.filter((name) => 'isPublic' in ENDPOINTS[name])).toEqual([
    'requestCode',
    'verifyCode',
    'findDeletedAccounts',
  ]);
});

test('a function takes its caller from the Authorization header', async () => {
  const { userId: ownerId, idToken } = await signUpOverHttp();
  await expect(callOverHttp('getEntitlement', { ownerId }, idToken)).resolves.toEqual({ entitlement: null });
  await expect(callOverHttp('getEntitlement', { ownerId: 'other' }, idToken)).rejects.toMatchObject({
    code: 'forbidden',
  });
  for (const invalidToken of [undefined, 'not-a-token']) {
    await expect(callOverHttp('getEntitlement', { ownerId }, invalidToken)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  }
});
