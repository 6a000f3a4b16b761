import i18next from 'i18next';

import type { LocalizedText } from '@/core/content/localizedText';

/** A component that calls this also calls `useTranslation`, which renders it again in a new language. */
export function localizeText(text: LocalizedText): string {
  return i18next.language === 'zh-CN' ? text['zh-CN'] : text.en;
}
