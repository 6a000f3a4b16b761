import { getAppearanceDistance } from './appearance';
import { getRoiSizeRatio } from './roi';
import type { Anchor, Body } from './types';

/** How long a player's anchor is retained while the track is on a body that does not match it. */
const ANCHOR_TIMEOUT_MS = 4000;
const ANCHOR_TIME_CONSTANT_MS = 2000;

/** Each of these differences alone gives a mismatch of 1. The offset is in ROI sizes, about 45 cm. */
const UNIT_OFFSET = 0.2;
const UNIT_SIZE_DIFFERENCE = 0.6;
const UNIT_APPEARANCE_DISTANCE = 0.12;

/** Position is weaker evidence than colour: a player can step aside, but cannot change clothes. */
const MAX_OFFSET_MISMATCH = 1;

/** Returns 0 for a body that has the anchor's position, size and colours, and 1 or more for a clear difference. */
export function getAnchorMismatch(anchor: Anchor, body: Body): number {
  'worklet';
  return Math.hypot(
    Math.min(MAX_OFFSET_MISMATCH, Math.abs(body.roi.x - anchor.roi.x) / anchor.roi.size / UNIT_OFFSET),
    (getRoiSizeRatio(anchor.roi, body.roi) - 1) / UNIT_SIZE_DIFFERENCE,
    getAppearanceDistance(anchor.appearance, body.appearance) / UNIT_APPEARANCE_DISTANCE,
  );
}

/** Follows a matching body slowly, and stays behind when a passer-by drags the track away. */
export function advanceAnchor(
  anchor: Anchor | null,
  body: Body,
  timestampMs: number,
  elapsedMs: number,
): Anchor {
  'worklet';
  if (!anchor || timestampMs - anchor.matchedAtMs > ANCHOR_TIMEOUT_MS) {
    return { roi: body.roi, appearance: body.appearance, matchedAtMs: timestampMs };
  }
  if (getAnchorMismatch(anchor, body) >= 1) return anchor;

  const weight = 1 - Math.exp(-elapsedMs / ANCHOR_TIME_CONSTANT_MS);
  const blendValue = (from: number, to: number): number => from + (to - from) * weight;
  return {
    roi: {
      x: blendValue(anchor.roi.x, body.roi.x),
      y: blendValue(anchor.roi.y, body.roi.y),
      size: blendValue(anchor.roi.size, body.roi.size),
      rotationRad: body.roi.rotationRad,
    },
    appearance: anchor.appearance.map((value, index) => blendValue(value, body.appearance[index])),
    matchedAtMs: timestampMs,
  };
}
