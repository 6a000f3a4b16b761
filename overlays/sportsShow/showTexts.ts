import { getRaceRank, getRaceTimeSec } from '@/core/activities/sportsShow/race';
import { formatClock } from '@/core/session/formatClock';

export function getResultText({ translate }, result, unit) {
  if (result === null) return translate({ key: 'sportsShow.noResult' });
  return translate({
    key: `activity.measurement.${unit}`,
    values: { value: result.toFixed(unit === 'seconds' ? 2 : 0), count: result },
  });
}

export function getRaceTexts(scene, { race }) {
  const { elapsedMs } = scene.session;
  return [
    scene.translate({ key: `sportsShow.ranks.${getRaceRank(race, elapsedMs)}` }),
    getResultText(scene, Math.ceil(Math.max(0, race.course.lengthM - race.distanceM)), 'meters'),
    formatClock(Math.floor(getRaceTimeSec(race, elapsedMs))),
  ];
}
