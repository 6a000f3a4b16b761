import { COLORS } from '@/constants/theme';
import type { Point } from '@/core/math/geometry';
import { projectPoint, type PerspectiveCamera, type ProjectedPoint } from '@/core/physics/perspective';

import type { Scene } from '../types';

export const MARK_SPACING_M = 5;
export const SIGHT_DISTANCE_M = 70;
const REAR_SIGHT_DISTANCE_M = 4.8;
/** Sprites behind the player disappear before they would fill the screen. */
const REAR_SPRITE_DISTANCE_M = 2.2;
const FINISH_BANNER_M = { bottom: 3.1, top: 4.3 };

/** A winding course seen from behind the player. */
export interface ChaseView {
  /** Distances along the visible course, furthest first. */
  marksM: readonly number[];
  projectToStage(offsetM: number, heightM: number, distanceM: number): ProjectedPoint;
  isVisible(distanceM: number): boolean;
  /** Returns the outline of the ground within `halfWidthM` of the course's middle. */
  getRibbon(halfWidthM: number): Point[];
}

export interface Sprite {
  distanceM: number;
  draw(): void;
}

/** `getShiftM` returns how far the course's middle lies to the right of straight ahead, `aheadM` from the player. */
export function createChaseView(
  camera: PerspectiveCamera,
  playerDistanceM: number,
  getShiftM: (aheadM: number) => number,
): ChaseView {
  const [nearM, farM] = [playerDistanceM - REAR_SIGHT_DISTANCE_M, playerDistanceM + SIGHT_DISTANCE_M];
  const marksM = [farM];
  for (let markM = Math.floor(farM / MARK_SPACING_M) * MARK_SPACING_M; markM > nearM; markM -= MARK_SPACING_M)
    marksM.push(markM);
  marksM.push(nearM);
  const projectToStage = (offsetM: number, heightM: number, distanceM: number): ProjectedPoint => {
    const aheadM = distanceM - playerDistanceM;
    return projectPoint(camera, [offsetM + getShiftM(Math.max(0, aheadM)), heightM, aheadM]);
  };
  return {
    marksM,
    projectToStage,
    isVisible: (distanceM) => distanceM > playerDistanceM - REAR_SPRITE_DISTANCE_M && distanceM < farM,
    getRibbon: (halfWidthM) => [
      ...marksM.map((markM) => projectToStage(-halfWidthM, 0, markM)),
      ...marksM.map((markM) => projectToStage(halfWidthM, 0, markM)).reverse(),
    ],
  };
}

export function drawSprites(view: ChaseView, sprites: readonly Sprite[]): void {
  const visibleSprites = sprites.filter(({ distanceM }) => view.isVisible(distanceM));
  for (const sprite of visibleSprites.sort((first, second) => second.distanceM - first.distanceM))
    sprite.draw();
}

export function createFinishArch(
  { painter, translate }: Scene,
  view: ChaseView,
  halfWidthM: number,
  distanceM: number,
): Sprite {
  function draw(): void {
    const { x, y, scale } = view.projectToStage(-halfWidthM, FINISH_BANNER_M.top, distanceM);
    const banner = {
      x,
      y,
      width: 2 * halfWidthM * scale,
      height: (FINISH_BANNER_M.top - FINISH_BANNER_M.bottom) * scale,
    };
    for (const offsetM of [-halfWidthM, halfWidthM]) {
      painter.drawLine(
        view.projectToStage(offsetM, 0, distanceM),
        view.projectToStage(offsetM, FINISH_BANNER_M.top, distanceM),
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
