import { getOtherTrack } from './tracker';
import type { Detection, HorizontalRange, Tracker } from './types';

/** A body that fills the image gains nothing by coming closer still. In image heights. */
const MAX_PROMINENT_ROI_SIZE = 1;

/** Returns the whole image for one player, and otherwise the half that the other player is not in. */
export function getSearchRange(tracker: Tracker, trackIndex: number): HorizontalRange {
  'worklet';
  const { aspectRatio } = tracker;
  if (tracker.playerCount === 1) return { minX: 0, maxX: aspectRatio };
  const centerX = aspectRatio / 2;
  const otherBody = getOtherTrack(tracker, trackIndex)?.body;
  const isLeftHalf = otherBody ? otherBody.roi.x >= centerX : trackIndex === 0;
  return isLeftHalf ? { minX: 0, maxX: centerX } : { minX: centerX, maxX: aspectRatio };
}

/** Rates in [0, 1] how much a body looks like the player of `range`: clear, large and in the middle. */
export function getProminence({ roi, confidence }: Detection, { minX, maxX }: HorizontalRange): number {
  'worklet';
  const centrality = Math.max(0, 1 - Math.abs(2 * roi.x - minX - maxX) / (maxX - minX));
  return confidence ** 2 * centrality * Math.sqrt(Math.min(1, roi.size / MAX_PROMINENT_ROI_SIZE));
}
