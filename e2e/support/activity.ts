import { expect, type Page } from '@playwright/test';

import type { SessionPhase } from '@/core/session/types';
import type { Behavior } from '@/dev/simulator/simulatorStore';

const MAX_START_DURATION_SEC = 20;
const MAX_SESSION_DURATION_SEC = 1800;

/** Replaces the camera with the simulated player and freezes the session clock. Call it before `goto`. */
export async function enableSimulator(page: Page, { isClockFrozen = true } = {}): Promise<void> {
  await page.addInitScript((startsFrozen) => {
    if (!location.protocol.startsWith('http')) return;
    localStorage.setItem(
      'devSimulator',
      JSON.stringify({ state: { isEnabled: true, startsFrozen }, version: 0 }),
    );
  }, isClockFrozen);
}

export async function setBehavior(page: Page, behavior: Behavior, playerIndex = 0): Promise<void> {
  await page.evaluate(
    async (options) => (await loadSimulator()).setBehavior(options.playerIndex, options.behavior),
    { behavior, playerIndex },
  );
}

/** Plays `durationSec` at once, or less if the session enters `stopPhase` first. */
export async function advanceTime(page: Page, durationSec: number, stopPhase?: SessionPhase): Promise<void> {
  await page.evaluate(
    async (options) => (await loadSimulator()).advanceTime(options.durationSec * 1000, options.stopPhase),
    { durationSec, stopPhase },
  );
}

export async function expectPhase(page: Page, phase: SessionPhase): Promise<void> {
  await expect(page.getByTestId(`activity-${phase}`)).toBeVisible();
}

/** Waits for Setup, then lets the player stand in view until the countdown has ended. */
export async function startSession(page: Page): Promise<void> {
  await expectPhase(page, 'setup');
  await expect(page.getByTestId('scene').locator('canvas')).toBeVisible();
  await advanceTime(page, MAX_START_DURATION_SEC, 'running');
  await expectPhase(page, 'running');
}

/** Plays a running session to its end, and waits until Result shows the saved record. */
export async function playToResult(page: Page): Promise<void> {
  await advanceTime(page, MAX_SESSION_DURATION_SEC, 'finished');
  await expect(page.getByTestId('result-time')).toBeVisible();
}

/** Reads a number on Result: `value`, `count`, `score`, `calories`, `combo`, `misses` or `player-<index>`. */
export async function readResult(page: Page, figure: string): Promise<number> {
  return Number((await page.getByTestId(`result-${figure}`).innerText()).replaceAll(',', ''));
}
