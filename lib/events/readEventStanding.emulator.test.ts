import { expect, test } from 'vitest';

import { parseCatalog } from '@/core/content/parseCatalog';
import { createSampleSession } from '@/dev/database/sampleRecords';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { createTestServer } from '@/dev/testing/createTestServer';
import { publishTestContent } from '@/dev/testing/publishTestContent';
import { readScheduledEvents } from '@/functions/events/readScheduledEvents';
import { saveRecord } from '@/lib/db/recordStore';
import { downloadRecords } from '@/lib/sync/downloadRecords';
import { uploadRecords } from '@/lib/sync/uploadRecords';

import { readEventStanding } from './readEventStanding';

const server = createTestServer();

test('a session counts once at every step of its sync', async () => {
  server.clock.nowMs = Date.parse('2026-03-02T12:00Z');
  const dates = { startDate: '2026-03-01', endDate: '2026-03-07' };
  await publishTestContent(server, 'events', [
    { ...parseCatalog({}).catalog.events[0], ...dates, activity: 'rope' },
  ]);
  const [event] = await readScheduledEvents(server.context);
  const { database, transport, deviceId } = await createTestDevice(server, await server.createUser());
  const readStanding = () =>
    database.read((executor) => readEventStanding(executor, event, server.clock.nowMs));
  const session = createSampleSession({ count: 50 });

  await saveRecord('session', session, database);
  await uploadRecords(database, transport, deviceId);
  expect(await readStanding()).toMatchObject({ count: 50, pendingCount: 50 });
  await downloadRecords(database, transport);
  expect(await readStanding()).toMatchObject({ count: 50, pendingCount: 0 });
  await saveRecord('session', { ...session, videoId: 'video' }, database);
  expect(await readStanding()).toMatchObject({ count: 50, pendingCount: 0 });
});
