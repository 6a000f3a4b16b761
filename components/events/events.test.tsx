import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';

import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { createSampleEvents } from '@/dev/seed/sampleEvents';
import { contentStore } from '@/lib/content/contentStore';
import { setDatabase } from '@/lib/db/currentDatabase';
import { saveRecord } from '@/lib/db/recordStore';
import { hasTranslations, initializeI18n } from '@/lib/i18n/initializeI18n';
import { queryClient } from '@/lib/queryClient';

import { EventBanner } from './EventBanner';
import { MedalGrid } from './MedalGrid';

const HOUR_MS = 3_600_000;
const WAIT_OPTIONS = { timeout: 30_000 };
const [FREE_EVENT, PREMIUM_EVENT] = createSampleEvents(Date.now());

/** Each schedule is an event with its start and end, in hours from now. */
async function renderEvents(schedules) {
  const eventTimeRanges = Object.fromEntries(
    schedules.map(([{ id }, startHours, endHours]) => [
      id,
      { startMs: Date.now() + startHours * HOUR_MS, endMs: Date.now() + endHours * HOUR_MS },
    ]),
  );
  contentStore.setState({ catalog: { events: schedules.map(([event]) => event) }, eventTimeRanges });
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <EventBanner />
        <MedalGrid />
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await waitFor(() => expect(screen.queryAllByTestId('loading-state').length).toBe(0), WAIT_OPTIONS);
}

beforeAll(async () => {
  // Queries run on real timers, so they also update outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  initializeI18n();
  await waitFor(() => expect(hasTranslations('en')).toBe(true), WAIT_OPTIONS);
});

beforeEach(async () => setDatabase(await openMemoryDatabase()));

test('without a current event or a medal, there is no banner and an empty state', async () => {
  await renderEvents([
    [FREE_EVENT, -48, -1],
    [PREMIUM_EVENT, 1, 48],
  ]);
  expect(screen.queryByTestId('event-card')).toBeNull();
  expect(screen.getByText('No medals yet')).toBeVisible();
});

test.each([
  [
    [
      [PREMIUM_EVENT, -1, 9],
      [FREE_EVENT, -1, 25],
    ],
    /1 day left1,000 Jump Sprint$/,
  ],
  [[[PREMIUM_EVENT, -1, 5.5]], /5 hours leftOrchard Masters.*Premium$/],
  [[[FREE_EVENT, -1, 0.5]], /\d+ minutes left/],
])('the banner prefers an unlocked event, and shows its time left (%#)', async (schedules, expectedText) => {
  await renderEvents(schedules);
  expect(screen.getByTestId('event-card')).toHaveTextContent(expectedText);
});

test('a medal outlives its event', async () => {
  await saveRecord('medal', {
    id: 'withdrawn',
    eventName: FREE_EVENT.name,
    tier: 'silver',
    awardedAt: '2026-03-02T12:00:00.000Z',
  });
  await renderEvents([]);
  expect(screen.getByTestId('medal-silver')).toHaveTextContent(/Silver1,000 Jump SprintMar \d, 2026/);
});
