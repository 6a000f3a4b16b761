import i18next from 'i18next';

import type { Message } from '@/core/session/types';
import { createResourceCache } from '@/overlays/painter/resourceCache';

const translations = createResourceCache<string>(256);

/** Scenes translate the same few messages on every frame, so the results are cached. */
export function translateMessage({ key, values }: Message): string {
  return translations.getOrCreate(JSON.stringify([i18next.language, key, values]), () =>
    i18next.t(key, values),
  );
}
