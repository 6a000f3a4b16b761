import { TRACK_THEMES } from '@/assets/art/party';
import type { PartyState } from '@/core/activities/party/types';
import { hashToFraction } from '@/core/math/random';

import type { Scene } from '../types';
import { getBeat, type Beat } from './getBeat';

const BEAM_HALF_WIDTH = 42;
const LEVEL_BAR_COUNT = 8;
const CONFETTI_COUNT = 16;
const CONFETTI_FALL_BEATS = 8;

function drawBeams(
  { painter, session: { stage } }: Scene<PartyState>,
  beat: Beat,
  colors: readonly string[],
): void {
  for (const side of [0, 1]) {
    const sweep = Math.cos((beat.position / 4 + side) * Math.PI);
    const x = stage.width * (0.5 + 0.4 * sweep);
    painter.drawPolygon(
      [
        { x: stage.width * side, y: 0 },
        { x: x - BEAM_HALF_WIDTH, y: stage.height },
        { x: x + BEAM_HALF_WIDTH, y: stage.height },
      ],
      { fill: colors[side], opacity: beat.section.kind === 'chorus' ? 0.22 : 0.11 },
    );
  }
}

function drawLevelBars(
  { painter, session, safeArea }: Scene<PartyState>,
  beat: Beat,
  colors: readonly string[],
): void {
  const spacing = (session.stage.height * 0.36) / LEVEL_BAR_COUNT;
  const maxLength = beat.section.kind === 'chorus' ? 52 : 28;
  for (let index = 0; index < LEVEL_BAR_COUNT; index++) {
    const level = 0.35 + 0.65 * hashToFraction(Math.floor(beat.position) * LEVEL_BAR_COUNT + index);
    const length = maxLength * level * (0.3 + 0.7 * beat.pulse);
    const y = session.stage.height * 0.58 + index * spacing;
    const color = colors[index % colors.length];
    const [left, right] = [safeArea.x, safeArea.x + safeArea.width];
    painter.drawLine({ x: left, y }, { x: left + length, y }, color, spacing * 0.4, 0.7);
    painter.drawLine({ x: right, y }, { x: right - length, y }, color, spacing * 0.4, 0.7);
  }
}

function drawConfetti({ painter, bounds }: Scene<PartyState>, beat: Beat, colors: readonly string[]): void {
  for (let index = 0; index < CONFETTI_COUNT; index++) {
    const angleRad = beat.position * 2 + index;
    const x = bounds.x + bounds.width * hashToFraction(index) + 18 * Math.sin(angleRad / 2);
    const y = bounds.y + bounds.height * ((beat.position / CONFETTI_FALL_BEATS + index / CONFETTI_COUNT) % 1);
    const end = { x: x + 14 * Math.cos(angleRad), y: y + 14 * Math.sin(angleRad) };
    painter.drawLine({ x, y }, end, colors[index % colors.length], 7);
  }
}

function drawDanceFloors(
  { painter, session }: Scene<PartyState>,
  beat: Beat,
  colors: readonly string[],
): void {
  const color = colors[Math.floor(beat.position) % colors.length];
  for (const { body, index } of session.players) {
    const { anchor } = session.state.dancers[index];
    if (!body || !anchor) continue;
    const center = { x: anchor.x, y: anchor.y + body.bodyHeight * 0.8 };
    const radius = body.bodyHeight * 0.28;
    const rippleRadius = radius * (1.5 - 0.5 * beat.pulse);
    painter.drawEllipse(center, radius, radius / 5, { fill: color, opacity: 0.3 });
    painter.drawEllipse(center, rippleRadius, rippleRadius / 5, {
      stroke: color,
      strokeWidth: 6,
      opacity: 1 - (beat.position % 1),
    });
  }
}

/** The lights mark every beat, so the rhythm can be followed without sound. */
export function drawLights(scene: Scene<PartyState>): void {
  const { colors } = TRACK_THEMES[scene.session.state.chart.trackId];
  const beat = getBeat(scene);
  drawBeams(scene, beat, colors);
  drawLevelBars(scene, beat, colors);
  drawDanceFloors(scene, beat, colors);
  if (beat.section.kind === 'chorus' || beat.section.kind === 'outro') drawConfetti(scene, beat, colors);
}
