import { getRaceRank, getRaceTimeSec, type Race } from '@/core/activities/sportsShow/race';
import type { Measurement } from '@/core/schemas/session';
import { formatClock } from '@/core/session/formatClock';

import type { Scene } from '../types';

export function getResultText(
  { translate }: Scene,
  result: number | null,
  unit: Measurement['unit'],
): string {
  if (result === null) return translate({ key: 'sportsShow.noResult' });
  return translate({
    key: `activity.measurement.${unit}`,
    values: { value: result.toFixed(unit === 'seconds' ? 2 : 0), count: result },
  });
}

export function getRaceTexts(scene: Scene, { race }: { race: Race }): string[] {
  const { elapsedMs } = scene.session;
  return [
    scene.translate({ key: `sportsShow.ranks.${getRaceRank(race, elapsedMs)}` }),
    getResultText(scene, Math.ceil(Math.max(0, race.course.lengthM - race.distanceM)), 'meters'),
    formatClock(Math.floor(getRaceTimeSec(race, elapsedMs))),
  ];
}
