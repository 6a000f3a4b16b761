import type { Measurement } from '@/core/schemas/session';

import type { AthleteResults, Standing } from './types';

export const RIVAL_INDICES = [1, 2, 3] as const;
export const ATHLETE_COUNT = RIVAL_INDICES.length + 1;

/** Returns standings by athlete index. Equal results share a rank, and a missing result ranks last. */
export function computeStandings(results: AthleteResults, unit: Measurement['unit']): Standing[] {
  const sign = unit === 'seconds' || unit === 'strokes' ? -1 : 1;
  return results.map((result, athleteIndex) => ({
    athleteIndex,
    result,
    rank:
      result === null
        ? results.length
        : 1 + results.filter((other) => other !== null && sign * other > sign * result).length,
  }));
}

export function sortStandings(standings: readonly Standing[]): Standing[] {
  return [...standings].sort(
    (first, second) => first.rank - second.rank || first.athleteIndex - second.athleteIndex,
  );
}
