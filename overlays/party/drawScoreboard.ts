import { EMPTY_STAR_ART } from '@/assets/art/party';
import { STAR_ART } from '@/assets/art/pickups';
import { COLORS, PLAYER_COLORS } from '@/constants/theme';
import { getMultiplier } from '@/core/activities/party/scoring';
import { getAccuracyPercent, STAR_THRESHOLDS_PERCENT } from '@/core/activities/party/stars';
import type { PartyState } from '@/core/activities/party/types';
import { getRectCenter, type Point } from '@/core/math/geometry';
import type { SessionPlayer } from '@/core/session/types';

import { getComboText } from '../hud/drawHud';
import { PILL_STYLE } from '../hud/drawPill';
import { getPlayerSlot, MAIN_NUMBER_SIZE } from '../hud/layout';
import { drawArt } from '../painter/drawArt';
import type { Scene } from '../types';
import { getBeat } from './getBeat';

const METER_WIDTH = 320;
const METER_HEIGHT = 28;
/** The lane between two players, with its margins. */
const LANE_WIDTH = 120;

function drawStarMeter(scene: Scene<PartyState>, playerIndex: number, { x, y }: Point): void {
  const { painter, session } = scene;
  const accuracyPercent = getAccuracyPercent(session.state, session, playerIndex);
  const getPoint = (percent: number): Point => ({
    x: x + (METER_WIDTH - METER_HEIGHT) * (percent / 100 - 0.5),
    y,
  });
  const rect = { x: x - METER_WIDTH / 2, y: y - METER_HEIGHT / 2, width: METER_WIDTH, height: METER_HEIGHT };
  painter.drawRect(rect, PILL_STYLE, METER_HEIGHT / 2);
  painter.drawLine(getPoint(0), getPoint(accuracyPercent), COLORS.warning, METER_HEIGHT - 10);
  for (const threshold of STAR_THRESHOLDS_PERCENT) {
    const isEarned = accuracyPercent >= threshold;
    drawArt(
      painter,
      isEarned ? STAR_ART : EMPTY_STAR_ART,
      isEarned ? 54 + 10 * getBeat(scene).pulse : 44,
      getPoint(threshold),
    );
  }
}

/** Draws the player's score and progress towards the stars. */
export function drawScoreboard(scene: Scene<PartyState>, player: SessionPlayer): void {
  const { painter, session, safeArea } = scene;
  const { x } = getRectCenter(player.area);
  const isSolo = session.players.length === 1;
  const meterY = safeArea.y + (isSolo ? 46 : safeArea.height - 30);
  const { maxWidth, ...scoreCenter } = isSolo
    ? { x, y: safeArea.y + 144, maxWidth: 480 }
    : getPlayerSlot(scene, player.index, LANE_WIDTH);
  drawStarMeter(scene, player.index, { x, y: meterY });
  painter.drawText(String(player.score), scoreCenter, {
    size: MAIN_NUMBER_SIZE,
    maxWidth,
    color: isSolo ? COLORS.text : PLAYER_COLORS[player.index],
    hasOutline: true,
  });
}

/** Two players have it at the bottom, because a line below their score would be among the notes. */
export function drawCombo(scene: Scene<PartyState>, player: SessionPlayer): void {
  const { painter, session, safeArea, translate } = scene;
  const isSolo = session.players.length === 1;
  const multiplier = getMultiplier(player, getBeat(scene).section);
  const texts = [
    getComboText(scene, player),
    multiplier > 1 && translate({ key: 'party.multiplier', values: { multiplier } }),
  ];
  painter.drawText(
    texts.filter(Boolean).join(' · '),
    { x: getRectCenter(player.area).x, y: safeArea.y + (isSolo ? 230 : safeArea.height - 78) },
    {
      size: 44,
      maxWidth: isSolo ? 420 : 290,
      color: isSolo ? COLORS.highlight : COLORS.text,
      hasOutline: true,
    },
  );
}
