/** Every refusal that the app can act on, with the callable-protocol status that carries it. */
export const API_ERROR_STATUSES = {
  /** Raised by the client: the server was unreachable, overloaded or slower than the timeout. */
  'needs-connection': 'unavailable',
  internal: 'internal',
  unauthenticated: 'unauthenticated',
  'account-deleted': 'unauthenticated',
  'token-revoked': 'unauthenticated',
  'invalid-input': 'invalid-argument',
  'input-too-large': 'invalid-argument',
  'rate-limited': 'resource-exhausted',
  'not-found': 'not-found',
  forbidden: 'permission-denied',

  'code-incorrect': 'permission-denied',
  'code-expired': 'failed-precondition',
  'code-attempts-exhausted': 'resource-exhausted',
  'code-delivery-failed': 'unavailable',

  'membership-required': 'permission-denied',
  'receipt-invalid': 'invalid-argument',
  'receipt-in-use': 'already-exists',
  'billing-unavailable': 'unavailable',

  'own-friend-code': 'invalid-argument',
  'player-blocked': 'failed-precondition',
  'friend-list-full': 'resource-exhausted',
  'other-friend-list-full': 'resource-exhausted',

  'room-full': 'resource-exhausted',
  'room-expired': 'failed-precondition',
  'match-started': 'failed-precondition',
  'too-few-players': 'failed-precondition',
  'team-room': 'permission-denied',
  'rules-mismatch': 'failed-precondition',

  'team-full': 'resource-exhausted',
  'too-many-teams': 'resource-exhausted',
  'too-many-tasks': 'resource-exhausted',
  'removed-from-team': 'permission-denied',
  'already-checked-in': 'already-exists',
  'session-required': 'failed-precondition',
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export interface ApiErrorOptions {
  retryAfterSec?: number;
  cause?: unknown;
}

/** Thrown by a handler, and thrown again with the same `code` by `callEndpoint`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly retryAfterSec: number | undefined;

  /** `message` is for developers; screens choose their text by `code`. */
  constructor(code: ApiErrorCode, message: string, { retryAfterSec, cause }: ApiErrorOptions = {}) {
    super(message, { cause });
    this.code = code;
    this.retryAfterSec = retryAfterSec;
  }
}

export function isApiError(error: unknown, code?: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}
