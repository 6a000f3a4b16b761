import { getRaceRank, getRaceTimeSec, type Race } from '@/core/activities/sportsShow/race';
import { getCourseUnit } from '@/core/running/courseUnit';
import type { Measurement } from '@/core/schemas/session';
import { formatClock } from '@/core/session/formatClock';

import type { Scene } from '../types';

/** The size of each unit, in metres per second. */
const SPEED_UNITS = { mPerSec: 1, kmPerHour: 1 / 3.6, miPerHour: 0.44704 };

export function getSpeedText(
  { session, translate }: Scene,
  speedMPerSec: number,
  metricUnit: 'mPerSec' | 'kmPerHour',
): string {
  const unit = session.settings.unitSystem === 'imperial' ? 'miPerHour' : metricUnit;
  const value = Math.round(speedMPerSec / SPEED_UNITS[unit]);
  return translate({ key: `sportsShow.units.${unit}`, values: { value } });
}

export function getDistanceText({ session, translate }: Scene, distanceM: number): string {
  const { symbol, lengthM } = getCourseUnit(session.settings);
  return translate({ key: `common.distance.${symbol}`, values: { value: Math.round(distanceM / lengthM) } });
}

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

/** The parts of a view that all races share. */
export const RACE_TEXTS = {
  getProgressText({ session: { elapsedMs }, translate }: Scene, { race }: { race: Race }): string {
    const rankText = translate({ key: `sportsShow.ranks.${getRaceRank(race, elapsedMs)}` });
    return `${rankText} · ${formatClock(Math.floor(getRaceTimeSec(race, elapsedMs)))}`;
  },
  // A race's length defines the event, so it is in metres under either unit setting.
  getMeasurementText: (scene: Scene, { race }: { race: Race }): string =>
    getResultText(scene, Math.ceil(Math.max(0, race.course.lengthM - race.distanceM)), 'meters'),
};
