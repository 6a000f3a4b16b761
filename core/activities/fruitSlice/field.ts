import { addMiss } from '@/core/session/feedback';
import { TICK_MS } from '@/core/session/timing';
import type { ActivityContext, SessionPlayer } from '@/core/session/types';

import { createProjectile, getProjectilePosition, isFruit } from './projectile';
import type { BonusKind, Field, Impact, Projectile } from './types';

export const IMPACT_DURATION_MS = 1000;
/** In stage units: keeps two players' hands apart, and applies to both sides so that their areas stay equal. */
const TWO_PLAYER_MARGIN = 30;
const FREEZE_TIME_SCALE = 0.45;

export function createField(): Field {
  return {
    pendingLaunches: [],
    projectiles: [],
    impacts: [],
    trails: [[], [], [], []],
    swipe: null,
    bonusEndMs: { freeze: 0, frenzy: 0 },
    stunEndMs: 0,
  };
}

export function isBonusActive(field: Field, kind: BonusKind, elapsedMs: number): boolean {
  return elapsedMs < field.bonusEndMs[kind];
}

/** A freeze slows flights but not launches, so it never costs a timed player any fruit. */
export function getTimeScale(field: Field, elapsedMs: number): number {
  return isBonusActive(field, 'freeze', elapsedMs) ? FREEZE_TIME_SCALE : 1;
}

/** Replaces `projectile` with an impact at its current position. */
export function removeProjectile(
  field: Field,
  projectile: Projectile,
  type: Impact['type'],
  timeMs: number,
  directionDeg = 0,
): void {
  const { kind, radius } = projectile;
  field.projectiles = field.projectiles.filter((other) => other !== projectile);
  field.impacts.push({
    type,
    kind,
    radius,
    position: getProjectilePosition(projectile),
    directionDeg,
    timeMs,
  });
}

function launchProjectiles(
  field: Field,
  { body, visibleArea }: SessionPlayer,
  { elapsedMs, players }: ActivityContext,
): void {
  const dueLaunches = field.pendingLaunches.filter(({ timeMs }) => timeMs <= elapsedMs);
  if (dueLaunches.length === 0) return;
  field.pendingLaunches = field.pendingLaunches.filter(({ timeMs }) => timeMs > elapsedMs);
  const hasBonus = isBonusActive(field, 'freeze', elapsedMs) || isBonusActive(field, 'frenzy', elapsedMs);
  const margin = players.length === 2 ? TWO_PLAYER_MARGIN : 0;
  const flightArea = { ...visibleArea, x: visibleArea.x + margin, width: visibleArea.width - 2 * margin };
  for (const launch of dueLaunches) {
    if (body && !(hasBonus && launch.kind === 'bomb'))
      field.projectiles.push(createProjectile(launch, body, flightArea));
  }
}

/** Launches, moves and lands the player's projectiles for one tick. */
export function advanceField(field: Field, context: ActivityContext, player: SessionPlayer): void {
  const { elapsedMs } = context;
  launchProjectiles(field, player, context);
  for (const projectile of field.projectiles) {
    projectile.ageMs += TICK_MS * getTimeScale(field, elapsedMs);
    if (projectile.ageMs < projectile.durationMs) continue;
    removeProjectile(
      field,
      projectile,
      isFruit(projectile.kind) && !projectile.isOverhead ? 'dropped' : 'vanished',
      elapsedMs,
    );
    // A frenzy throws more than a person can cut, so its fruit never breaks a combo.
    if (isFruit(projectile.kind) && !isBonusActive(field, 'frenzy', projectile.launchTimeMs))
      addMiss(context, player.index);
  }
  while (field.impacts.length > 0 && elapsedMs - field.impacts[0].timeMs >= IMPACT_DURATION_MS)
    field.impacts.shift();
}
