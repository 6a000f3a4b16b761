import { test as base, type BrowserContext, type ConsoleMessage, expect, type Page } from '@playwright/test';

import { createAccount, signIn, type TestAccount } from './accounts';
import { blockHotReload } from './blockHotReload';

interface Fixtures {
  /** Console errors and uncaught exceptions that match this pattern do not fail the test. */
  expectedErrorPattern: RegExp | undefined;
  /** What every device of the test has logged as an error or thrown. */
  pageErrors: string[];
  /** A new onboarded account, which is signed in on `page` from its first `goto`. */
  account: TestAccount;
  /** Opens a blank page with its own storage, signed in as `account` when that is given. */
  openDevice(account?: TestAccount): Promise<Page>;
}

/** Chromium logs each failed request. Refusals and outages are states that the app handles; a missing file is not. */
function isHandledRequestFailure(message: ConsoleMessage, baseUrl: string): boolean {
  const isMissingFile = message.location().url.startsWith(baseUrl) && message.text().includes('status of');
  return message.text().startsWith('Failed to load resource') && !isMissingFile;
}

/** Only the workers open video frames. One that leaks in the page is Chromium's, from transferring the stream. */
function isStreamTransferNotice(message: ConsoleMessage): boolean {
  return (
    message.text().startsWith('A VideoFrame was garbage collected') && !/worker/i.test(message.location().url)
  );
}

/** On a host with only a loopback interface, Chromium starts offline although the local servers are reachable. */
function reportInitialConnection(): void {
  Object.defineProperty(navigator, 'onLine', { value: true, configurable: true });
  addEventListener('offline', () => Reflect.deleteProperty(navigator, 'onLine'));
}

async function prepareContext(context: BrowserContext, pageErrors: string[], baseUrl = ''): Promise<void> {
  context.on('weberror', (event) => pageErrors.push(event.error().stack || String(event.error())));
  context.on('console', (message) => {
    if (
      message.type() === 'error' &&
      !isHandledRequestFailure(message, baseUrl) &&
      !isStreamTransferNotice(message)
    ) {
      pageErrors.push(`${message.text()} (${message.location().url})`);
    }
  });
  await context.addInitScript(reportInitialConnection);
  await blockHotReload(context);
}

export const test = base.extend<Fixtures>({
  expectedErrorPattern: [undefined, { option: true }],

  async pageErrors({ expectedErrorPattern }, provide) {
    const errors: string[] = [];
    await provide(errors);
    const unexpectedErrors = errors.filter((error) => !expectedErrorPattern?.test(error));
    expect(unexpectedErrors, 'console errors and uncaught exceptions').toEqual([]);
  },

  async context({ context, pageErrors, baseURL }, provide) {
    await prepareContext(context, pageErrors, baseURL);
    await provide(context);
  },

  async account({ page }, provide) {
    const account = await createAccount();
    await signIn(page, account);
    await provide(account);
  },

  async openDevice({ browser, pageErrors, baseURL }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, pageErrors, baseURL);
      const page = await context.newPage();
      if (account) await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
