import type { BrowserContext } from '@playwright/test';

/** Against a dev server, Metro would reload the page whenever a file is saved. */
export async function blockHotReload(context: BrowserContext): Promise<void> {
  await context.routeWebSocket(/\/(hot|message)(\?|$)/, () => undefined);
}
