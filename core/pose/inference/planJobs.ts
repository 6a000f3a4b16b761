import { getProminence, getSearchRange } from './searchRange';
import { getSearchRegion, type SearchRegion } from './searchRegions';
import type { Body, HorizontalRange, Roi, Tracker, TrackerJob } from './types';

const IDLE_SEARCH_INTERVAL_MS = 60;
/** On a phone a search delays the next frame, so it is rarer while a player is being counted. */
const BUSY_SEARCH_INTERVAL_MS = 250;

/** For this long a lost player is presumed hidden, and nobody elsewhere takes the track. */
const OCCLUSION_TIMEOUT_MS = 1200;
/** A mismatch that is shorter than this is a movement of the player's own. */
const MIN_MISMATCH_DURATION_MS = 150;

/** A body that is motionless and not prominent may be a spectator, a poster or furniture. */
const MOTIONLESS_TIMEOUT_MS = 1500;
const MIN_PLAYER_PROMINENCE = 0.6;

/** In ROI sizes. */
const BODY_HALF_WIDTH = 0.13;

/** Returns the part of the image around `roi` that ends where the tracked bodies other than `ownBody` begin. */
function getVisibleRange(tracker: Tracker, roi: Roi, ownBody: Body | null): HorizontalRange {
  'worklet';
  const range = { minX: 0, maxX: tracker.aspectRatio };
  for (const { body } of tracker.tracks) {
    if (!body || body === ownBody) continue;
    const distance = Math.abs(body.roi.x - roi.x);
    const reach = Math.max(distance - BODY_HALF_WIDTH * body.roi.size, BODY_HALF_WIDTH * roi.size);
    if (body.roi.x > roi.x) range.maxX = Math.min(range.maxX, roi.x + reach);
    else range.minX = Math.max(range.minX, roi.x - reach);
  }
  return range;
}

function selectSearchRegion(tracker: Tracker, trackIndex: number, timestampMs: number): SearchRegion | null {
  'worklet';
  const track = tracker.tracks[trackIndex];
  const { body, anchor, candidate, lastMovement } = track;
  const intervalMs = tracker.tracks.some((other) => other.body)
    ? BUSY_SEARCH_INTERVAL_MS
    : IDLE_SEARCH_INTERVAL_MS;
  const isCandidateUrgent = candidate && (!body || candidate.confirmationCount === 0);
  const isDue = isCandidateUrgent || timestampMs - track.searchedAtMs >= intervalMs;
  if (track.isSearchPending || !isDue) return null;
  if (candidate) return { model: 'landmark', roi: candidate.roi };

  if (anchor) {
    const isPlayerExpectedAtAnchor = body
      ? track.seenAtMs - anchor.matchedAtMs >= MIN_MISMATCH_DURATION_MS
      : timestampMs - track.seenAtMs < OCCLUSION_TIMEOUT_MS;
    if (isPlayerExpectedAtAnchor) return { model: 'landmark', roi: anchor.roi };
  }

  const range = getSearchRange(tracker, trackIndex);
  if (body && lastMovement) {
    const isMoving = timestampMs - lastMovement.timestampMs < MOTIONLESS_TIMEOUT_MS;
    if (tracker.isPlayerLocked || isMoving || getProminence(body, range) >= MIN_PLAYER_PROMINENCE)
      return null;
  }
  return getSearchRegion(range, tracker.framing, track.searchCount++);
}

/**
 * Returns the model runs for one frame: one per tracked body, and the searches that are due. Pass each
 * result to `applyResult`. The next frame may be planned before that, and then uses older regions.
 */
export function planJobs(tracker: Tracker, timestampMs: number): TrackerJob[] {
  'worklet';
  const jobs: TrackerJob[] = [];
  tracker.tracks.forEach((track, trackIndex) => {
    const { body, generation } = track;
    const context = { trackIndex, generation, timestampMs };
    if (body) {
      const visibleRange = getVisibleRange(tracker, body.roi, body);
      jobs.push({ ...context, purpose: 'track', model: 'landmark', roi: body.roi, visibleRange });
    }
    const region = selectSearchRegion(tracker, trackIndex, timestampMs);
    if (region) {
      track.isSearchPending = true;
      track.searchedAtMs = timestampMs;
      jobs.push({
        ...context,
        ...region,
        purpose: 'search',
        visibleRange: getVisibleRange(tracker, region.roi, null),
      });
    }
  });
  return jobs;
}
