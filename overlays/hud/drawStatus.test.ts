import { expect, it } from 'vitest';

import { ROPE_RULES } from '@/core/activities/rope/rules';
import { createSession } from '@/core/session/createSession';
import { createSettings } from '@/core/session/createSettings';
import { createTranslator } from '@/dev/rendering/createTranslator';
import { getDrawnTextSize } from '@/dev/rendering/getDrawnTextSize';
import { createNodeRenderer } from '@/dev/rendering/nodeRenderer';

import { createViewport, NO_INSETS } from '../viewport';
import { drawStatus } from './drawStatus';

const HINTS = [null, 'nobody', 'tooClose', 'tooFar', 'feetHidden', 'headHidden', 'offCenter', 'lieDown'];
const renderImage = await createNodeRenderer();

it.each([
  ['solo', { width: 360, height: 640 }, { bottom: 240 }],
  ['solo', { width: 390, height: 844 }, { bottom: 240 }],
  ['competitive', { width: 844, height: 390 }, { right: 320 }],
])('draws every %s Setup hint at 32 points or more on %o', (playerMode, screen, panelInsets) => {
  const session = createSession(createSettings('rope', { playerMode }), ROPE_RULES);
  const { scale, ...viewport } = createViewport(session.stage, screen, NO_INSETS, {
    ...NO_INSETS,
    ...panelInsets,
  });
  const lines = [];
  renderImage({ width: 1, height: 1 }, (painter) => {
    const drawText = (text, _position, style) =>
      lines.push({
        text,
        points: Math.round(scale * getDrawnTextSize(painter, text, style)),
      });
    for (const translate of ['en', 'zh-CN'].map(createTranslator)) {
      for (const hint of HINTS) {
        for (const player of session.players) player.framingHint = hint;
        drawStatus({ ...viewport, painter: { ...painter, drawText }, session, translate });
      }
    }
  });
  expect(lines.length).toBeGreaterThanOrEqual(2 * HINTS.length);
  expect(lines.filter(({ points }) => points < 32)).toEqual([]);
});
