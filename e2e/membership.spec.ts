import { getAdminFirestore } from '@/dev/getAdminFirestore';
import { readEntitlement } from '@/functions/membership/readEntitlement';

import { createAccount } from './support/accounts';
import { checkScreen } from './support/checkScreen';
import { getField, openDevPanel, pressButton } from './support/controls';
import { buyMembership } from './support/membership';
import { expect, test } from './support/test';

const getScreen = (page) => page.getByTestId('screen-Membership');
const readServerEntitlement = ({ uid }) => readEntitlement({ firestore: getAdminFirestore(), userId: uid });

async function selectPurchaseBehavior(page, behavior) {
  const panel = await openDevPanel(page, 'Billing');
  await panel.getByRole('radio', { name: behavior }).click();
  await pressButton(panel, 'Close');
}

async function attemptPurchase(page, behavior) {
  await selectPurchaseBehavior(page, behavior);
  await pressButton(page, /^Subscribe/);
}

async function changeSubscription(page, action) {
  const panel = await openDevPanel(page, 'Billing');
  await pressButton(panel, action);
  await expect(panel).toBeHidden();
}

test('a purchase fails, is cancelled and succeeds; the membership renews and expires', async ({
  page,
  account,
}) => {
  const screen = getScreen(page);
  const expiry = page.getByTestId('membership-expiry');
  await page.goto('/account');
  await pressButton(page, /^Membership/);
  await expect(screen.getByRole('radio')).toHaveText([
    /Monthly\$4\.99 \/ month\$4\.99/,
    /QuarterlySave 19%\$4\.00 \/ month\$11\.99/,
    /YearlySave 39%\$3\.00 \/ month\$35\.99/,
  ]);
  await checkScreen(page, 'membership');

  await selectPurchaseBehavior(page, 'Unavailable');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(screen).toContainText(new RegExp(`Purchases are unavailable.*${account.uid}`));
  await checkScreen(page, 'membership-unavailable');

  await attemptPurchase(page, 'Fail');
  await expect(screen.getByRole('alert')).toContainText('could not complete the purchase');
  await attemptPurchase(page, 'Cancel');
  await expect(screen).toContainText('Purchase cancelled');
  await page.context().setOffline(true);
  // Chromium omits this event on a host without a network.
  await page.evaluate(() => dispatchEvent(new Event('offline')));
  await attemptPurchase(page, 'Succeed');
  await expect(screen.getByRole('alert')).toContainText('Purchases need a connection');
  await page.context().setOffline(false);
  expect(await readServerEntitlement(account)).toBeNull();

  await screen.getByRole('radio', { name: 'Quarterly' }).click();
  await attemptPurchase(page, 'Succeed');
  await expect(page.getByTestId('membership-period')).toContainText('Quarterly');
  await expect(expiry).toContainText('Renews on');
  await checkScreen(page, 'membership-status');
  const firstExpiryText = await expiry.textContent();
  const firstExpiryMs = Date.parse((await readServerEntitlement(account)).expiresAt);

  await changeSubscription(page, 'Renew');
  await expect(expiry).not.toHaveText(firstExpiryText);
  const renewedExpiryMs = Date.parse((await readServerEntitlement(account)).expiresAt);
  expect((renewedExpiryMs - firstExpiryMs) / 86_400_000).toBeCloseTo(91, -1);

  await changeSubscription(page, 'Cancel renewal');
  await expect(expiry).toContainText('Ends on');
  await changeSubscription(page, 'Expire');
  await expect(screen).toContainText('Your membership ended');
  await checkScreen(page, 'membership-expired');
  await buyMembership(page);
  await expect(expiry).toContainText('Renews on');
});

test('an unverified purchase is restored on a second device, but not by another account', async ({
  page,
  account,
  openDevice,
}) => {
  await page.route('**/submitReceipt', (route) => route.abort());
  await page.goto('/membership');
  await pressButton(page, 'Restore purchases');
  await expect(getScreen(page)).toContainText('has no active membership');
  await pressButton(page, /^Subscribe/);
  await expect(getScreen(page)).toContainText('could not confirm it yet');
  await checkScreen(page, 'membership-unconfirmed');
  // Closing the page would remove its route, and let a retried submission reach the server.
  await page.goto('about:blank');
  expect(await readServerEntitlement(account)).toBeNull();

  const secondDevice = await openDevice(account);
  await secondDevice.goto('/membership');
  await pressButton(secondDevice, 'Restore purchases');
  await expect(secondDevice.getByTestId('membership-period')).toContainText('Yearly');

  const otherAccount = await createAccount();
  const otherDevice = await openDevice(otherAccount);
  await otherDevice.goto('/membership');
  const panel = await openDevPanel(otherDevice, 'Billing');
  await getField(otherDevice, 'Store account').fill(account.uid);
  await pressButton(panel, 'Close');
  await pressButton(otherDevice, 'Restore purchases');
  await expect(getScreen(otherDevice).getByRole('alert')).toContainText('belongs to another Hopcade account');
  expect(await readServerEntitlement(otherAccount)).toBeNull();
});

test('a purchase that is interrupted completes at the next start, and is cached', async ({
  page,
  account,
}) => {
  await page.goto('/membership');
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/fakeStore') && response.status() === 200),
    attemptPurchase(page, 'Interrupt'),
  ]);
  expect(await readServerEntitlement(account)).toBeNull();
  await page.reload();
  await expect(getScreen(page)).toContainText('Premium active');

  await page.route('**/getEntitlement', (route) => route.abort());
  await page.reload();
  await expect(getScreen(page)).toContainText('Premium active');
});
