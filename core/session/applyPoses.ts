import { interpolate } from '@/core/math/scalar';
import { getFramingHint } from '@/core/pose/framingHint';
import { getPoseConfidence } from '@/core/pose/measurements';

import { MIN_FRAME_CONFIDENCE } from './ranking';
import { getSegment } from './selectors';
import { convertPoseToStage, cropToCameraImage } from './stage';
import type { PosesInput, Session, SessionPlayer, TrackedPlayer } from './types';

const FRAME_INTERVAL_SMOOTHING = 0.15;
/** Limits the weight of a single stall in the average frame interval. */
const MAX_FRAME_INTERVAL_MS = 400;

function isTracked(player: SessionPlayer): player is TrackedPlayer {
  return player.pose !== null && player.body !== null;
}

function updateFrameInterval(session: Session, captureClockMs: number): void {
  const intervalMs = Math.min(
    MAX_FRAME_INTERVAL_MS,
    captureClockMs - (session.lastFrameMs ?? captureClockMs),
  );
  session.averageFrameIntervalMs = interpolate(
    session.averageFrameIntervalMs,
    intervalMs,
    FRAME_INTERVAL_SMOOTHING,
  );
  session.lastFrameMs = captureClockMs;
}

export function applyPoses(session: Session, { poses, aspectRatio, captureClockMs }: PosesInput): void {
  if (session.lastFrameMs !== null && captureClockMs <= session.lastFrameMs) return;
  updateFrameInterval(session, captureClockMs);
  session.cameraAspectRatio = aspectRatio;
  const isRunning = session.phase === 'running';
  const { framing } = getSegment(session);

  for (const player of session.players) {
    const pose = poses[player.index];
    player.visibleArea = cropToCameraImage(player.area, session.stage, aspectRatio);
    player.framingHint = getFramingHint(pose, aspectRatio, framing);
    player.pose = pose && convertPoseToStage(pose, session.stage, aspectRatio);
    if (!player.pose) continue;
    player.lastSeenMs = session.clockMs;
    player.body = session.bodyTrackers[player.index].processPose(player.pose, captureClockMs, !isRunning);
  }
  if (!isRunning) return;

  session.frameCount += 1;
  if (poses.every((pose) => pose && getPoseConfidence(pose) > MIN_FRAME_CONFIDENCE))
    session.confidentFrameCount += 1;
  const captureTimeMs = session.elapsedMs - (session.clockMs - captureClockMs);
  // A frame that was captured during the countdown can arrive after it.
  if (captureTimeMs <= session.lastCaptureTimeMs) return;
  session.lastCaptureTimeMs = captureTimeMs;
  for (const player of session.players) {
    if (isTracked(player)) session.rules.applyPose?.(session.state, session, player, captureTimeMs);
  }
}
