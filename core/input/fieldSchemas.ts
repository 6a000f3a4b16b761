import { z } from 'zod';

import { clamp } from '@/core/math/scalar';
import { toDisplayValue, toStoredValue, type Unit } from '@/core/units/units';

import { normalizeText } from './normalizeText';
import { parseNumberInput, type NumberRule } from './parseNumberInput';

export type Translate = (key: string, values: Record<string, string | number | boolean>) => string;

/** Smaller limits, which include years, are written without a thousands separator. */
const MIN_GROUPED_LIMIT = 10_000;

/** Parses a text field to a number, with a message that names the cause of a refusal. */
export function createNumberField(rule: NumberRule, translate: Translate): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const { value, error } = parseNumberInput(text, rule);
    if (error === undefined) return value;
    const { minimum, maximum } = rule;
    const useGrouping = maximum >= MIN_GROUPED_LIMIT;
    context.addIssue(translate(`profile.input.${error}`, { minimum, maximum, useGrouping }));
    return z.NEVER;
  });
}

/**
 * Parses a text field in `unit` to the stored unit. Text that equals the displayed `initialValue` yields
 * `initialValue` itself, so that saving an unchanged form does not round it.
 */
export function createQuantityField(
  { range, unit, initialValue }: { range: NumberRule; unit: Unit; initialValue?: number },
  translate: Translate,
): z.ZodType<number, string> {
  const displayRange = {
    minimum: toDisplayValue(range.minimum, unit),
    maximum: toDisplayValue(range.maximum, unit),
  };
  // A rounded limit can lie just outside `range`: 250 kg displays as 551.2 lb, which is 250.02 kg.
  return createNumberField(displayRange, translate).transform((displayValue) =>
    initialValue !== undefined && toDisplayValue(initialValue, unit) === displayValue
      ? initialValue
      : clamp(toStoredValue(displayValue, unit), range.minimum, range.maximum),
  );
}

/** Normalises a one-line name. Its length must be in range both in code points and in UTF-16 units. */
export function createNameField(lengthRange: NumberRule, translate: Translate): z.ZodType<string, string> {
  const message = translate('profile.input.length', {
    minimum: lengthRange.minimum,
    maximum: lengthRange.maximum,
  });
  return z
    .string()
    .transform(normalizeText)
    .refine((name) => [...name].length >= lengthRange.minimum && name.length <= lengthRange.maximum, message);
}
