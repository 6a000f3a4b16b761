import { getAdminFirestore } from '@/dev/getAdminFirestore';
import { decodePublishedCatalog, getCatalogReference } from '@/functions/content/publishedCatalog';

import { enableSimulator, playToResult, readResult, startSession } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { pressButton } from './support/controls';
import { buyMembership } from './support/membership';
import { expect, test } from './support/test';

test('the banner leads to a medal, and a premium event opens after a purchase', async ({
  page,
  account: _account,
}) => {
  const screen = page.getByTestId('screen-Event').last();
  await enableSimulator(page);
  const { events } = decodePublishedCatalog(await getCatalogReference(getAdminFirestore()).get());
  await page.goto(`/events/${events.find(({ premium }) => premium).id}`);
  await expect(screen).toContainText('This is part of Hopcade Premium');
  await checkScreen(page, 'event-locked');
  await pressButton(screen, 'Back');
  const banner = page.getByTestId('screen-Home').getByTestId('event-card');
  await expect(banner).toHaveText(/Official event · \d+ days? left1,000 Jump Sprint/);
  await banner.click();
  await expect(screen).toContainText('200 more for bronze');
  await expect(screen).toContainText('Offline sessions count if they sync within 7 days');

  await pressButton(screen, 'Start Rope');
  await page.getByRole('radio', { name: '180 s' }).click();
  await startSession(page);
  await playToResult(page);
  const jumpCount = await readResult(page, 'value');
  await expect(page.getByText('Bronze medal won in 1,000 Jump Sprint!')).toBeVisible();

  await page.goto('/achievements');
  const medal = page.getByTestId('screen-Achievements').getByTestId('medal-bronze');
  await expect(medal).toContainText('1,000 Jump Sprint');
  await medal.scrollIntoViewIfNeeded();
  await checkScreen(page, 'medals');
  await page.getByTestId('achievement-firstSession').click();
  await expect(page.getByRole('dialog')).toContainText('Unlocked on');
  await checkScreen(page, 'achievement-sheet');
  await pressButton(page.getByRole('dialog'), 'Close');
  await pressButton(page, 'Back');
  await expect(banner.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    `${Math.round((jumpCount / 1000) * 100)}`,
  );
  await checkScreen(page, 'event-banner');
  await banner.click();
  await expect(screen.getByTestId('event-count')).toHaveText(`${jumpCount} / 1,000`);
  await expect(screen.getByTestId('medal-bronze')).toContainText('Won');
  await expect(screen.getByTestId('medal-silver')).not.toContainText('Won');
  await checkScreen(page, 'event');

  const premiumEvent = screen.getByRole('button', { name: 'Orchard Masters' });
  await expect(premiumEvent).toContainText('Premium');
  await premiumEvent.scrollIntoViewIfNeeded();
  await checkScreen(page, 'event-rules');
  await premiumEvent.click();
  await buyMembership(page);
  await expect(screen.getByRole('button', { name: 'Start Fruit Slice' })).toBeVisible();
  await expect(page).toHaveURL(/\/events\/sample-orchard/);
  await pressButton(screen, 'Back');
  await expect(premiumEvent).toBeVisible();
  await expect(premiumEvent).not.toContainText('Premium');
});
