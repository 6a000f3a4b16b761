import { KEYPOINT } from '../keypoints';
import type { Pose } from '../types';
import { advanceAnchor } from './anchor';
import { followRoi } from './roi';
import type { Body, Track, Tracker, TrackerOptions } from './types';

/** Displacements that count as movement, in ROI sizes: about 4 cm for a shoulder and 15 cm for a wrist. */
const MOVEMENT_THRESHOLDS = [
  { keypointIndex: KEYPOINT.leftShoulder, distance: 0.02 },
  { keypointIndex: KEYPOINT.rightShoulder, distance: 0.02 },
  { keypointIndex: KEYPOINT.leftWrist, distance: 0.07 },
  { keypointIndex: KEYPOINT.rightWrist, distance: 0.07 },
];
/** The keypoints of a false positive jitter, which is not movement. */
const MIN_MOVEMENT_CONFIDENCE = 0.75;

/** Returns `previous` while it fits the options and the image shape, and otherwise a new tracker. */
export function resolveTracker(
  previous: Tracker | null,
  { playerCount, framing, isPlayerLocked }: TrackerOptions,
  aspectRatio: number,
): Tracker {
  'worklet';
  if (previous?.playerCount === playerCount && previous.aspectRatio === aspectRatio) {
    // A workout changes its framing between moves, which must not lose the player.
    return Object.assign(previous, { framing, isPlayerLocked });
  }
  const tracks = Array.from({ length: playerCount }, (): Track => ({
    body: null,
    generation: 0,
    seenAtMs: -Infinity,
    anchor: null,
    setupAppearance: null,
    stranger: null,
    lastMovement: null,
    candidate: null,
    searchCount: 0,
    searchedAtMs: -Infinity,
    isSearchPending: false,
  }));
  return { playerCount, framing, isPlayerLocked, aspectRatio, tracks };
}

function hasMoved(reference: Pose, { pose, roi, confidence }: Body): boolean {
  'worklet';
  if (confidence < MIN_MOVEMENT_CONFIDENCE) return false;
  return MOVEMENT_THRESHOLDS.some(({ keypointIndex, distance }) => {
    const from = reference[keypointIndex];
    const to = pose[keypointIndex];
    return Math.hypot(to.x - from.x, to.y - from.y) * Math.min(from.score, to.score) > distance * roi.size;
  });
}

/** Records the latest sighting of the track's body. */
export function updateTrack(track: Track, body: Body, timestampMs: number): void {
  'worklet';
  const elapsedMs = track.body ? Math.max(0, timestampMs - track.seenAtMs) : 0;
  track.anchor = advanceAnchor(track.anchor, body, timestampMs, elapsedMs);
  track.body = track.body ? { ...body, roi: followRoi(track.body.roi, body.roi) } : body;
  track.seenAtMs = timestampMs;
  if (!track.lastMovement || hasMoved(track.lastMovement.pose, body)) {
    track.lastMovement = { pose: body.pose, timestampMs };
  }
}

/** Detaches the track from its body. The anchor stays, so the search begins where the player stood. */
export function releaseTrack(track: Track): void {
  'worklet';
  track.body = null;
  track.generation++;
  track.lastMovement = null;
  track.candidate = null;
  track.stranger = null;
  track.searchCount = 0;
}

export function getOtherTrack(tracker: Tracker, trackIndex: number): Track | undefined {
  'worklet';
  return tracker.tracks[1 - trackIndex];
}
