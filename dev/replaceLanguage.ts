import { getPreferences, type LanguagePreference, updatePreferences } from '@/lib/preferences';

/** Switches the language for a screenshot, and returns the previous preference. */
export function replaceLanguage(language: LanguagePreference): LanguagePreference {
  const previousLanguage = getPreferences().language;
  updatePreferences({ language });
  return previousLanguage;
}

declare global {
  function replaceLanguage(language: LanguagePreference): LanguagePreference;
}
