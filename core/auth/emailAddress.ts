import { z } from 'zod';

import { normalizeText } from '@/core/input/normalizeText';

const MAX_EMAIL_LENGTH = 254;

/** Also maps the full-width letters, digits and punctuation of Chinese keyboards to ASCII. */
export function normalizeAddress(text: string): string {
  return normalizeText(text.normalize('NFKC')).replace(/。/g, '.').toLowerCase();
}

/** Tells a normalised e-mail address from a phone number. */
export function isEmailTarget(target: string): boolean {
  return /[@a-z]/.test(target);
}

/** Yields the canonical spelling. Its error messages are translation keys. */
export const emailAddressSchema = z
  .string()
  .transform(normalizeAddress)
  .pipe(z.string().min(1, 'auth.input.emailMissing').max(MAX_EMAIL_LENGTH, 'auth.input.emailInvalid'))
  .pipe(z.email('auth.input.emailInvalid'));
