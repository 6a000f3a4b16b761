import { EMPTY_STAR_ART, TRACK_THEMES } from '@/assets/art/party';
import { STAR_ART } from '@/assets/art/pickups';
import { COLORS } from '@/constants/theme';
import { computeStars, getAccuracyPercent, STAR_THRESHOLDS_PERCENT } from '@/core/activities/party/stars';
import { BEATS_PER_BAR } from '@/core/activities/party/tracks';
import type { PartyState } from '@/core/activities/party/types';
import { getRectCenter } from '@/core/math/geometry';
import { easeOut, getFraction } from '@/core/math/scalar';

import { PILL_STYLE } from '../hud/drawPill';
import { drawArt } from '../painter/drawArt';
import type { Scene } from '../types';
import { getBeat, type Beat } from './getBeat';

/** The card has faded this many beats before the first note, whose preview then starts. */
const CARD_CLEARANCE_BEATS = 3;

function drawTrackCard(
  { painter, session, translate }: Scene<PartyState>,
  { position, pulse, section }: Beat,
): void {
  const endBeat = section.barCount * BEATS_PER_BAR - CARD_CLEARANCE_BEATS;
  const opacity = getFraction(position, 0, 0.5) - getFraction(position, endBeat - 0.5, endBeat);
  if (opacity === 0) return;
  const { trackId } = session.state.chart;
  painter.withTransform({ x: session.stage.width / 2, y: session.stage.height * 0.48, opacity }, () => {
    painter.drawRect(
      { x: -230, y: -160, width: 460, height: 320 },
      { ...PILL_STYLE, fill: COLORS.tabBar },
      36,
    );
    drawArt(painter, TRACK_THEMES[trackId].cover, 150 + 14 * pulse, {
      y: -62,
      rotationDeg: 6 * Math.cos(position * Math.PI),
    });
    painter.drawText(
      translate({ key: `party.tracks.${trackId}` }),
      { x: 0, y: 56 },
      { size: 56, maxWidth: 420 },
    );
    painter.drawText(
      translate({ key: 'party.introHint' }),
      { x: 0, y: 116 },
      { size: 44, maxWidth: 420, color: COLORS.highlight },
    );
  });
}

function drawFinalStars({ painter, session }: Scene<PartyState>, { position, section }: Beat): void {
  const outroBeat = position - section.startBar * BEATS_PER_BAR;
  for (const player of session.players) {
    const stars = computeStars(getAccuracyPercent(session.state, session, player.index));
    const { x, y } = getRectCenter(player.area);
    STAR_THRESHOLDS_PERCENT.forEach((_, index) => {
      const size = 124 * easeOut(getFraction(outroBeat, index / 2, (index + 1) / 2));
      const transform = { x: x + (index - 1) * 120, y: y - (index % 2) * 36, rotationDeg: (index - 1) * 14 };
      if (size > 0) drawArt(painter, index < stars ? STAR_ART : EMPTY_STAR_ART, size, transform);
    });
  }
}

export function drawTitles(scene: Scene<PartyState>): void {
  const beat = getBeat(scene);
  if (beat.section.kind === 'intro') drawTrackCard(scene, beat);
  if (beat.section.kind === 'outro') drawFinalStars(scene, beat);
}
