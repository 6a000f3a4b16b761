import { COLORS } from '@/constants/theme';
import { easeOut, getFraction } from '@/core/math/scalar';

import type { Scene } from '../types';

export function drawCountdown({ painter, session }: Scene, remainingMs: number): void {
  const remainingSec = Math.ceil(remainingMs / 1000);
  const progress = remainingSec - remainingMs / 1000;
  const center = { x: session.stage.width / 2, y: session.stage.height / 2 };
  painter.drawCircle(center, 150, COLORS.scrim);
  painter.drawArc(center, 150, 0, 360 * (1 - progress), { stroke: COLORS.accent, strokeWidth: 14 });
  const size = 260 - 50 * easeOut(getFraction(progress, 0, 0.4));
  painter.drawText(String(remainingSec), center, { size, maxWidth: 220 });
}
