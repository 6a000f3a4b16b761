import { COLORS } from '@/constants/theme';
import { isFramed } from '@/core/session/selectors';
import { getStatusMessage } from '@/core/session/statusMessage';

import type { Scene } from '../types';
import { getCameraPlacement } from '../viewport';
import { drawPill, PILL_LINE_HEIGHT, PILL_PADDING } from './drawPill';
import { RIVAL_BAR_HEIGHT } from './drawRivalBar';

/** 32 points on a stage that fills the smallest phone. */
const TEXT_SIZE = 48;
const MARGIN = 16;

interface StatusLayout {
  size: number;
  maxWidth: number;
  bottom: number;
  isSingleLine?: boolean;
}

/** Setup's panel shrinks the stage, so the hint takes its size and width from the screen. */
function getSetupLayout({ session: { stage }, bounds, safeArea }: Scene): StatusLayout {
  const isPanelBelow = bounds.height >= bounds.width;
  return {
    size: (TEXT_SIZE * Math.min(bounds.width, bounds.height)) / Math.min(stage.width, stage.height),
    maxWidth: stage.width - 2 * safeArea.x - MARGIN,
    bottom: Math.min(isPanelBelow ? stage.height : Infinity, safeArea.y + safeArea.height),
  };
}

/** The height that the pause buttons, the arena's live ranking or the rival bar take at the bottom. */
function getReservedHeight({ phase, settings, stage }: Scene['session']): number {
  if (phase === 'paused') return 90;
  if (settings.arenaRoomId) return stage.height > stage.width ? 165 : 115;
  return settings.rivalTimeline ? RIVAL_BAR_HEIGHT + MARGIN : 0;
}

function getGameLayout({ session, safeArea }: Scene): StatusLayout {
  const { stage } = session;
  const camera = getCameraPlacement(session, safeArea);
  const isPortrait = stage.height > stage.width;
  return {
    size: TEXT_SIZE,
    isSingleLine: session.phase === 'paused' && !isPortrait,
    maxWidth: stage.width - (camera.isInset && !isPortrait ? 320 : MARGIN),
    bottom: Math.min(
      stage.height,
      safeArea.y + safeArea.height - getReservedHeight(session),
      camera.isInset && isPortrait ? camera.clip.y : Infinity,
    ),
  };
}

/** Breaks `text` in two near its middle: after punctuation if it has any, otherwise at a space. */
function splitLine(text: string): string[] {
  const findBreaks = (pattern: RegExp): number[] =>
    Array.from(text.matchAll(pattern), ({ index }) => index + 1);
  const punctuationIndices = findBreaks(/[:,](?= )|[：，]/g);
  const [index] = (punctuationIndices.length > 0 ? punctuationIndices : findBreaks(/ /g)).sort(
    (first, second) => Math.abs(first - text.length / 2) - Math.abs(second - text.length / 2),
  );
  return index ? [text.slice(0, index).trim(), text.slice(index).trim()] : [text];
}

/** Draws the hint at the bottom. A long one takes two lines, since smaller type is illegible from 3 m. */
export function drawStatus(scene: Scene): void {
  const { painter, session, translate } = scene;
  const message = getStatusMessage(session);
  if (!message) return;
  const { size, maxWidth, bottom, isSingleLine } =
    session.phase === 'setup' ? getSetupLayout(scene) : getGameLayout(scene);
  const text = translate(message);
  const isTooWide = painter.measureText(text, size) + 2 * PILL_PADDING * size > maxWidth;
  const lines = isTooWide && !isSingleLine ? splitLine(text) : [text];
  const framingColor = isFramed(session) && session.phase !== 'running' ? COLORS.success : COLORS.warning;
  drawPill(
    painter,
    lines.join('\n'),
    { x: session.stage.width / 2, y: bottom - (size * PILL_LINE_HEIGHT * (lines.length + 1)) / 2 },
    { size, maxWidth, color: message === session.hint?.message ? COLORS.text : framingColor },
  );
}
