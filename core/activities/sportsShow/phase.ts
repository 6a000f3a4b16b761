import type { ActivityContext } from '@/core/session/types';

export interface PhasedGame<Phase extends string = string> {
  phase: Phase;
  phaseStartMs: number;
}

type Clock = Pick<ActivityContext, 'elapsedMs'>;

export function enterPhase<Game extends PhasedGame>(
  game: Game,
  { elapsedMs }: Clock,
  phase: Game['phase'],
): void {
  game.phase = phase;
  game.phaseStartMs = elapsedMs;
}

export function getPhaseAgeMs({ phaseStartMs }: PhasedGame, { elapsedMs }: Clock): number {
  return elapsedMs - phaseStartMs;
}
