import { getZonedTimeRange } from '@/core/time/getZonedTimeRange';

import type { Handler } from '../context';
import { readCatalog } from './readContent';

export const downloadContent: Handler<'downloadContent'> = async (context, { knownRevision }) => {
  const { catalog, revision } = await readCatalog(context);
  if (revision === knownRevision) return { snapshot: null };
  const eventTimeRanges = Object.fromEntries(
    catalog.events.map(({ id, startDate, endDate }) => [
      id,
      getZonedTimeRange(startDate, endDate, context.timeZone),
    ]),
  );
  return { snapshot: { revision, catalog, eventTimeRanges } };
};
