import { COLORS } from '@/constants/theme';
import { ATHLETE_COUNT } from '@/core/activities/sportsShow/standings';
import type { SwimmingGame } from '@/core/activities/swimming/rules';
import { getRectCenter, type Rect } from '@/core/math/geometry';
import { createRandom } from '@/core/math/random';

import { createVerticalGradient } from '../painter/createVerticalGradient';
import type { Painter } from '../painter/types';
import { drawStandsAndFloor } from '../scenery/drawStandsAndFloor';
import { getAthleteColor } from '../sportsShow/athletes';
import { drawPanorama } from '../sportsShow/drawPanorama';
import type { Scene } from '../types';
import { getLaneY, getScrollX, POOL } from './poolLayout';

const WATER_COLORS = ['#0d86c9', '#25bdea'];
const DECK_COLORS = { tile: '#dde7ef', joint: '#bccbd9', edge: '#1c3f73' };
const LANE_MARK_COLOR = 'rgba(9,45,110,0.35)';
const ROPE_COLORS = [COLORS.accent, COLORS.text, '#1d4ed8', COLORS.text];
const RIPPLE_PATH = 'M-24 0Q-12 -7 0 0T24 0';
const BLOCK_GRIP_PATH = 'M-15 -12L-3 0L-15 12M3 -12L15 0L3 12';
const RIPPLE_COUNT = 110;
const SIDE_DECK_HEIGHT = 11;
const FLOAT_SPACING = 9.5;
const FLOATS_PER_COLOR = 8;
const TILE_SIZE = 38;
const END_DECK_WIDTH = 24 * TILE_SIZE;

function drawTiles(painter: Painter, rect: Rect): void {
  painter.drawRect(rect, DECK_COLORS.tile);
  for (let x = 0; x < rect.width; x += TILE_SIZE)
    painter.drawRect({ ...rect, x, width: 2 }, DECK_COLORS.joint);
  for (let y = POOL.topY; y < rect.y + rect.height; y += TILE_SIZE)
    painter.drawRect({ ...rect, y, height: 2 }, DECK_COLORS.joint);
}

function drawWater(painter: Painter, tile: Rect): void {
  const random = createRandom(2);
  const deckY = POOL.topY - SIDE_DECK_HEIGHT;
  drawStandsAndFloor(painter, tile, deckY, [DECK_COLORS.tile, DECK_COLORS.tile]);
  drawTiles(painter, { ...tile, y: deckY });
  painter.drawRect({ ...tile, y: POOL.topY - 6, height: POOL.height + 12 }, DECK_COLORS.edge);
  painter.drawRect(
    { ...tile, y: POOL.topY, height: POOL.height },
    { fill: createVerticalGradient(POOL.topY, POOL.topY + POOL.height, WATER_COLORS) },
  );
  for (let index = 0; index < ATHLETE_COUNT; index++)
    painter.drawRect({ ...tile, y: getLaneY(index) - 6, height: 12 }, LANE_MARK_COLOR);
  for (let index = 0; index < RIPPLE_COUNT; index++) {
    const transform = {
      x: random.getNumber(36, tile.width - 36),
      y: POOL.topY + random.getNumber(10, POOL.height - 10),
      scale: random.getNumber(0.6, 1.4),
    };
    painter.withTransform(transform, () =>
      painter.drawPath(RIPPLE_PATH, { stroke: COLORS.text, strokeWidth: 2.5, opacity: 0.2 }),
    );
  }
  for (let ropeIndex = 1; ropeIndex < ATHLETE_COUNT; ropeIndex++) {
    for (let index = 0; index * FLOAT_SPACING < tile.width; index++) {
      const float = {
        x: index * FLOAT_SPACING,
        y: POOL.topY + ropeIndex * POOL.laneWidth - 5,
        width: 8,
        height: 10,
      };
      painter.drawRect(float, ROPE_COLORS[Math.floor(index / FLOATS_PER_COLOR) % ROPE_COLORS.length], 3);
    }
  }
}

/** `side` is -1 for the deck to the left of `wallX`, and 1 for the deck to its right. */
function drawEndDeck(scene: Scene, wallX: number, side: -1 | 1): void {
  const { painter, bounds } = scene;
  if (wallX < bounds.x || wallX > bounds.x + bounds.width) return;
  const deck = {
    x: side < 0 ? wallX - END_DECK_WIDTH : wallX,
    y: POOL.topY - 7,
    width: END_DECK_WIDTH,
    height: POOL.height + 14,
  };
  painter.withTransform({ x: deck.x }, () =>
    painter.drawLayer('swimming-deck', { ...deck, x: 0 }, () => drawTiles(painter, { ...deck, x: 0 })),
  );
  painter.drawRect({ ...deck, x: wallX - 4, width: 8 }, DECK_COLORS.edge);
  for (let index = 0; index < ATHLETE_COUNT; index++) {
    const block = { x: wallX + side * 40 - 32, y: getLaneY(index) - 27, width: 64, height: 54 };
    painter.drawRect(
      block,
      { fill: DECK_COLORS.edge, stroke: getAthleteColor(scene, index), strokeWidth: 6 },
      10,
    );
    painter.withTransform({ ...getRectCenter(block), scaleX: -side }, () =>
      painter.drawPath(BLOCK_GRIP_PATH, { stroke: COLORS.text, strokeWidth: 5 }),
    );
  }
}

export function drawPool(scene: Scene, { race }: SwimmingGame): void {
  const { painter, bounds } = scene;
  const scrollX = getScrollX(race.distanceM);
  drawPanorama(scene, 'swimming-pool', scrollX, bounds.y + bounds.height, (tile) => drawWater(painter, tile));
  drawEndDeck(scene, -scrollX, -1);
  drawEndDeck(scene, POOL.length - scrollX, 1);
}
