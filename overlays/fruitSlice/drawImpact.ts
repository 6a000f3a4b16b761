import { DROPLETS_PATH, EXPLOSION_ART, SPLAT_PATH } from '@/assets/art/fruitSlice';
import { COLORS } from '@/constants/theme';
import { IMPACT_DURATION_MS } from '@/core/activities/fruitSlice/field';
import type { Impact } from '@/core/activities/fruitSlice/types';
import { toRadians } from '@/core/math/geometry';
import { easeOut, getFraction } from '@/core/math/scalar';

import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';
import { ART_SIZE_RATIO, drawProjectileArt, PROJECTILE_ART } from './projectileArt';

const SLASH_PATH = 'M-50 0Q0-5 50 0Q0 5-50 0Z';
const SLASH_END_PROGRESS = 0.22;

function getProgress(impact: Impact, elapsedMs: number): number {
  return getFraction(elapsedMs - impact.timeMs, 0, IMPACT_DURATION_MS);
}

function drawHalves(
  painter: Painter,
  { kind, position, radius, directionDeg }: Impact,
  progress: number,
): void {
  const separation = radius * (0.12 + 1.3 * easeOut(progress));
  for (const sign of [-1, 1]) {
    // A half at rotation 0 lies below its cut, so it moves along its own +y axis.
    const cutDeg = directionDeg + sign * 90;
    const transform = {
      scale: (radius * ART_SIZE_RATIO) / 100,
      x: position.x - Math.sin(toRadians(cutDeg)) * separation,
      y: position.y + Math.cos(toRadians(cutDeg)) * separation + radius * 9 * progress ** 2,
      rotationDeg: cutDeg + sign * 130 * progress ** 1.5,
      opacity: 1 - getFraction(progress, 0.6, 0.85),
    };
    painter.withTransform(transform, () => drawProjectileArt(painter, kind, 'half'));
  }
}

function drawExplosion(painter: Painter, { position, radius }: Impact, progress: number): void {
  const expansion = easeOut(getFraction(progress, 0, 0.4));
  const opacity = 1 - getFraction(progress, 0.3, 0.7);
  painter.drawCircle(position, radius * 6 * easeOut(progress), {
    stroke: COLORS.text,
    strokeWidth: 12 * (1 - progress),
    opacity,
  });
  drawArt(painter, EXPLOSION_ART, radius * (2 + 5 * expansion), {
    ...position,
    rotationDeg: 30 * progress,
    opacity,
  });
}

/** Draws the juice that an impact leaves behind the fruit: a splash in the air, or a puddle on the floor. */
export function drawStain(painter: Painter, impact: Impact, elapsedMs: number): void {
  const { type, kind, position, radius, directionDeg } = impact;
  if (type === 'vanished' || kind === 'bomb') return;
  const progress = getProgress(impact, elapsedMs);
  const transform = {
    ...position,
    rotationDeg: directionDeg,
    scale: (radius * (1.5 + 2 * easeOut(getFraction(progress, 0, 0.2)))) / 100,
    scaleY: type === 'dropped' ? 0.3 : 1,
    opacity: 0.55 * (1 - getFraction(progress, 0.3, 1)),
  };
  painter.withTransform(transform, () => painter.drawPath(SPLAT_PATH, PROJECTILE_ART[kind].juiceColor));
}

export function drawImpact(painter: Painter, impact: Impact, elapsedMs: number): void {
  const { type, kind, position, radius, directionDeg } = impact;
  const progress = getProgress(impact, elapsedMs);
  if (type === 'cut' && kind === 'bomb') return drawExplosion(painter, impact, progress);
  const alongCut = { ...position, rotationDeg: directionDeg - 90 };
  const spray = {
    ...alongCut,
    y: position.y + radius * 3 * progress ** 2,
    scale: (radius * (2 + (type === 'cut' ? 6 : 2) * easeOut(progress))) / 100,
    opacity: 1 - getFraction(progress, 0.3, 0.7),
  };
  if (spray.opacity > 0)
    painter.withTransform(spray, () => painter.drawPath(DROPLETS_PATH, PROJECTILE_ART[kind].juiceColor));
  if (type !== 'cut') return;
  drawHalves(painter, impact, progress);
  if (progress >= SLASH_END_PROGRESS) return;
  painter.withTransform(
    { ...alongCut, scale: radius / 18, scaleY: 1.5 * (1 - progress / SLASH_END_PROGRESS) },
    () => painter.drawPath(SLASH_PATH, COLORS.text),
  );
}
