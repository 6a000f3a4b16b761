import { COLORS } from '@/constants/theme';
import { computeStandings, sortStandings } from '@/core/activities/sportsShow/standings';
import type { AthleteResults } from '@/core/activities/sportsShow/types';
import type { Measurement } from '@/core/schemas/session';

import { PILL_STYLE } from '../hud/drawPill';
import type { Scene } from '../types';
import { getAthleteColor, getAthleteName } from './athletes';

/** Opaque enough to hide the lettering of the boards behind it. */
const PANEL_STYLE = { ...PILL_STYLE, fill: 'rgba(7,9,26,0.92)' };
const WIDTH = 178;
const ROW_HEIGHT = 36;
const PADDING = 8;

/** `results` is by athlete index. */
export function drawStandings(scene: Scene, results: AthleteResults, unit: Measurement['unit']): void {
  const { painter, safeArea } = scene;
  const panel = {
    x: safeArea.x + 14,
    y: safeArea.y + 96,
    width: WIDTH,
    height: results.length * ROW_HEIGHT + 2 * PADDING,
  };
  painter.drawRect(panel, PANEL_STYLE, 20);
  sortStandings(computeStandings(results, unit)).forEach(({ athleteIndex, result }, rowIndex) => {
    const y = panel.y + PADDING + ROW_HEIGHT * (rowIndex + 0.5);
    const color = athleteIndex === 0 ? COLORS.highlight : COLORS.text;
    painter.drawCircle({ x: panel.x + 22, y }, 9, getAthleteColor(scene, athleteIndex));
    painter.drawText(
      getAthleteName(scene, athleteIndex),
      { x: panel.x + 39, y },
      { size: 27, color, align: 'left', maxWidth: 80 },
    );
    painter.drawText(String(result), { x: panel.x + WIDTH - 13, y }, { size: 30, color, align: 'right' });
  });
}
