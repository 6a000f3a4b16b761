import { createStore } from 'zustand/vanilla';

import type { Catalog } from '@/core/content/contentTypes';
import { parseCatalog } from '@/core/content/parseCatalog';
import type { TimeRange } from '@/core/time/timeRange';

interface ContentState {
  catalog: Catalog;
  /** By event id; empty until the first download. */
  eventTimeRanges: Partial<Record<string, TimeRange>>;
}

/** Starts with the bundled catalogue. `startContent` keeps it current. */
export const contentStore = createStore<ContentState>(() => ({
  catalog: parseCatalog({}).catalog,
  eventTimeRanges: {},
}));
