import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { createInstance } from 'i18next';

import type { Scene } from '@/overlays/types';

/** Returns a translator that throws on a missing key. */
export function createTranslator(language: string): Scene['translate'] {
  const directory = join('assets/locales', language);
  const translation = Object.fromEntries(
    readdirSync(directory).map((name) => [
      basename(name, '.json'),
      JSON.parse(readFileSync(join(directory, name), 'utf8')),
    ]),
  );
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return ({ key, values }) => {
    if (!i18n.exists(key, values)) throw new Error(`Translation key "${key}" is missing in ${language}`);
    return i18n.t(key, values);
  };
}
