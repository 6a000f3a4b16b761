import type { Pose } from '../types';
import { getAnchorMismatch } from './anchor';
import { applySearchResult } from './applySearchResult';
import { isPlausibleBody, isSameBodyRoi } from './plausibility';
import { getOtherTrack, releaseTrack, updateTrack } from './tracker';
import type { Body, InferenceResult, Track, Tracker, TrackerJob } from './types';

/** A track survives a few blurred frames in its last region. */
const TRACK_TIMEOUT_MS = 200;

function applyTrackedBody(tracker: Tracker, job: TrackerJob, body: Body): Pose | null {
  'worklet';
  const track = tracker.tracks[job.trackIndex];
  if (!isPlausibleBody(body)) {
    if (job.timestampMs - track.seenAtMs > TRACK_TIMEOUT_MS) releaseTrack(track);
    return null;
  }

  const otherTrack = getOtherTrack(tracker, job.trackIndex);
  if (otherTrack?.body && isSameBodyRoi(otherTrack.body.roi, body.roi)) {
    // Both tracks are on one body, which stays with the track whose player it resembles more.
    const getMismatch = ({ anchor }: Track): number => (anchor ? getAnchorMismatch(anchor, body) : Infinity);
    releaseTrack(getMismatch(track) < getMismatch(otherTrack) ? otherTrack : track);
    if (!track.body || otherTrack.seenAtMs === job.timestampMs) return null;
  }
  updateTrack(track, body, job.timestampMs);
  if (!tracker.isPlayerLocked) track.setupAppearance = body.appearance;
  return body.pose;
}

/**
 * Updates `tracker`, and returns the pose that the job contributes to its frame, if any.
 * Results of `track` jobs must arrive in the order of their frames.
 */
export function applyResult(tracker: Tracker, job: TrackerJob, result: InferenceResult): Pose | null {
  'worklet';
  const track = tracker.tracks[job.trackIndex];
  const isCurrent = job.generation === track.generation;
  if (job.purpose === 'search') {
    track.isSearchPending = false;
    if (isCurrent) applySearchResult(tracker, job, result);
    return null;
  }
  return isCurrent && result.model === 'landmark' ? applyTrackedBody(tracker, job, result.body) : null;
}
