import type { LimbState } from '@/core/detectors/types';
import { getDirectionDeg, type Point } from '@/core/math/geometry';
import { addBonus, addHit, addMiss, announceHint, getComboMultiplier } from '@/core/session/feedback';
import type { ActivityContext, SessionPlayer } from '@/core/session/types';

import { fillJar, startBonus } from './bonuses';
import { isBonusActive, removeProjectile } from './field';
import { getProjectilePosition } from './projectile';
import type { FruitSliceState, Projectile } from './types';

export const STUN_DURATION_MS = 1200;

const FRUIT_POINTS = 10;
const GIANT_CUT_POINTS = 5;
const GIANT_POINTS = 50;
const BONUS_POINTS = 20;
const BOMB_PENALTY = 50;
const FRUIT_PER_MULTIPLIER = 6;
const MIN_SWIPE_FRUIT_COUNT = 3;
const SWIPE_DURATION_MS = 320;
/** One stroke spans several poses but cuts the giant melon once. */
const MIN_CUT_INTERVAL_MS = 180;
/** In stage units: keeps a swipe's label clear of the points of its first fruit. */
const SWIPE_LABEL_OFFSET = 44;

export function getMultiplier(player: SessionPlayer): number {
  return getComboMultiplier(player.combo, FRUIT_PER_MULTIPLIER);
}

function scoreFruit(
  state: FruitSliceState,
  context: ActivityContext,
  player: SessionPlayer,
  position: Point,
  isGiant: boolean,
): void {
  const field = state.fields[player.index];
  addHit(context, player.index, {
    points: (isGiant ? GIANT_POINTS : FRUIT_POINTS) * getMultiplier(player),
    sound: isGiant ? 'perfect' : 'slice',
    // Labels would overlap within a swipe or a frenzy.
    position: field.swipe || isBonusActive(field, 'frenzy', context.elapsedMs) ? undefined : position,
  });
  field.swipe ??= { startMs: context.elapsedMs, fruitCount: 0, position };
  field.swipe.fruitCount += 1;
  if (context.settings.playerMode === 'cooperative') fillJar(state, context);
}

export function cutProjectile(
  state: FruitSliceState,
  context: ActivityContext,
  player: SessionPlayer,
  projectile: Projectile,
  blade: LimbState,
): void {
  const { elapsedMs } = context;
  if (elapsedMs - projectile.lastCutMs < MIN_CUT_INTERVAL_MS) return;
  projectile.lastCutMs = elapsedMs;
  projectile.remainingCutCount -= 1;
  if (projectile.remainingCutCount > 0)
    return addBonus(context, player.index, { points: GIANT_CUT_POINTS, sound: 'slice' });

  const { kind } = projectile;
  const field = state.fields[player.index];
  const position = getProjectilePosition(projectile);
  removeProjectile(
    field,
    projectile,
    'cut',
    elapsedMs,
    getDirectionDeg(blade.previousPosition, blade.position),
  );
  if (kind === 'bomb') {
    field.stunEndMs = elapsedMs + STUN_DURATION_MS;
    field.swipe = null;
    addMiss(context, player.index, {
      position,
      penalty: BOMB_PENALTY,
      sound: 'explosion',
      label: { key: 'fruitSlice.bombHit' },
    });
  } else if (kind === 'freeze' || kind === 'frenzy') {
    addBonus(context, player.index, {
      position,
      points: BONUS_POINTS,
      sound: kind === 'freeze' ? 'freeze' : 'powerUp',
    });
    announceHint(context, { key: `fruitSlice.bonuses.${kind}` });
    startBonus(state, context, player.index, kind, projectile.launchTimeMs);
  } else {
    scoreFruit(state, context, player, position, kind === 'giantMelon');
  }
}

/** Ends the player's swipe once its time is over, and doubles the points of one that cut several fruits. */
export function completeSwipe(state: FruitSliceState, context: ActivityContext, player: SessionPlayer): void {
  const field = state.fields[player.index];
  if (!field.swipe || context.elapsedMs - field.swipe.startMs < SWIPE_DURATION_MS) return;
  const { fruitCount, position } = field.swipe;
  field.swipe = null;
  if (player.index === 0) state.bestSwipeCount = Math.max(state.bestSwipeCount, fruitCount);
  if (fruitCount < MIN_SWIPE_FRUIT_COUNT) return;
  addBonus(context, player.index, {
    points: FRUIT_POINTS * fruitCount * getMultiplier(player),
    sound: 'combo',
    position: { x: position.x, y: position.y + SWIPE_LABEL_OFFSET },
    label: { key: 'fruitSlice.swipe', values: { fruitCount } },
  });
}
