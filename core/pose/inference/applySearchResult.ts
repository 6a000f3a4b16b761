import { admitBody } from './admitBody';
import { getAnchorMismatch } from './anchor';
import { isPlausibleBody, isSameBodyRoi } from './plausibility';
import { getProminence, getSearchRange } from './searchRange';
import { releaseTrack, updateTrack } from './tracker';
import type { Body, Candidate, Detection, InferenceResult, Roi, Tracker, TrackerJob } from './types';

/** A crop that holds only part of a body has a low presence, but still points towards the body. */
const MIN_CANDIDATE_PRESENCE = 0.2;
const MAX_REFINEMENT_COUNT = 4;
const MIN_CONFIRMED_PRESENCE = 0.95;
const MIN_CONFIRMED_CONFIDENCE = 0.6;

/** Nobody starts upside down. A body that is already tracked may turn any way. */
const MAX_TILT_RAD = 2.2;

/**
 * The landmark model also finds bodies in shelves and shadows, but seldom several times in a row.
 * One confirmation is enough only with other evidence: a clear face, or the colours of a lost player.
 */
const REQUIRED_CONFIRMATION_COUNT = 4;
const MIN_CLEAR_FACE_CONFIDENCE = 0.7;

/** In mean ROI sizes, about 30 cm. Anything closer to a tracked body is a part of it. */
const MIN_BODY_SEPARATION = 0.14;

/** A body replaces a motionless one after this long at a clearly higher prominence. */
const TAKEOVER_DURATION_MS = 1000;
const TAKEOVER_PROMINENCE_RATIO = 1.4;

/** A refused stranger is skipped for this long, so that a less prominent player becomes the candidate. */
const STRANGER_RECHECK_INTERVAL_MS = 1000;

function isOverlapping(first: Roi, second: Roi): boolean {
  'worklet';
  return Math.abs(first.x - second.x) < (MIN_BODY_SEPARATION * (first.size + second.size)) / 2;
}

function isTracked(tracker: Tracker, roi: Roi): boolean {
  'worklet';
  return tracker.tracks.some(({ body }) => body && isOverlapping(body.roi, roi));
}

function selectCandidate(tracker: Tracker, job: TrackerJob, detections: Detection[]): Candidate | null {
  'worklet';
  const range = getSearchRange(tracker, job.trackIndex);
  const { stranger } = tracker.tracks[job.trackIndex];
  const skipsStranger = stranger && job.timestampMs - stranger.seenAtMs < STRANGER_RECHECK_INTERVAL_MS;
  const [best] = detections
    .filter(({ roi }) => !skipsStranger || !isOverlapping(stranger.roi, roi))
    .filter((detection) => getProminence(detection, range) > 0 && !isTracked(tracker, detection.roi))
    .sort((first, second) => getProminence(second, range) - getProminence(first, range));
  if (!best) return null;
  const confirmationCount =
    best.confidence >= MIN_CLEAR_FACE_CONFIDENCE ? REQUIRED_CONFIRMATION_COUNT - 1 : 0;
  return { roi: best.roi, refinementCount: 0, confirmationCount, sinceMs: job.timestampMs };
}

function refineCandidate(tracker: Tracker, job: TrackerJob, body: Body): Candidate | null {
  'worklet';
  const isTilted = Math.abs(body.roi.rotationRad) > MAX_TILT_RAD;
  if (body.presence < MIN_CANDIDATE_PRESENCE || isTilted || isTracked(tracker, body.roi)) return null;
  const initial = { roi: body.roi, refinementCount: 0, confirmationCount: 0, sinceMs: job.timestampMs };
  const previous = tracker.tracks[job.trackIndex].candidate ?? initial;
  const isConfirmed =
    body.presence >= MIN_CONFIRMED_PRESENCE &&
    body.confidence >= MIN_CONFIRMED_CONFIDENCE &&
    isPlausibleBody(body) &&
    // On a real body the predicted region converges to the crop that it was predicted from.
    isSameBodyRoi(job.roi, body.roi);
  if (isConfirmed) return { ...previous, roi: body.roi, confirmationCount: previous.confirmationCount + 1 };
  return previous.refinementCount < MAX_REFINEMENT_COUNT
    ? { ...initial, refinementCount: previous.refinementCount + 1 }
    : null;
}

/** Decides between a confirmed `body` and the one that the track follows now. */
function judgeCandidate(
  tracker: Tracker,
  job: TrackerJob,
  body: Body,
  candidate: Candidate,
): 'accept' | 'take-over' | 'wait' | 'reject' {
  'worklet';
  const { body: trackedBody, anchor, lastMovement } = tracker.tracks[job.trackIndex];
  const mismatch = anchor ? getAnchorMismatch(anchor, body) : Infinity;
  if (mismatch >= 1 && candidate.confirmationCount < REQUIRED_CONFIRMATION_COUNT) return 'wait';
  if (!trackedBody || !anchor) return admitBody(tracker, job, body) ? 'accept' : 'reject';

  const trackedMismatch = getAnchorMismatch(anchor, trackedBody);
  if (trackedMismatch >= 1) return mismatch < trackedMismatch ? 'accept' : 'reject';

  const range = getSearchRange(tracker, job.trackIndex);
  const hasTrackedBodyMoved = lastMovement !== null && lastMovement.timestampMs > candidate.sinceMs;
  const isMoreProminent =
    getProminence(body, range) > TAKEOVER_PROMINENCE_RATIO * getProminence(trackedBody, range);
  if (tracker.isPlayerLocked || hasTrackedBodyMoved || !isMoreProminent) return 'reject';
  return job.timestampMs - candidate.sinceMs >= TAKEOVER_DURATION_MS ? 'take-over' : 'wait';
}

/** Advances a search: a detection becomes a candidate, and a confirmed candidate becomes the tracked body. */
export function applySearchResult(tracker: Tracker, job: TrackerJob, result: InferenceResult): void {
  'worklet';
  const track = tracker.tracks[job.trackIndex];
  if (result.model === 'detector') {
    track.candidate = selectCandidate(tracker, job, result.detections);
    return;
  }

  track.candidate = refineCandidate(tracker, job, result.body);
  if (!track.candidate?.confirmationCount) return;
  const decision = judgeCandidate(tracker, job, result.body, track.candidate);
  if (decision === 'reject') track.candidate = null;
  if (decision === 'take-over') track.anchor = null;
  if (decision === 'accept' || decision === 'take-over') {
    releaseTrack(track);
    updateTrack(track, result.body, job.timestampMs);
  }
}
