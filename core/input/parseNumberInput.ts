export interface NumberRule {
  minimum: number;
  maximum: number;
  isInteger?: boolean;
}

type NumberInputError = 'empty' | 'notNumber' | 'multipleSeparators' | 'notInteger' | 'outOfRange';
export type NumberInputResult =
  { value: number; error?: undefined } | { value?: undefined; error: NumberInputError };

/** One separator, repeated between groups of three digits: `1,200`, `1.200`, `1 200`, `1'200`. */
const GROUPED_INTEGER = /^[+-]?[1-9]\d{0,2}([,. '’])\d{3}(\1\d{3})*$/;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const DIGITS_AND_SEPARATORS = /^[+-]?[.,]*\d[\d.,]*$/;

/** Maps full-width and Arabic-Indic digits and their separators to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(/[。\u066b]/g, '.')
    .replace(/\u2212/g, '-')
    .trim();
}

/**
 * Parses a number as typed. A comma or a point is the decimal separator, except before exactly three
 * digits in an integer field, where it groups thousands.
 */
export function parseNumberInput(text: string, rule: NumberRule): NumberInputResult {
  let digits = normalizeDigits(text);
  if (digits === '') return { error: 'empty' };
  if (rule.isInteger && GROUPED_INTEGER.test(digits)) digits = digits.replace(/[^\d-]/g, '');
  if (!DECIMAL.test(digits)) {
    return { error: DIGITS_AND_SEPARATORS.test(digits) ? 'multipleSeparators' : 'notNumber' };
  }
  const value = Number(digits.replace(',', '.'));
  if (rule.isInteger && !Number.isInteger(value)) return { error: 'notInteger' };
  if (value < rule.minimum || value > rule.maximum) return { error: 'outOfRange' };
  return { value };
}
