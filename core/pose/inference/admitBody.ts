import { getAppearanceDistance, isIlluminationChange, THIGH_COLOR_OFFSET } from './appearance';
import { getSearchRange } from './searchRange';
import type { Body, Tracker, TrackerJob } from './types';

/** One person's colours vary by about 0.01, and two people in dark clothes can differ by only 0.04. */
const MAX_SAME_CLOTHES_DISTANCE = 0.03;
/** In ROI sizes, about 45 cm. */
const MAX_RETURN_OFFSET = 0.2;
const MIN_LYING_TILT_RAD = 1;

/** Whoever stays in the player's position for this long is the player, in any colours. */
const STRANGER_TIMEOUT_MS = 30_000;
/** Applies when only the torso differs, as without a jacket. The session has paused by then. */
const CHANGED_TOP_TIMEOUT_MS = 6000;
const MAX_SAME_THIGH_DISTANCE = 0.06;
/** A search for a body without a face can take this long to come round again. */
const MAX_SIGHTING_INTERVAL_MS = 4000;

/**
 * Returns whether `body` may take a track that has no body. A missing locked player is known by their colours,
 * by lying down for a floor exercise, or by standing where they were or in the middle. Somebody who stands there
 * in clearly different colours is recorded as the track's `stranger`, and admitted only after a timeout.
 */
export function admitBody(tracker: Tracker, { trackIndex, timestampMs }: TrackerJob, body: Body): boolean {
  'worklet';
  const track = tracker.tracks[trackIndex];
  const { anchor, setupAppearance, stranger } = track;
  const { roi, appearance } = body;
  if (!tracker.isPlayerLocked || !anchor) return true;
  if (getAppearanceDistance(anchor.appearance, appearance) <= MAX_SAME_CLOTHES_DISTANCE) return true;
  if (tracker.framing === 'floor' && Math.abs(roi.rotationRad) >= MIN_LYING_TILT_RAD) return true;
  const { minX, maxX } = getSearchRange(tracker, trackIndex);
  if ([anchor.roi.x, (minX + maxX) / 2].every((x) => Math.abs(roi.x - x) > MAX_RETURN_OFFSET * roi.size))
    return false;

  // The anchor's colours can be those of a close-up, from a player who came to tap the screen.
  const knownAppearances = [anchor.appearance, setupAppearance ?? anchor.appearance];
  if (knownAppearances.some((known) => isIlluminationChange(known, appearance))) return true;

  const isConsecutiveSighting = stranger && timestampMs - stranger.seenAtMs <= MAX_SIGHTING_INTERVAL_MS;
  track.stranger = {
    roi,
    sinceMs: isConsecutiveSighting ? stranger.sinceMs : timestampMs,
    seenAtMs: timestampMs,
  };
  const thighColor = appearance.slice(THIGH_COLOR_OFFSET);
  const hasSameThighs = knownAppearances.some(
    (known) => getAppearanceDistance(known.slice(THIGH_COLOR_OFFSET), thighColor) <= MAX_SAME_THIGH_DISTANCE,
  );
  return (
    timestampMs - track.stranger.sinceMs >= (hasSameThighs ? CHANGED_TOP_TIMEOUT_MS : STRANGER_TIMEOUT_MS)
  );
}
