import { FRUIT_ART } from '@/assets/art/fruit';
import { BOMB_ART } from '@/assets/art/fruitSlice';
import { SNOWFLAKE_ART, STAR_ART } from '@/assets/art/pickups';
import { COLORS, TINTS } from '@/constants/theme';

import { drawArt } from '../painter/drawArt';

const SPRITE_RECT = { x: -54, y: -54, width: 108, height: 108 };
/** The width of the art in projectile radii; the art leaves a margin for leaves and fuses. */
export const ART_SIZE_RATIO = 2.2;

export const PROJECTILE_ART = {
  ...FRUIT_ART,
  giantMelon: FRUIT_ART.watermelon,
  bomb: { whole: BOMB_ART, half: [], juiceColor: COLORS.textSecondary },
  freeze: { whole: SNOWFLAKE_ART, half: [], juiceColor: TINTS.blue },
  frenzy: { whole: STAR_ART, half: [], juiceColor: COLORS.highlight },
};

/** Draws a 100-unit sprite on the origin. It is one cached bitmap, except for the giant melon, which would blur. */
export function drawProjectileArt(painter, kind, part) {
  const art = PROJECTILE_ART[kind][part];
  const drawShapes = () => drawArt(painter, art, 100, {});
  if (kind === 'giantMelon') drawShapes();
  else if (art.length > 0) painter.drawLayer(`${kind}-${part}`, SPRITE_RECT, drawShapes);
}
