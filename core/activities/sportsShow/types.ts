import type { Measurement } from '@/core/schemas/session';
import type { ActivityContext, TrackedPlayer } from '@/core/session/types';

/** By athlete index, of which 0 is the player. Null is no result. */
export type AthleteResults = readonly (number | null)[];

export interface Standing {
  athleteIndex: number;
  result: number | null;
  rank: number;
}

export interface Ceremony {
  startMs: number;
  unit: Measurement['unit'];
  /** By athlete index. */
  standings: readonly Standing[];
}

export interface ShowState<Game> {
  game: Game;
  /** The whole seconds left before a turn or race times out, or null until the last few. */
  warningSec: number | null;
  ceremony: Ceremony | null;
}

/** The sport between the shared entrance and podium. */
export interface ShowEvent<Game> {
  unit: Measurement['unit'];
  /** The translation key of the sentence that is spoken at the start. */
  openingKey: string;
  createGame(seed: number): Game;
  applyPose(game: Game, context: ActivityContext, player: TrackedPlayer, captureTimeMs: number): void;
  advanceGame(game: Game, context: ActivityContext): void;
  /** Returns the `elapsedMs` at which the player's turn or race times out, or null if none is running. */
  getDeadlineMs(game: Game): number | null;
  isOver(game: Game, context: ActivityContext): boolean;
  getResults(game: Game): AthleteResults;
}
