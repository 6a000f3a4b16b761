import type { GameFormat } from './types';

const WINNING_LEAD = 2;

function isWinningScore(ownPoints: number, otherPoints: number, format: GameFormat): boolean {
  return (
    ownPoints >= format.maxPoints ||
    (ownPoints >= format.pointsToWin && ownPoints - otherPoints >= WINNING_LEAD)
  );
}

export function hasWonGame(points: readonly number[], athleteIndex: number, format: GameFormat): boolean {
  return isWinningScore(points[athleteIndex], points[1 - athleteIndex], format);
}

export function isGamePoint(points: readonly number[], format: GameFormat): boolean {
  return isWinningScore(Math.max(...points) + 1, Math.min(...points), format);
}
