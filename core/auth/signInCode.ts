import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const CODE_RESEND_DELAY_SEC = 60;

const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Returns the digits of a typed code, or the code in a pasted message. */
export function extractCodeDigits(text: string): string {
  const asciiText = text.normalize('NFKC');
  return CODE_PATTERN.exec(asciiText)?.[0] ?? asciiText.replace(/\D/g, '');
}

export const signInCodeSchema = z.string().transform(extractCodeDigits).pipe(z.string().length(CODE_LENGTH));
