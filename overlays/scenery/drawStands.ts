import { HAIR_TONES, OUTFIT_TONES, SKIN_TONES, type Tone } from '@/assets/art/avatar/palettes';
import { COLORS } from '@/constants/theme';
import type { Point, Rect } from '@/core/math/geometry';
import { createRandom, type Random } from '@/core/math/random';

import type { Painter } from '../painter/types';

const BOARD_TEXT = 'HOPCADE';
const BOARD_COLORS = [COLORS.accentStrong, '#14193a'];
export const BOARD_SIZE = { width: 190, height: 30 };
const TIER_COLORS = ['#171c40', '#202754'];
const DIMMING_COLORS = ['rgba(8,10,32,0.86)', 'rgba(8,10,32,0.34)'];
const ROW_HEIGHT = 21;
const SEAT_WIDTH = 19;
const OCCUPANCY = 0.88;
const WAVING_SHARE = 0.2;

function drawSpectator(painter: Painter, { x, y }: Point, random: Random): void {
  const pickColor = (tones: Record<string, Tone>): string => random.pickItem(Object.values(tones)).base;
  const skinColor = pickColor(SKIN_TONES);
  if (random.getNumber() < WAVING_SHARE) {
    for (const sign of [-1, 1])
      painter.drawLine({ x: x + sign * 5, y: y - 7 }, { x: x + sign * 10, y: y - 21 }, skinColor, 3);
  }
  painter.drawRect({ x: x - 7, y: y - 10, width: 14, height: 16 }, pickColor(OUTFIT_TONES), 5);
  painter.drawCircle({ x, y: y - 16.5 }, 5.2, pickColor(HAIR_TONES));
  painter.drawCircle({ x, y: y - 14.5 }, 4.5, skinColor);
}

/** Fills `rect` with a crowd above a row of boards. It makes many calls, so it belongs in a `drawLayer`. */
export function drawStands(painter: Painter, rect: Rect): void {
  const random = createRandom(1);
  const right = rect.x + rect.width;
  const boardY = rect.y + rect.height - BOARD_SIZE.height;
  painter.withClip(rect, () => {
    for (let rowIndex = Math.floor((boardY - rect.y) / ROW_HEIGHT); rowIndex >= 0; rowIndex--) {
      const seatY = boardY - rowIndex * ROW_HEIGHT;
      painter.drawRect({ ...rect, y: seatY - ROW_HEIGHT }, TIER_COLORS[rowIndex % 2]);
      for (let x = rect.x + ((rowIndex % 2) * SEAT_WIDTH) / 2; x < right + SEAT_WIDTH; x += SEAT_WIDTH) {
        if (random.getNumber() < OCCUPANCY)
          drawSpectator(painter, { x, y: seatY + random.getNumber(-2, 2) }, random);
      }
    }
    painter.drawRect(rect, {
      fill: { type: 'linear', from: rect, to: { x: rect.x, y: boardY }, colors: DIMMING_COLORS },
    });
    for (
      let boardIndex = Math.floor(rect.x / BOARD_SIZE.width);
      boardIndex * BOARD_SIZE.width < right;
      boardIndex++
    ) {
      const x = boardIndex * BOARD_SIZE.width;
      painter.drawRect({ x, y: boardY, ...BOARD_SIZE }, BOARD_COLORS[Math.abs(boardIndex) % 2]);
      painter.drawText(
        BOARD_TEXT,
        { x: x + BOARD_SIZE.width / 2, y: boardY + BOARD_SIZE.height / 2 },
        { size: 19 },
      );
    }
  });
}
