import { expect, test, vi } from 'vitest';

import { ApiError } from '@/core/api/errors';
import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { callEndpoint } from '@/lib/api/callEndpoint';

import { contentStore } from './contentStore';
import { startContent } from './startContent';

vi.mock('@/lib/api/callEndpoint', () => ({ callEndpoint: vi.fn() }));

test('a downloaded catalogue replaces the bundled one, also after an offline restart', async () => {
  const database = await openMemoryDatabase();
  const event = { ...contentStore.getState().catalog.events[0], id: 'published' };
  const events = [event, { ...event, id: 'later-release', activity: 'unknown-activity' }];
  vi.mocked(callEndpoint).mockResolvedValue({
    snapshot: { revision: 'first', catalog: { events }, eventTimeRanges: {} },
  });
  let stopContent = await startContent(database);
  await vi.waitFor(() => expect(contentStore.getState().catalog.events).toEqual([event]));
  stopContent();

  contentStore.setState(contentStore.getInitialState());
  vi.mocked(callEndpoint).mockRejectedValue(new ApiError('needs-connection', 'Offline'));
  stopContent = await startContent(database);
  stopContent();
  expect(contentStore.getState().catalog.events).toEqual([event]);
  expect(callEndpoint).toHaveBeenLastCalledWith('downloadContent', { knownRevision: 'first' });
});
