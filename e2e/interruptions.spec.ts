import { PORTS } from '@/dev/ports';

import { enableSimulator, playToResult, setBehavior, startSession } from './support/activity';
import { countServerSessions } from './support/sessions';
import { expect, test } from './support/test';

const isFunctionCall = (url: URL) => Number(url.port) === PORTS.functions;

test('a session counts once after the page closes during its upload and the functions fail', async ({
  page,
  context,
  account,
}) => {
  await enableSimulator(page);
  await page.goto('/');
  await page.getByTestId('tile-rope').click();
  await startSession(page);
  await setBehavior(page, { movement: 'rope', loopCount: 50 });
  // The server stores the upload, and the page never receives the reply.
  const upload = new Promise((resolve) =>
    page.route('**/uploadChanges', (route) => route.fetch().then(resolve)),
  );
  await playToResult(page);
  await upload;
  await page.close();
  expect(await countServerSessions(account)).toBe(1);

  const nextPage = await context.newPage();
  const home = nextPage.getByTestId('screen-Home');
  const eventProgress = home.getByTestId('event-card').getByRole('progressbar');
  const offlineMessage = nextPage.getByText('Needs connection').filter({ visible: true });
  await nextPage.route(isFunctionCall, (route) =>
    route.fulfill({ status: 503, body: 'Service unavailable' }),
  );
  await nextPage.goto('/');
  await expect(home.getByTestId('session-row')).toContainText(/50 jumps.*Waiting to sync/);
  await expect(eventProgress).toHaveAttribute('aria-valuenow', '5');
  await nextPage.getByRole('tab', { name: 'Compete' }).click();
  for (const name of ['PK', 'Arena', 'Leaderboard', 'Teams']) {
    await nextPage.getByRole('radio', { name, exact: true }).click();
    await expect(offlineMessage).toBeVisible();
  }

  await nextPage.unroute(isFunctionCall);
  await expect(offlineMessage).toBeHidden();
  await nextPage.getByRole('tab', { name: 'Home' }).click();
  await expect(home.getByTestId('session-row')).toContainText(/50 jumps.*Synced/);
  await expect(eventProgress).toHaveAttribute('aria-valuenow', '5');
  expect(await countServerSessions(account)).toBe(1);
});
