import { expect, it } from 'vitest';

import { RULES_LOADERS } from '@/core/activities/rulesRegistry';
import { createSession } from '@/core/session/createSession';
import { createSettings } from '@/core/session/createSettings';
import { SKILLED_PLAYERS } from '@/dev/bots/botRegistry';
import { createTranslator } from '@/dev/rendering/createTranslator';
import { drawSessionPreview } from '@/dev/rendering/drawSessionPreview';
import { getDrawnTextSize } from '@/dev/rendering/getDrawnTextSize';
import { createNodeRenderer } from '@/dev/rendering/nodeRenderer';

import { OVERLAY_LOADERS } from '../overlayRegistry';

const SCREEN = { width: 780, height: 360 };
const renderImage = await createNodeRenderer();
const translate = createTranslator('en');

/** Maps each text of a running landscape game to its size in points. */
function measureTexts(activityId, playerMode, playerValues) {
  const settings = createSettings(activityId, { ...SKILLED_PLAYERS[activityId].settings, playerMode });
  const session = createSession(settings, RULES_LOADERS[activityId]());
  Object.assign(session, { phase: 'running', activeTickCount: 1 });
  session.players.forEach((player, index) => Object.assign(player, playerValues[index]));
  const sizes = {};
  renderImage({ width: 1, height: 1 }, (painter) => {
    const drawText = (text, _position, style) => {
      const fittedSize = getDrawnTextSize(painter, text, style);
      sizes[text] = Math.round((fittedSize * SCREEN.height) / session.stage.height);
    };
    const textPainter = { ...painter, drawText, drawLayer: () => undefined };
    drawSessionPreview(textPainter, SCREEN, session, OVERLAY_LOADERS[activityId](), translate);
  });
  return sizes;
}

it.each([
  ['competitive', ['1:00', '12', '120 PTS · COMBO 5', '2', '20 PTS']],
  ['cooperative', ['1:00', '14', '12', '120 PTS', 'COMBO 5', '2', '20 PTS']],
])('shows the timer and both counts, scores and combos of %s rope', (playerMode, expectedTexts) => {
  const sizes = measureTexts('rope', playerMode, [
    { count: 12, score: 120, combo: 5 },
    { count: 2, score: 20, combo: 2 },
  ]);
  expect(Object.keys(sizes)).toEqual(expect.arrayContaining(expectedTexts));
});

it.each([
  ['rope', 'competitive', 400],
  ['fruit-slice', 'competitive', 3680],
  ['party', 'competitive', 3680],
  ['maze-chase', 'competitive', 680],
  ['pose-wall', 'cooperative', 3680],
  ['goalkeeper', 'solo', 3680],
])('draws the main number of %s (%s) at 96 points', (activityId, playerMode, total) => {
  expect(measureTexts(activityId, playerMode, [{ count: total, score: total }])[total]).toBe(96);
});
