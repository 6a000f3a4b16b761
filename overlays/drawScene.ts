import { COLORS, PLAYER_COLORS } from '@/constants/theme';

import { drawCrown } from './guides/drawCrown';
import { drawPauseCue } from './guides/drawPauseCue';
import { drawPauseMenu } from './guides/drawPauseMenu';
import { drawSetupGuide } from './guides/drawSetupGuide';
import { drawCountdown } from './hud/drawCountdown';
import { drawEffects } from './hud/drawEffects';
import { drawHud } from './hud/drawHud';
import { drawRivalBar } from './hud/drawRivalBar';
import { drawStatus } from './hud/drawStatus';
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

function drawGame(scene: Scene, overlay: ActivityOverlay): void {
  const { painter, session, appearance } = scene;
  const { pose, displayPose, body } = session.players[0];
  if (appearance.hasCrown && session.definition.cameraView === 'background' && pose && displayPose && body) {
    drawCrown(painter, displayPose, body.bodyHeight);
  }
  overlay.drawActivity(scene);
  if (session.phase === 'paused') return drawPauseMenu(scene);
  drawEffects(scene);
  drawPauseCue(scene);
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
