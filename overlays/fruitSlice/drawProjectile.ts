import { BOMB_FUSE_TIP, CLOUD_ART, CRACK_PATHS } from '@/assets/art/fruitSlice';
import { createSparklePath } from '@/assets/art/paths';
import { ICE_BLOCK_ART, SHINE_ART } from '@/assets/art/pickups';
import { COLORS } from '@/constants/theme';
import {
  getProjectilePosition,
  GIANT_CUT_COUNT,
  isFruit,
  LAUNCH_SIGNAL_MS,
} from '@/core/activities/fruitSlice/projectile';
import type { Projectile } from '@/core/activities/fruitSlice/types';
import { hashToFraction } from '@/core/math/random';
import { easeOut, getFraction, interpolate } from '@/core/math/scalar';

import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';
import { ART_SIZE_RATIO, drawProjectileArt, PROJECTILE_ART } from './projectileArt';

const ORIGIN = { x: 0, y: 0 };
const CLOUD_SIZE = 124;
const GROW_DURATION_MS = 180;
const SQUASH_DURATION_MS = 220;
const MAX_SPIN_DEG_PER_MS = 0.2;
const SPARK_PATH = createSparklePath(0, 0, 18);

function drawLaunchSignal(painter: Painter, { kind, startX, baseY, radius, ageMs }: Projectile): void {
  const progress = getFraction(ageMs, -LAUNCH_SIGNAL_MS, GROW_DURATION_MS);
  const color = kind === 'bomb' ? COLORS.accent : PROJECTILE_ART[kind].juiceColor;
  const ringRadius = radius * 1.3 * easeOut(progress);
  painter.drawEllipse({ x: startX, y: baseY }, ringRadius, ringRadius * 0.3, {
    fill: COLORS.scrim,
    stroke: color,
    strokeWidth: 5,
    opacity: 1 - getFraction(ageMs, 0, GROW_DURATION_MS),
  });
}

function getRotationDeg({ kind, ageMs, launchTimeMs }: Projectile): number {
  if (!isFruit(kind) || kind === 'giantMelon') return 14 * Math.sin(ageMs / 220);
  return (
    ageMs * interpolate(-MAX_SPIN_DEG_PER_MS, MAX_SPIN_DEG_PER_MS, hashToFraction(Math.round(launchTimeMs)))
  );
}

/** Draws in the art's units, centred on the origin. */
function drawBody(painter: Painter, { kind, ageMs, remainingCutCount }: Projectile): void {
  if (kind === 'bomb')
    painter.drawCircle(ORIGIN, 58 + 6 * Math.sin(ageMs / 70), { fill: COLORS.accent, opacity: 0.3 });
  else if (!isFruit(kind) || kind === 'giantMelon')
    drawArt(painter, SHINE_ART, kind === 'giantMelon' ? 140 : 190, { rotationDeg: ageMs / 12 });
  drawProjectileArt(painter, kind, 'whole');
  if (kind === 'bomb') {
    painter.withTransform(
      { ...BOMB_FUSE_TIP, rotationDeg: ageMs, scale: 1 + 0.3 * Math.sin(ageMs / 30) },
      () => painter.drawPath(SPARK_PATH, { fill: COLORS.text, stroke: COLORS.highlight, strokeWidth: 4 }),
    );
  } else if (kind === 'giantMelon') {
    for (const path of CRACK_PATHS.slice(0, GIANT_CUT_COUNT - remainingCutCount))
      painter.drawPath(path, { stroke: PROJECTILE_ART[kind].juiceColor, strokeWidth: 5 });
  }
}

/** Draws the two clouds between which overhead fruit flies. */
export function drawClouds(painter: Painter, projectiles: readonly Projectile[]): void {
  const overheadProjectiles = projectiles.filter(({ isOverhead }) => isOverhead);
  if (overheadProjectiles.length === 0) return;
  const [{ startX, endX, baseY, apexY, ageMs }] = overheadProjectiles;
  const size = CLOUD_SIZE * easeOut(getFraction(ageMs, -LAUNCH_SIGNAL_MS, 0));
  for (const x of [startX, endX]) drawArt(painter, CLOUD_ART, size, { x, y: baseY + (baseY - apexY) / 4 });
}

export function drawProjectile(
  painter: Painter,
  projectile: Projectile,
  elapsedMs: number,
  isFrozen: boolean,
): void {
  const { ageMs, radius, lastCutMs } = projectile;
  if (ageMs < GROW_DURATION_MS && !projectile.isOverhead) drawLaunchSignal(painter, projectile);
  if (ageMs <= 0) return;
  const squash = 0.2 * (1 - getFraction(elapsedMs - lastCutMs, 0, SQUASH_DURATION_MS));
  const transform = {
    ...getProjectilePosition(projectile),
    rotationDeg: getRotationDeg(projectile),
    scale: (easeOut(getFraction(ageMs, 0, GROW_DURATION_MS)) * radius * ART_SIZE_RATIO) / 100,
    scaleX: 1 + squash,
    scaleY: 1 - squash,
  };
  painter.withTransform(transform, () => {
    drawBody(painter, projectile);
    if (isFrozen) drawArt(painter, ICE_BLOCK_ART, 108, ORIGIN);
  });
}
