import type { Posture } from '@/core/animation/posture';
import type { Placement } from '@/core/animation/projectPosture';
import type { SessionRecord } from '@/core/schemas/session';
import type { Session, SessionPlayer } from '@/core/session/types';

export interface BotView<State> {
  session: Readonly<Session<State>>;
  player: SessionPlayer;
  /** Where the bot's body stands, in stage units. */
  placement: Placement;
  /** The `elapsedMs` at which the returned posture takes effect: now plus the reaction time. */
  actionTimeMs: number;
}

/** Returns the posture that a simulated player intends. It reads only what a person could see on screen. */
export type Bot<State = unknown> = (view: BotView<State>) => Posture;

export interface SkilledPlayer<State = unknown> {
  createBot(): Bot<State>;
  hasWon(record: SessionRecord): boolean;
}
