import type { Page } from '@playwright/test';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { GameId } from '@/dev/bots/botRegistry';
import { createTranslator } from '@/dev/rendering/createTranslator';

import { expectPhase } from './activity';

export const SCREEN_SIZES = { portrait: { width: 390, height: 844 }, landscape: { width: 844, height: 390 } };

const translate = createTranslator('en');

/** Goes from Home to the game's Setup, through its collection or stage list if it has one. */
export async function openGame(page: Page, gameId: GameId): Promise<void> {
  const { textKey, orientation } = ACTIVITY_DEFINITIONS[gameId];
  const [tileId, nameInCollection] = textKey.split('.');
  await page.getByTestId(`tile-${tileId}`).click();
  if (nameInCollection) {
    const name = new RegExp(`^${translate({ key: `${textKey}.title` })}`);
    await page
      .getByTestId(new RegExp(`^screen-${tileId}$`, 'i'))
      .getByRole('button', { name })
      .click();
  }
  if (gameId === 'party') await page.getByTestId('party-stage').first().click();
  await expectPhase(page, 'setup');
  await page.setViewportSize(SCREEN_SIZES[orientation]);
}
