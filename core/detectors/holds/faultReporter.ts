import type { RejectionEvent, RejectionReason } from '../types';

const FIRST_REPORT_DELAY_MS = 1000;
const REPORT_INTERVAL_MS = 4000;

/** Turns a fault per pose into occasional rejections: one when it has lasted a second, then reminders. */
export function createFaultReporter(): (
  reason: RejectionReason | null,
  timestampMs: number,
) => RejectionEvent[] {
  let nextReportMs: number | null = null;
  return (reason, timestampMs) => {
    if (!reason) {
      nextReportMs = null;
      return [];
    }
    nextReportMs ??= timestampMs + FIRST_REPORT_DELAY_MS;
    if (timestampMs < nextReportMs) return [];
    nextReportMs = timestampMs + REPORT_INTERVAL_MS;
    return [{ type: 'rejection', timestampMs, reason }];
  };
}
