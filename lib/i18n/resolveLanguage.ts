import type { LanguagePreference } from '@/lib/preferences';

export type Language = Exclude<LanguagePreference, 'system'>;

/** `deviceLanguageCodes` are ISO 639 codes in the user's order of preference. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageCodes: (string | null)[],
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCodes.find((code) => code === 'zh' || code === 'en') === 'zh' ? 'zh-CN' : 'en';
}
