import { useStore } from 'zustand';

import type { Catalog, ContentType } from '@/core/content/contentTypes';
import { contentStore } from '@/lib/content/contentStore';

/** Returns the operator's entries of `type`: the downloaded ones, or the bundled ones before any download. */
export function useContent<Type extends ContentType>(type: Type): Catalog[Type] {
  return useStore(contentStore, ({ catalog }) => catalog[type]);
}
