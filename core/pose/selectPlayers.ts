import { getPoseConfidence } from './measurements';
import { hasPlausibleTrunk } from './plausibility';
import type { PoseTrack } from './poseTracks';

/** A rival must be this many times as prominent to replace the selected person. */
const REPLACEMENT_PROMINENCE_RATIO = 1.4;
const IMPLAUSIBLE_FACTOR = 0.1;
/** In image heights. A larger body does not fit the image, so more size is no sign of a player. */
const MAX_REWARDED_HEIGHT = 0.8;
/** The share of prominence lost at the edge of a zone, so that a central child beats an adult at the side. */
const EDGE_PENALTY = 0.8;
/** How far a selected person may leave their zone, in half zone widths. */
const ZONE_HYSTERESIS = 0.15;

/** `offset` is the distance from the zone's centre, in half zone widths. */
function getProminence({ pose, bodyHeight }: PoseTrack, offset: number): number {
  if (!pose) return 0;
  return (
    Math.min(bodyHeight, MAX_REWARDED_HEIGHT) *
    (1 - EDGE_PENALTY * Math.min(offset, 1)) *
    getPoseConfidence(pose) *
    (hasPlausibleTrunk(pose) ? 1 : IMPLAUSIBLE_FACTOR)
  );
}

/**
 * Divides the image into one vertical zone per entry of `selectedTracks`, from right to left, and returns the
 * largest and most central of the visible `tracks` in each.
 */
export function selectPlayers(
  tracks: readonly PoseTrack[],
  selectedTracks: readonly (PoseTrack | undefined)[],
  aspectRatio: number,
): (PoseTrack | undefined)[] {
  const zoneCount = selectedTracks.length;
  const zoneWidth = aspectRatio / zoneCount;
  const getOffset = (track: PoseTrack, zoneIndex: number): number =>
    Math.abs((aspectRatio - track.center.x) / zoneWidth - zoneIndex - 0.5) * 2;
  const getZoneIndex = (track: PoseTrack): number => {
    const previousIndex = selectedTracks.indexOf(track);
    if (previousIndex >= 0 && getOffset(track, previousIndex) <= 1 + ZONE_HYSTERESIS) return previousIndex;
    return track.center.x >= aspectRatio - zoneWidth ? 0 : zoneCount - 1;
  };

  return selectedTracks.map((selectedTrack, zoneIndex) => {
    const getRating = (track: PoseTrack): number =>
      getProminence(track, getOffset(track, zoneIndex)) *
      (track === selectedTrack ? REPLACEMENT_PROMINENCE_RATIO : 1);
    return tracks
      .filter((track) => getZoneIndex(track) === zoneIndex)
      .sort((first, second) => getRating(second) - getRating(first))[0];
  });
}
