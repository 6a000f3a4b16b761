import { COLORS } from '@/constants/theme';
import { projectPoint } from '@/core/physics/perspective';

/** A winding course seen from behind the player. */
export const MARK_SPACING_M = 5;
export const SIGHT_DISTANCE_M = 70;
const REAR_SIGHT_DISTANCE_M = 4.8;
/** Sprites behind the player disappear before they would fill the screen. */
const REAR_SPRITE_DISTANCE_M = 2.2;
const FINISH_BANNER_M = { bottom: 3.1, top: 4.3 };

/** `getShiftM` returns how far the course's middle lies to the right of straight ahead, `aheadM` from the player. */
export function createChaseView(camera, playerDistanceM, getShiftM) {
  const [nearM, farM] = [playerDistanceM - REAR_SIGHT_DISTANCE_M, playerDistanceM + SIGHT_DISTANCE_M];
  const marksM = [farM];
  for (let markM = Math.floor(farM / MARK_SPACING_M) * MARK_SPACING_M; markM > nearM; markM -= MARK_SPACING_M)
    marksM.push(markM);
  marksM.push(nearM);
  const project = (offsetM, heightM, distanceM) => {
    const aheadM = distanceM - playerDistanceM;
    return projectPoint(camera, [offsetM + getShiftM(Math.max(0, aheadM)), heightM, aheadM]);
  };
  return {
    marksM,
    project,
    isVisible: (distanceM) => distanceM > playerDistanceM - REAR_SPRITE_DISTANCE_M && distanceM < farM,
    getRibbon: (halfWidthM) => [
      ...marksM.map((markM) => project(-halfWidthM, 0, markM)),
      ...marksM.map((markM) => project(halfWidthM, 0, markM)).reverse(),
    ],
  };
}

export function drawSprites(view, sprites) {
  const visibleSprites = sprites.filter(({ distanceM }) => view.isVisible(distanceM));
  for (const sprite of visibleSprites.sort((first, second) => second.distanceM - first.distanceM))
    sprite.draw();
}

export function createFinishArch({ painter, translate }, view, halfWidthM, distanceM) {
  function draw() {
    const { x, y, scale } = view.project(-halfWidthM, FINISH_BANNER_M.top, distanceM);
    const banner = {
      x,
      y,
      width: 2 * halfWidthM * scale,
      height: (FINISH_BANNER_M.top - FINISH_BANNER_M.bottom) * scale,
    };
    for (const offsetM of [-halfWidthM, halfWidthM]) {
      painter.drawLine(
        view.project(offsetM, 0, distanceM),
        view.project(offsetM, FINISH_BANNER_M.top, distanceM),
        COLORS.text,
        0.25 * scale,
      );
    }
    painter.drawRect(
      banner,
      { fill: COLORS.accentStrong, stroke: COLORS.text, strokeWidth: 0.08 * scale },
      0.2 * scale,
    );
    painter.withTransform({ x: x + banner.width / 2, y: y + banner.height / 2, scale: scale / 50 }, () =>
      painter.drawText(translate({ key: 'sportsShow.finish' }), { x: 0, y: 0 }, { size: 46 }),
    );
  }
  return { distanceM, draw };
}
