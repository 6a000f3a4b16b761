import { exists, t } from 'i18next';

import { toApiError } from './toApiError';

/** Returns the translation `<feature>.errors.<code>`, or else the general one for that code. */
export function describeApiError(error: unknown, feature: string): string {
  const { code } = toApiError(error);
  const key = [`${feature}.errors.${code}`, `compete.errors.${code}`].find((candidate) => exists(candidate));
  return t(key ?? 'compete.errors.internal');
}
