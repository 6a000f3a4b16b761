import { randomInt } from 'node:crypto';

import { SHORT_CODE_ALPHABET, type ShortCodeFormat } from '@/core/competition/shortCode';

/** Returns an unpredictable code for which `isTaken` is false. Reserve it in the transaction of that read. */
export async function generateShortCode(
  { length }: ShortCodeFormat,
  isTaken: (code: string) => Promise<boolean>,
): Promise<string> {
  for (;;) {
    const code = Array.from(
      { length },
      () => SHORT_CODE_ALPHABET[randomInt(SHORT_CODE_ALPHABET.length)],
    ).join('');
    if (!(await isTaken(code))) return code;
  }
}
