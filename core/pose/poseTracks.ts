import { getDistance, getMidpoint, type Point } from '@/core/math/geometry';
import { interpolate } from '@/core/math/scalar';
import { getSmoothingWeight } from '@/core/math/smoothing';

import { estimateBodyHeight, getHipCenter, getPoseConfidence, getShoulderCenter } from './measurements';
import { isCompletePose } from './plausibility';
import type { Pose, PoseFrame } from './types';

/** Position and size of a body, in the units of its pose. */
export interface BodyLocation {
  center: Point;
  bodyHeight: number;
}

/** One person, player or not, followed from frame to frame. The object's identity is the person's. */
export interface PoseTrack extends BodyLocation {
  /** The pose in the latest frame, or `null` while the person is hidden. */
  pose: Pose | null;
  /** In pose units per millisecond; it tells apart two people whose paths cross. */
  velocityX: number;
  lastSeenMs: number;
}

interface Detection extends BodyLocation {
  pose: Pose;
}

/** Low enough for a body that is seen only from the shoulders up. */
const MIN_POSE_CONFIDENCE = 0.25;
const SIZE_WEIGHT = 2;
const TRACK_TIMEOUT_MS = 2500;
const MAX_PREDICTION_MS = 300;
const SMOOTHING_TIME_CONSTANT_MS = 120;
/** The largest location difference within a track is the base plus the rate times the frame interval. */
const MAX_DIFFERENCE_BASE = 0.45;
/** A quick duck towards the camera foreshortens the body, which changes its size this fast. */
const MAX_DIFFERENCE_PER_MS = 0.004;
/** Added for a hidden track, so that the person who hides it keeps their own. */
const HIDDEN_TRACK_PENALTY = 0.1;

/** Returns the distance in body heights plus a term for the size ratio; 0 means identical. */
export function getLocationDifference(reference: BodyLocation, other: BodyLocation): number {
  return (
    getDistance(reference.center, other.center) / reference.bodyHeight +
    SIZE_WEIGHT * Math.abs(Math.log(other.bodyHeight / reference.bodyHeight))
  );
}

function createDetection(pose: Pose): Detection {
  const center = getMidpoint(getShoulderCenter(pose), getHipCenter(pose));
  return { pose, center, bodyHeight: estimateBodyHeight(pose) };
}

function getMatchCost(track: PoseTrack, detection: Detection, timestampMs: number): number {
  const travel = track.velocityX * Math.min(timestampMs - track.lastSeenMs, MAX_PREDICTION_MS);
  const predicted = {
    center: { x: track.center.x + travel, y: track.center.y },
    bodyHeight: track.bodyHeight,
  };
  return getLocationDifference(predicted, detection) + (track.pose ? 0 : HIDDEN_TRACK_PENALTY);
}

function extendTrack(track: PoseTrack, detection: Detection, timestampMs: number): void {
  const elapsedMs = Math.max(1, timestampMs - track.lastSeenMs);
  const weight = getSmoothingWeight(elapsedMs, SMOOTHING_TIME_CONSTANT_MS);
  track.velocityX = interpolate(track.velocityX, (detection.center.x - track.center.x) / elapsedMs, weight);
  track.bodyHeight = interpolate(track.bodyHeight, detection.bodyHeight, weight);
  track.center = detection.center;
  track.pose = detection.pose;
  track.lastSeenMs = timestampMs;
}

/** Extends `tracks` in place with the poses of `frame`, and returns the tracks that remain plus new ones. */
export function updatePoseTracks(
  tracks: readonly PoseTrack[],
  { poses, timestampMs }: PoseFrame,
  frameIntervalMs: number,
): PoseTrack[] {
  const detections = poses
    .filter((pose) => isCompletePose(pose) && getPoseConfidence(pose) >= MIN_POSE_CONFIDENCE)
    .map(createDetection)
    .filter(({ bodyHeight }) => bodyHeight > 0);
  const maxCost = MAX_DIFFERENCE_BASE + MAX_DIFFERENCE_PER_MS * Math.min(frameIntervalMs, MAX_PREDICTION_MS);
  const matches = tracks
    .flatMap((track) =>
      detections.map((detection) => ({
        track,
        detection,
        cost: getMatchCost(track, detection, timestampMs),
      })),
    )
    .filter(({ cost }) => cost <= maxCost)
    .sort((first, second) => first.cost - second.cost);

  const unmatchedDetections = new Set(detections);
  for (const track of tracks) track.pose = null;
  for (const { track, detection } of matches) {
    if (!track.pose && unmatchedDetections.delete(detection)) extendTrack(track, detection, timestampMs);
  }
  return [
    ...tracks.filter((track) => timestampMs - track.lastSeenMs <= TRACK_TIMEOUT_MS),
    ...[...unmatchedDetections].map((detection) => ({ ...detection, velocityX: 0, lastSeenMs: timestampMs })),
  ];
}
