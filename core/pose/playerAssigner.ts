import { interpolatePoint } from '@/core/math/geometry';
import { interpolate } from '@/core/math/scalar';
import { getSmoothingWeight } from '@/core/math/smoothing';

import { hasPlausibleTrunk } from './plausibility';
import { getLocationDifference, updatePoseTracks, type BodyLocation, type PoseTrack } from './poseTracks';
import { selectPlayers } from './selectPlayers';
import type { Pose, PoseFrame } from './types';

export interface PlayerAssigner {
  /**
   * Returns each player's pose, or `null` for a player who is not visible. Index 0, the host, is on the
   * image's right. Unlocked, the most prominent people are selected; locked, the same people are kept.
   */
  assignPlayers(frame: PoseFrame, isLocked: boolean): (Pose | null)[];
}

interface Player {
  track: PoseTrack;
  /** Where the player has been over the last seconds; it identifies them after an occlusion. */
  anchor: BodyLocation;
  /** People seen beside the player, who therefore cannot be the player returning. */
  bystanders: WeakSet<PoseTrack>;
}

const ANCHOR_TIME_CONSTANT_MS = 4000;
/** The following limits are location differences, as `getLocationDifference` returns them. */
const MAX_ANCHOR_DIFFERENCE = 0.25;
const MIN_CORRECTION_GAIN = 0.2;
const MIN_BYSTANDER_DIFFERENCE = 0.25;
/** The longer a player is absent, the farther from their last location they may return. */
const RETURN_DIFFERENCE_BASE = 0.3;
const RETURN_DIFFERENCE_PER_MS = 0.0008;

function createPlayer(track: PoseTrack): Player {
  return { track, anchor: { center: track.center, bodyHeight: track.bodyHeight }, bystanders: new WeakSet() };
}

/** Returns whether `candidate`, a visible track of no player, is `player` rather than their current track. */
function isSamePerson({ track, anchor, bystanders }: Player, candidate: PoseTrack): boolean {
  if (!candidate.pose || !hasPlausibleTrunk(candidate.pose)) return false;
  const anchorDifference = getLocationDifference(anchor, candidate);
  if (track.pose) {
    // Someone who passed in front can carry the track away and uncover the player at the anchor.
    const gain = getLocationDifference(anchor, track) - anchorDifference;
    return anchorDifference <= MAX_ANCHOR_DIFFERENCE && gain >= MIN_CORRECTION_GAIN;
  }
  const absenceMs = candidate.lastSeenMs - track.lastSeenMs;
  const difference = Math.min(anchorDifference, getLocationDifference(track, candidate));
  return (
    !bystanders.has(candidate) && difference <= RETURN_DIFFERENCE_BASE + RETURN_DIFFERENCE_PER_MS * absenceMs
  );
}

/** Returns whether `track` is a second detection of `other`, or more likely their return than `player`'s. */
function belongsToOther(track: PoseTrack, player: Player, other: Player): boolean {
  if (other.track.pose) return getLocationDifference(other.track, track) < MIN_BYSTANDER_DIFFERENCE;
  return getLocationDifference(other.anchor, track) < getLocationDifference(player.anchor, track);
}

function followPlayer(player: Player, candidates: readonly PoseTrack[], frameIntervalMs: number): void {
  const { anchor, bystanders } = player;
  const [track = player.track] = candidates
    .filter((candidate) => isSamePerson(player, candidate))
    .sort((first, second) => getLocationDifference(anchor, first) - getLocationDifference(anchor, second));
  player.track = track;
  if (!track.pose) return;

  for (const candidate of candidates) {
    if (getLocationDifference(track, candidate) >= MIN_BYSTANDER_DIFFERENCE) bystanders.add(candidate);
  }
  const weight = getSmoothingWeight(frameIntervalMs, ANCHOR_TIME_CONSTANT_MS);
  anchor.center = interpolatePoint(anchor.center, track.center, weight);
  anchor.bodyHeight = interpolate(anchor.bodyHeight, track.bodyHeight, weight);
}

export function createPlayerAssigner(playerCount: 1 | 2): PlayerAssigner {
  let players = new Array<Player | undefined>(playerCount).fill(undefined);
  let tracks: PoseTrack[] = [];
  let previousTimestampMs = Infinity;

  const getUnassignedTracks = (): PoseTrack[] =>
    tracks.filter((track) => track.pose && !players.some((player) => player?.track === track));

  function selectFrom(candidates: readonly PoseTrack[], aspectRatio: number): (Player | undefined)[] {
    const selectedTracks = players.map((player) => player?.track);
    return selectPlayers(candidates, selectedTracks, aspectRatio).map(
      (track) => track && createPlayer(track),
    );
  }

  const getCandidates = (player: Player): PoseTrack[] =>
    getUnassignedTracks().filter(
      (track) => !players.some((other) => other && other !== player && belongsToOther(track, player, other)),
    );

  /** Applies when play starts without Setup, as in a replay. Two people may then share one half. */
  function addMissingPlayers(aspectRatio: number): void {
    const candidates = getUnassignedTracks().sort((first, second) => second.center.x - first.center.x);
    const newPlayers =
      candidates.length === playerCount ? candidates.map(createPlayer) : selectFrom(candidates, aspectRatio);
    players = players.map((player, index) => player ?? newPlayers[index]);
  }

  return {
    assignPlayers(frame, isLocked) {
      const frameIntervalMs = Math.max(0, frame.timestampMs - previousTimestampMs);
      previousTimestampMs = frame.timestampMs;
      tracks = updatePoseTracks(tracks, frame, frameIntervalMs);

      if (isLocked) {
        for (const player of players)
          if (player) followPlayer(player, getCandidates(player), frameIntervalMs);
        if (players.includes(undefined)) addMissingPlayers(frame.aspectRatio);
      } else {
        const visibleTracks = tracks.filter((track) => track.pose);
        players = selectFrom(visibleTracks, frame.aspectRatio);
      }
      return players.map((player) => player?.track.pose ?? null);
    },
  };
}
