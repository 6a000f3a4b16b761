import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

import { emailAddressSchema, isEmailTarget, normalizeAddress } from './emailAddress';

/**
 * Yields a canonical e-mail address or an E.164 mobile number. A number without a country code is read
 * as one of `defaultRegion` (ISO 3166-1). Error messages are translation keys.
 */
export function createTargetSchema(defaultRegion = ''): z.ZodType<string, string> {
  const defaultCountry = isSupportedCountry(defaultRegion) ? defaultRegion : undefined;

  return z.string().transform((rawText, context) => {
    const reportIssue = (message: string): never => {
      context.addIssue(message);
      return z.NEVER;
    };
    const text = normalizeAddress(rawText);
    if (isEmailTarget(text))
      return emailAddressSchema.safeParse(text).data ?? reportIssue('auth.input.emailInvalid');
    if (!/\d/.test(text)) return reportIssue('auth.input.targetMissing');
    const phoneNumber = parsePhoneNumberFromString(text.replace(/^\(\+/, '+('), {
      defaultCountry,
      extract: false,
    });
    return phoneNumber?.isValid() ? phoneNumber.number : reportIssue('auth.input.phoneInvalid');
  });
}

export function formatTarget(target: string): string {
  return isEmailTarget(target)
    ? target
    : (parsePhoneNumberFromString(target)?.formatInternational() ?? target);
}
