import './pluralRules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { getPreferences, preferencesStore } from '@/lib/preferences';
import { startRetryingTask } from '@/lib/sync/startRetryingTask';

import { type Language, resolveLanguage } from './resolveLanguage';
import { setDocumentLanguage } from './setDocumentLanguage';

const NAMESPACE = 'translation';
const TRANSLATION_LOADERS: Record<Language, () => Promise<object>> = {
  en: async () => (await import('./english')).ENGLISH,
  'zh-CN': async () => (await import('./simplifiedChinese')).SIMPLIFIED_CHINESE,
};

function getLanguage(): Language {
  return resolveLanguage(
    getPreferences().language,
    getLocales().map((locale) => locale.languageCode),
  );
}

export function hasTranslations(language: string): boolean {
  return i18next.hasResourceBundle(language, NAMESPACE);
}

async function updateLanguage(): Promise<void> {
  const language = getLanguage();
  if (language === i18next.language && hasTranslations(language)) return;
  const translations = await TRANSLATION_LOADERS[language]();
  if (language !== getLanguage()) return;
  i18next.addResourceBundle(language, NAMESPACE, translations);
  setDocumentLanguage(language);
  await i18next.changeLanguage(language);
}

/** Translations load asynchronously; `useTranslation` renders again once `hasTranslations` is true. */
export function initializeI18n(): void {
  void i18next.use(initReactI18next).init({
    resources: {},
    lng: getLanguage(),
    fallbackLng: false,
    initAsync: false,
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
    saveMissing: true,
    saveMissingPlurals: false,
    missingKeyHandler: (_languages, _namespace, key) => console.error(`Missing translation key "${key}"`),
  });
  // A browser downloads translations, which fails offline. The task also runs on foregrounding, since Android
  // changes the device language without restarting the app.
  preferencesStore.subscribe(startRetryingTask(updateLanguage).requestRun);
}
