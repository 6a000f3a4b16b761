import type { Point, Size } from '@/core/math/geometry';

import type { Framing, Pose } from '../types';

/** A camera's buffer, with four bytes per pixel. */
export interface CameraImage extends Size {
  buffer: ArrayBuffer;
  bytesPerRow: number;
  channelOrder: 'rgba' | 'bgra';
  /** The clockwise rotation that makes the pixels upright. */
  rotationDeg: 0 | 90 | 180 | 270;
  /** Whether the upright pixels are a mirror image. */
  isMirrored: boolean;
}

/** A rotated square of the upright, unmirrored image. Its centre and size are in image heights. */
export interface Roi extends Point {
  size: number;
  /** Clockwise; 0 for an upright body. */
  rotationRad: number;
}

/** In image heights. */
export interface HorizontalRange {
  minX: number;
  maxX: number;
}

export type ModelName = 'detector' | 'landmark';

/** Each model has two stages: `crop` samples a region of the image into the input of `network`. */
export type ModelSet<Stage> = Record<ModelName, { crop: Stage; network: Stage }>;

export interface Detection {
  /** The region in which the landmark model should look for this body next. */
  roi: Roi;
  /** In [0, 1]. */
  confidence: number;
}

export interface Body extends Detection {
  pose: Pose;
  /** The model's probability that the crop holds a body. */
  presence: number;
  /** The mean RGB of the torso and of the thighs, in [0, 1]. */
  appearance: number[];
}

export interface InferenceJob {
  model: ModelName;
  roi: Roi;
  /** The model sees black outside this range, which hides the other player. */
  visibleRange: HorizontalRange;
}

export type InferenceResult =
  { model: 'detector'; detections: Detection[] } | { model: 'landmark'; body: Body };

export interface TrackerJob extends InferenceJob {
  purpose: 'track' | 'search';
  trackIndex: number;
  generation: number;
  timestampMs: number;
}

/** A slow average of a player's position and colours, by which the player is recognised after an occlusion. */
export interface Anchor {
  roi: Roi;
  appearance: number[];
  matchedAtMs: number;
}

/** A possible body that a search has found and not yet accepted. */
export interface Candidate {
  roi: Roi;
  refinementCount: number;
  confirmationCount: number;
  sinceMs: number;
}

export interface Track {
  body: Body | null;
  /** Increases whenever the track is released, which discards the results of jobs planned earlier. */
  generation: number;
  seenAtMs: number;
  anchor: Anchor | null;
  /** The player's colours when they were locked. */
  setupAppearance: number[] | null;
  /** The consecutive sightings of somebody in the missing player's position who does not look like them. */
  stranger: { roi: Roi; sinceMs: number; seenAtMs: number } | null;
  lastMovement: { pose: Pose; timestampMs: number } | null;
  candidate: Candidate | null;
  searchCount: number;
  searchedAtMs: number;
  isSearchPending: boolean;
}

export interface TrackerOptions {
  playerCount: 1 | 2;
  framing: Framing;
  /** Keeps a motionless player from being replaced by a more prominent bystander. */
  isPlayerLocked?: boolean;
}

export interface Tracker extends TrackerOptions {
  aspectRatio: number;
  /** One per player. */
  tracks: Track[];
}
