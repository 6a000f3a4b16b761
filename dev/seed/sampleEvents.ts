import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { OfficialEvent } from '@/core/schemas/event';
import { getLocalDate } from '@/core/time/localDate';

/** Returns a free and a premium event that are current at `nowMs` in any time zone, and constant for a week. */
export function createSampleEvents(nowMs: number): [OfficialEvent, OfficialEvent] {
  const weekStart = startOfISOWeek(nowMs);
  const dates = {
    startDate: getLocalDate(addDays(weekStart, -2)),
    endDate: getLocalDate(addDays(weekStart, 9)),
  };
  return [
    {
      ...dates,
      id: `sample-jumps-${dates.startDate}`,
      name: { en: '1,000 Jump Sprint', 'zh-CN': '千跳冲刺赛' },
      description: {
        en: 'Two good minutes earn bronze. Come back every day and take the gold.',
        'zh-CN': '认真跳两分钟就能拿到铜牌。每天坚持，赢取金牌。',
      },
      activity: 'rope',
      premium: false,
      tiers: { bronze: 200, silver: 500, gold: 1000 },
    },
    {
      ...dates,
      id: `sample-orchard-${dates.startDate}`,
      name: { en: 'Orchard Masters', 'zh-CN': '果园大师赛' },
      description: { en: 'Fill the basket before the season ends.', 'zh-CN': '在赛季结束前装满你的果篮。' },
      activity: 'fruit-slice',
      premium: true,
      tiers: { bronze: 30, silver: 200, gold: 500 },
    },
  ];
}
