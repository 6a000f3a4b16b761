import { TARGET_STYLES } from '@/assets/art/party';
import { COLORS } from '@/constants/theme';
import { createChoreography } from '@/core/activities/party/choreography';
import { createMove } from '@/core/activities/party/moves';
import type { PartyState } from '@/core/activities/party/types';
import { getShoulderCenter } from '@/core/pose/measurements';
import type { SessionPlayer } from '@/core/session/types';

import { drawLimbCursors, getCursorColor } from '../guides/drawLimbCursors';
import { drawLimbTrail } from '../guides/drawLimbTrail';
import { drawTimingRing } from '../guides/drawTimingRing';
import { drawArt } from '../painter/drawArt';
import { drawBurst } from '../painter/drawBurst';
import type { ActivityOverlay, Scene } from '../types';
import { getDancerView } from './dancerView';
import { drawJudgement } from './drawJudgement';
import { drawLane } from './drawLane';
import { drawLights } from './drawLights';
import { drawNotes } from './drawNotes';
import { drawCombo, drawScoreboard } from './drawScoreboard';
import { drawTitles } from './drawTitles';

const HOW_TO_NOTES = [
  { timeMs: 800, move: createMove('high', false) },
  { timeMs: 1800, move: createMove('high', true) },
  { timeMs: 2800, move: createMove('star', false) },
];

const HOW_TO_ANIMATION = createChoreography(HOW_TO_NOTES, 4000);
const HOW_TO_EFFECT_DURATION_MS = 600;

function drawDancer(scene: Scene<PartyState>, player: SessionPlayer): void {
  const { painter, session } = scene;
  const color = getCursorColor(session, player.index);
  const view = getDancerView(scene, player);
  if (view) {
    drawNotes(scene, view);
    drawJudgement(scene, view);
    for (const trail of view.dancer.trails) drawLimbTrail(painter, trail, session.elapsedMs, color);
  }
  drawLimbCursors(painter, player, 'hands', color);
}

export const PARTY_OVERLAY: ActivityOverlay<PartyState> = {
  drawActivity(scene) {
    const { phase, players } = scene.session;
    drawLights(scene);
    if (phase === 'paused') return;
    // Two players' targets can overlap the lane between them, and one player's legs the lane below.
    if (players.length === 2) drawLane(scene);
    else drawCombo(scene, players[0]);
    for (const player of players) {
      drawScoreboard(scene, player);
      drawDancer(scene, player);
    }
    if (players.length === 1) drawLane(scene);
    else for (const player of players) drawCombo(scene, player);
    drawTitles(scene);
  },
  getHudTexts: () => [],
  getHowToAnimation: () => HOW_TO_ANIMATION,
  drawHowToProps(painter, pose, bodyHeight, timeMs) {
    const shoulder = getShoulderCenter(pose);
    const [{ color, art }] = TARGET_STYLES;
    const radius = 0.11 * bodyHeight;
    for (const note of HOW_TO_NOTES) {
      const target = note.move.targets.at(0);
      const progress = (timeMs - note.timeMs) / HOW_TO_EFFECT_DURATION_MS;
      if (!target || progress < -1) continue;
      const center = { x: shoulder.x + target.x * bodyHeight, y: shoulder.y + target.y * bodyHeight };
      drawBurst(painter, {
        center,
        progress,
        radius: 3 * radius,
        colors: [color, COLORS.highlight],
        seed: note.timeMs,
      });
      if (progress >= 0) continue;
      drawTimingRing(painter, center, radius, note.timeMs - timeMs, color);
      drawArt(painter, art, 2 * radius, center);
    }
  },
};
