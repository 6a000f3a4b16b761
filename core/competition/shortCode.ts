import { z } from 'zod';

import { normalizeText } from '@/core/input/normalizeText';

/** Crockford's base 32, which omits I, L, O and U. */
export const SHORT_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SEPARATORS = /[\s\-_.,!#"'\u2010-\u2015\u2018-\u201d\u2212\u3002\u30fc]/g;

export interface ShortCodeFormat {
  length: number;
  /** The link to a code is `<linkPath>/<code>`. */
  linkPath: string;
}

export function createShortCodeSchema({ length }: ShortCodeFormat): z.ZodString {
  return z.string().regex(new RegExp(`^[${SHORT_CODE_ALPHABET}]{${length}}$`));
}

/** Returns the code in typed text, a link or a whole pasted invitation, or null when there is none. */
export function parseShortCode(text: string, format: ShortCodeFormat): string | null {
  const line = normalizeText(text).normalize('NFKC');
  const linkedCode = new RegExp(`/${format.linkPath}/([a-z\\d-]+)`, 'i').exec(line)?.[1];
  const code = (linkedCode ?? line)
    .replace(SEPARATORS, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return createShortCodeSchema(format).safeParse(code).data ?? null;
}

/** Splits a code into two groups for reading aloud. */
export function formatShortCode(code: string): string {
  const groupLength = Math.ceil(code.length / 2);
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}
