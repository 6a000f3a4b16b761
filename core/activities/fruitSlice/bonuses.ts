import { createRandom } from '@/core/math/random';
import { addBonus, announceHint } from '@/core/session/feedback';
import type { ActivityContext } from '@/core/session/types';

import { isBonusActive, removeProjectile } from './field';
import type { BonusKind, FruitSliceState } from './types';
import { createFrenzyLaunches } from './waves';

export const BONUS_DURATIONS_MS: Record<BonusKind, number> = { freeze: 6000, frenzy: 6000 };
export const JAR_CAPACITY = 40;
const JAR_POINTS = 100;

/** Starts a bonus for the player, and for a cooperative partner. `seedOffset` selects a frenzy's fruit. */
export function startBonus(
  state: FruitSliceState,
  context: ActivityContext,
  playerIndex: number,
  kind: BonusKind,
  seedOffset: number,
): void {
  const { elapsedMs, settings } = context;
  for (const field of settings.playerMode === 'cooperative' ? state.fields : [state.fields[playerIndex]]) {
    // Partners each get the same bonus item, so a second frenzy must not overlap the first.
    if (isBonusActive(field, kind, elapsedMs)) continue;
    field.bonusEndMs[kind] = elapsedMs + BONUS_DURATIONS_MS[kind];
    for (const projectile of field.projectiles) {
      if (projectile.kind === 'bomb') removeProjectile(field, projectile, 'vanished', elapsedMs);
    }
    if (kind !== 'frenzy') continue;
    const random = createRandom(settings.seed + Math.round(seedOffset));
    field.pendingLaunches.push(...createFrenzyLaunches(elapsedMs, field.bonusEndMs.frenzy, random));
  }
}

/** Adds one fruit to the cooperative jar, outside a frenzy. A full jar rewards both players and starts one. */
export function fillJar(state: FruitSliceState, context: ActivityContext): void {
  if (isBonusActive(state.fields[0], 'frenzy', context.elapsedMs)) return;
  state.jarFruitCount = (state.jarFruitCount + 1) % JAR_CAPACITY;
  if (state.jarFruitCount > 0) return;
  for (const { index } of context.players)
    addBonus(context, index, { points: JAR_POINTS, sound: index === 0 ? 'cheer' : null });
  startBonus(state, context, 0, 'frenzy', context.elapsedMs);
  announceHint(context, { key: 'fruitSlice.jarFull' });
}
