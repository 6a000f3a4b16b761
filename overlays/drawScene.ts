import { COLORS, PLAYER_COLORS } from '@/constants/theme';
import { getStatusMessage } from '@/core/session/statusMessage';

import { drawCrown } from './guides/drawCrown';
import { drawPauseMenu } from './guides/drawPauseMenu';
import { drawSetupGuide } from './guides/drawSetupGuide';
import { drawCountdown } from './hud/drawCountdown';
import { drawEffects } from './hud/drawEffects';
import { drawHud } from './hud/drawHud';
import { drawPill } from './hud/drawPill';
import { drawRivalBar, RIVAL_BAR_HEIGHT } from './hud/drawRivalBar';
import type { ActivityOverlay, Scene } from './types';
import { getCameraPlacement } from './viewport';

function drawPlayerAreas({ painter, session }: Scene): void {
  const { players, stage } = session;
  for (const player of players)
    painter.drawRect(player.area, { fill: PLAYER_COLORS[player.index], opacity: 0.08 });
  painter.drawLine(
    { x: stage.width / 2, y: 0 },
    { x: stage.width / 2, y: stage.height },
    COLORS.text,
    3,
    0.5,
  );
}

/** The height that the pause buttons, the arena's live ranking or the rival bar take at the bottom. */
function getReservedHeight({ phase, settings, stage }: Scene['session']): number {
  if (phase === 'setup') return 0;
  if (phase === 'paused') return 90;
  if (settings.arenaRoomId) return stage.height > stage.width ? 165 : 115;
  return settings.rivalTimeline ? RIVAL_BAR_HEIGHT + 16 : 0;
}

function drawStatus({ painter, session, safeArea, translate }: Scene): void {
  const message = getStatusMessage(session);
  if (!message) return;
  const { stage, phase } = session;
  const camera = getCameraPlacement(session, safeArea);
  const isPortrait = stage.height > stage.width;
  const bottom = Math.min(
    stage.height,
    safeArea.y + safeArea.height - getReservedHeight(session),
    camera.isInset && isPortrait ? camera.clip.y : Infinity,
  );
  const isFramed = session.players.every((player) => player.framingHint === null);
  const framingColor = isFramed && phase !== 'running' ? COLORS.success : COLORS.warning;
  drawPill(
    painter,
    translate(message),
    { x: stage.width / 2, y: bottom - 56 },
    {
      size: phase === 'setup' ? 58 : 48,
      maxWidth: stage.width - (camera.isInset && !isPortrait ? 320 : 16),
      color: message === session.hint?.message ? COLORS.text : framingColor,
    },
  );
}

function drawGame(scene: Scene, overlay: ActivityOverlay): void {
  const { painter, session, appearance } = scene;
  const { pose, displayPose, body } = session.players[0];
  if (appearance.hasCrown && session.definition.cameraView === 'background' && pose && displayPose && body) {
    drawCrown(painter, displayPose, body.bodyHeight);
  }
  overlay.drawActivity(scene);
  if (session.phase === 'paused') return drawPauseMenu(scene);
  drawEffects(scene);
  drawHud(scene, overlay.getHudTexts?.(scene));
  if (session.settings.rivalTimeline) drawRivalBar(scene, session.settings.rivalTimeline);
  if (session.phase === 'countdown') drawCountdown(scene, session.countdownRemainingMs);
}

/** Draws everything over the camera image except buttons, for the screen and for videos alike. */
export function drawScene(scene: Scene, overlay: ActivityOverlay): void {
  const { session, safeArea } = scene;
  if (session.players.length === 2 && !getCameraPlacement(session, safeArea).isInset) drawPlayerAreas(scene);
  if (session.phase === 'setup') drawSetupGuide(scene, overlay);
  else drawGame(scene, overlay);
  drawStatus(scene);
}
