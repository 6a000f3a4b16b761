import { randomUUID } from 'node:crypto';

import type { EndpointName, EndpointOutput } from '@/core/api/endpoints';
import { createDevFirebaseSettings } from '@/dev/firebaseSettings';
import { LOOPBACK_HOST, PORTS } from '@/dev/ports';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { toApiError } from '@/lib/api/toApiError';

const { options, functionsRegion } = createDevFirebaseSettings(LOOPBACK_HOST);
const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${options.projectId}/${functionsRegion}`;
const AUTH_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}`;

export interface HttpAccount {
  userId: string;
  email: string;
  idToken: string;
}

async function postJson<Reply>(url: string, body: unknown, idToken?: string): Promise<Reply> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(idToken && { authorization: `Bearer ${idToken}` }) },
    body: JSON.stringify(body),
  });
  const reply = (await response.json()) as Reply & { error?: { message: string } };
  if (reply.error) throw Object.assign(new Error(), reply.error);
  return reply;
}

/** Calls `accounts:<method>` of the Auth emulator's REST API, as a client SDK does. */
export function callAuthApi(method: string, body: object): Promise<Record<string, string>> {
  return postJson(`${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=${options.apiKey}`, {
    ...body,
    returnSecureToken: true,
  });
}

/** The emulator accepts `claims` as the provider's token. With `idToken`, the provider is linked to that account. */
export function signInWithClaims(
  providerId: string,
  claims: object,
  idToken?: string,
): Promise<Record<string, string>> {
  const postBody = new URLSearchParams({ providerId, id_token: JSON.stringify(claims) }).toString();
  return callAuthApi('signInWithIdp', { idToken, requestUri: 'http://localhost', postBody });
}

export async function refreshIdToken(refreshToken: string): Promise<string> {
  const url = `${AUTH_URL}/securetoken.googleapis.com/v1/token?key=${options.apiKey}`;
  const body = { grant_type: 'refresh_token', refresh_token: refreshToken };
  return (await postJson<{ id_token: string }>(url, body)).id_token;
}

/** Returns the `oobCode` of the last password reset link for `email`; the emulator sends no mail. */
export async function fetchPasswordResetCode(email: string): Promise<string | undefined> {
  const response = await fetch(`${AUTH_URL}/emulator/v1/projects/${options.projectId}/oobCodes`);
  const { oobCodes } = (await response.json()) as { oobCodes: { email: string; oobCode: string }[] };
  return oobCodes.findLast((link) => link.email === email)?.oobCode;
}

/** Signs up with `TEST_PASSWORD` in the project that the functions emulator serves. */
export async function signUpOverHttp(email = `${randomUUID()}@example.com`): Promise<HttpAccount> {
  const { localId, idToken } = await callAuthApi('signUp', { email, password: TEST_PASSWORD });
  return { userId: localId, email, idToken };
}

/** Calls an endpoint through the functions emulator. It rejects with an `ApiError`, like `callEndpoint`. */
export async function callOverHttp<Name extends EndpointName>(
  name: Name,
  data: unknown,
  idToken?: string,
): Promise<EndpointOutput<Name>> {
  try {
    return (await postJson<{ result: EndpointOutput<Name> }>(`${FUNCTIONS_URL}/${name}`, { data }, idToken))
      .result;
  } catch (error) {
    throw toApiError(error);
  }
}

/** Runs every scheduled function once in the functions emulator. */
export async function runScheduledJobs(): Promise<void> {
  await postJson(`${FUNCTIONS_URL}/runScheduledJobs`, {});
}
