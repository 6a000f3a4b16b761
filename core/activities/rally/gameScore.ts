const WINNING_LEAD = 2;

function isWinningScore(ownPoints, otherPoints, format) {
  return (
    ownPoints >= format.maxPoints ||
    (ownPoints >= format.pointsToWin && ownPoints - otherPoints >= WINNING_LEAD)
  );
}

export function hasWonGame(points, athleteIndex, format) {
  return isWinningScore(points[athleteIndex], points[1 - athleteIndex], format);
}

export function isGamePoint(points, format) {
  return isWinningScore(Math.max(...points) + 1, Math.min(...points), format);
}
