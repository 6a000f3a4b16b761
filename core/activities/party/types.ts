import type { Animation } from '@/core/animation/animation';
import type { Point } from '@/core/math/geometry';

import type { LimbTrail } from '../limbTrail';
import type { Move } from './moves';
import type { Section, Track, TrackId } from './tracks';

export type Grade = 'perfect' | 'good' | 'miss';

/** Unless stated otherwise, a time in this file is a position in the track. */
export interface Note {
  timeMs: number;
  section: Section;
  move: Move;
}

export interface Chart {
  trackId: TrackId;
  track: Track;
  notes: readonly Note[];
}

/** What one player has done so far towards one note. */
export interface Attempt {
  /** False until the player has been away from the move, so that holding one position never hits. */
  isArmed: boolean;
  /** When the current approach came to rest; null while the player is away from the move. */
  arrival: { timeMs: number; moveError: number } | null;
  /** Of the best arrival: negative is early, and null is none. */
  timingErrorMs: number | null;
}

export interface Judgement extends Pick<Attempt, 'timingErrorMs'> {
  grade: Grade;
  /** On the `elapsedMs` clock. */
  judgedAtMs: number;
}

export interface Dancer {
  /** The smoothed shoulder centre of the standing player, in stage units. Targets are placed around it. */
  anchor: (Point & { timeMs: number }) | null;
  /** By note index, so its length is the index of the current note. */
  judgements: Judgement[];
  attempts: [current: Attempt, next: Attempt];
  /** In the order of `SIDES`. */
  trails: LimbTrail[];
}

export interface PartyState {
  chart: Chart;
  choreography: Animation;
  dancers: Dancer[];
}
