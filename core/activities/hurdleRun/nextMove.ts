import { CENTER_LANE_INDEX, type Course, type ObstacleRow } from './course';
import type { Runner } from './runner';

export type Move = 'jump' | 'duck' | 'left' | 'right';

export interface NextMove {
  row: ObstacleRow;
  /** Null when the runner's lane is free. */
  move: Move | null;
  /** Until the runner reaches `row` at the current speed; infinite at rest. */
  remainingMs: number;
}

function getMove({ obstacles }: ObstacleRow, laneIndex: number): Move | null {
  const obstacle = obstacles[laneIndex];
  if (obstacle !== 'barrier') return obstacle && (obstacle === 'hurdle' ? 'jump' : 'duck');
  if (laneIndex === CENTER_LANE_INDEX) return obstacles[0] === 'barrier' ? 'right' : 'left';
  return laneIndex < CENTER_LANE_INDEX ? 'right' : 'left';
}

export function getNextMove({ rows }: Course, runner: Runner): NextMove {
  const row = rows.find(({ crossing }) => crossing === null) ?? rows[0];
  const remainingMs = (1000 * (row.distanceM - runner.distanceM)) / runner.speedMPerSec;
  return { row, move: getMove(row, runner.laneIndex), remainingMs };
}
