import { POSE_COLOR, TARGET_STYLES } from '@/assets/art/party';
import { COLORS } from '@/constants/theme';
import { measurePoseFit, computeTargetPositions, TARGET_RADIUS } from '@/core/activities/party/matching';
import type { Move } from '@/core/activities/party/moves';
import { getTrackTimeMs } from '@/core/activities/party/timing';
import type { PartyState } from '@/core/activities/party/types';
import { easeOut, getFraction } from '@/core/math/scalar';

import { drawTimingRing } from '../guides/drawTimingRing';
import { drawArt } from '../painter/drawArt';
import type { Scene } from '../types';
import { drawBodyLabel, type DancerView } from './dancerView';
import { drawPoseOutline } from './drawPoseOutline';

const PREVIEW_DURATION_MS = 1500;
const ENTRANCE_DURATION_MS = 300;
const NEXT_NOTE_OPACITY = 0.5;

function drawTargets(
  { painter }: Scene<PartyState>,
  view: DancerView,
  move: Move,
  remainingMs: number,
  entrance: number,
): void {
  const { color, art } = TARGET_STYLES[move.targets.length - 1];
  const radius = TARGET_RADIUS * view.bodyHeight * entrance;
  const centers = computeTargetPositions(move, view.anchor, view.bodyHeight, view.player.visibleArea);
  for (const center of centers) drawTimingRing(painter, center, radius, remainingMs, color);
  for (const center of centers) drawArt(painter, art, 2 * radius, center);
}

function drawPose(
  scene: Scene<PartyState>,
  view: DancerView,
  move: Move,
  remainingMs: number,
  entrance: number,
): void {
  const { painter, translate } = scene;
  const { player, anchor, bodyHeight } = view;
  const fit = player.pose && measurePoseFit(move, player.pose, bodyHeight);
  const isMatched = fit !== null && Math.max(...Object.values(fit)) <= 1;
  painter.withTransform({ x: anchor.x, y: anchor.y, scale: bodyHeight, opacity: entrance }, () =>
    drawPoseOutline(painter, move.pose, (part) =>
      isMatched || (fit && part.endsWith('Arm') && fit[part] <= 1) ? COLORS.success : POSE_COLOR,
    ),
  );
  const center = { x: anchor.x, y: anchor.y + 0.2 * bodyHeight };
  drawTimingRing(painter, center, TARGET_RADIUS * bodyHeight * entrance, remainingMs, COLORS.text);
  drawBodyLabel(scene, view, translate({ key: `party.poses.${move.name}` }), 0.44, {
    size: 48,
    color: POSE_COLOR,
  });
}

/** Draws the current note around the player's body, and the targets of the next one faintly. */
export function drawNotes(scene: Scene<PartyState>, view: DancerView): void {
  const { painter, session } = scene;
  for (const offset of [1, 0]) {
    const note = session.state.chart.notes.at(view.dancer.judgements.length + offset);
    if (!note || (offset > 0 && note.move.kind !== 'targets')) continue;
    const remainingMs = note.timeMs - getTrackTimeMs(session);
    const entrance = easeOut(getFraction(PREVIEW_DURATION_MS - remainingMs, 0, ENTRANCE_DURATION_MS));
    if (entrance === 0) continue;
    const drawMove = note.move.kind === 'targets' ? drawTargets : drawPose;
    painter.withTransform({ opacity: offset > 0 ? NEXT_NOTE_OPACITY : 1 }, () =>
      drawMove(scene, view, note.move, remainingMs, entrance),
    );
  }
}
