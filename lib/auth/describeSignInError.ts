import { FirebaseError } from 'firebase/app';
import { t } from 'i18next';

import { isApiError } from '@/core/api/errors';

/** Keys under `auth.error`, by `ApiError` or Firebase Auth code. */
const MESSAGE_KEYS: Partial<Record<string, string>> = {
  'needs-connection': 'connection',
  'code-incorrect': 'codeIncorrect',
  'code-expired': 'codeExpired',
  'code-attempts-exhausted': 'codeAttemptsExhausted',
  'code-delivery-failed': 'codeDeliveryFailed',
  forbidden: 'accountDisabled',
  'auth/network-request-failed': 'connection',
  'auth/invalid-credential': 'credentialsIncorrect',
  'auth/wrong-password': 'credentialsIncorrect',
  'auth/user-not-found': 'credentialsIncorrect',
  'auth/user-disabled': 'accountDisabled',
  'auth/email-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'emailInUse',
  'auth/weak-password': 'passwordWeak',
  'auth/password-does-not-meet-requirements': 'passwordWeak',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/popup-blocked': 'popupBlocked',
  'auth/operation-not-allowed': 'methodUnavailable',
  'auth/unauthorized-domain': 'methodUnavailable',
};

export function describeSignInError(error: unknown): string {
  if (isApiError(error) && error.retryAfterSec !== undefined) {
    return t('auth.error.rateLimited', { minutes: Math.ceil(error.retryAfterSec / 60) });
  }
  const code = isApiError(error) || error instanceof FirebaseError ? error.code : '';
  return t(`auth.error.${MESSAGE_KEYS[code] ?? 'unknown'}`);
}
