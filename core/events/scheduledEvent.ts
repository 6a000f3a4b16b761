import type { CountingScope } from '@/core/competition/getAdmittedCount';
import type { OfficialEvent } from '@/core/schemas/event';
import type { TimeRange } from '@/core/time/timeRange';

/** An event whose dates are resolved in the operator's time zone. */
export type ScheduledEvent = OfficialEvent & TimeRange;
export type EventPhase = 'upcoming' | 'current' | 'ended';

export function getEventPhase({ startMs, endMs }: TimeRange, nowMs: number): EventPhase {
  if (nowMs < startMs) return 'upcoming';
  return nowMs < endMs ? 'current' : 'ended';
}

export function getScopeKey({ activity, startMs, endMs }: CountingScope): string {
  return `${activity}/${startMs}/${endMs}`;
}
