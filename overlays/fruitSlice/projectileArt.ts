import { FRUIT_ART, type FruitArt } from '@/assets/art/fruit';
import { BOMB_ART } from '@/assets/art/fruitSlice';
import { SNOWFLAKE_ART, STAR_ART } from '@/assets/art/pickups';
import { COLORS, TINTS } from '@/constants/theme';
import type { ProjectileKind } from '@/core/activities/fruitSlice/types';

import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';

const SPRITE_RECT = { x: -54, y: -54, width: 108, height: 108 };
/** The width of the art in projectile radii; the art leaves a margin for leaves and fuses. */
export const ART_SIZE_RATIO = 2.2;

export const PROJECTILE_ART: Record<ProjectileKind, FruitArt> = {
  ...FRUIT_ART,
  giantMelon: FRUIT_ART.watermelon,
  bomb: { whole: BOMB_ART, half: [], juiceColor: COLORS.textSecondary },
  freeze: { whole: SNOWFLAKE_ART, half: [], juiceColor: TINTS.blue },
  frenzy: { whole: STAR_ART, half: [], juiceColor: COLORS.highlight },
};

/** Draws a 100-unit sprite on the origin. It is one cached bitmap, except for the giant melon, which would blur. */
export function drawProjectileArt(painter: Painter, kind: ProjectileKind, part: 'whole' | 'half'): void {
  const art = PROJECTILE_ART[kind][part];
  const drawShapes = (): void => drawArt(painter, art, 100, {});
  if (kind === 'giantMelon') drawShapes();
  else if (art.length > 0) painter.drawLayer(`${kind}-${part}`, SPRITE_RECT, drawShapes);
}
