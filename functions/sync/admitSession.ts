import { clamp } from '@/core/math/scalar';
import type { SessionRecord } from '@/core/schemas/session';
import { getUnrankedReason } from '@/core/session/ranking';

import type { ServerSession } from './syncDocuments';

/** A smaller offset cannot be told from network latency and a cold start. */
const MIN_CLOCK_OFFSET_MS = 30_000;

/** `clockOffsetMs` is the server's time minus the device's. No session starts in the server's future. */
export function admitSession(session: SessionRecord, clockOffsetMs: number, nowMs: number): ServerSession {
  const correctionMs = Math.abs(clockOffsetMs) < MIN_CLOCK_OFFSET_MS ? 0 : clockOffsetMs;
  return {
    ...session,
    startedAt: new Date(clamp(Date.parse(session.startedAt) + correctionMs, 0, nowMs)).toISOString(),
    receivedAt: new Date(nowMs).toISOString(),
    unrankedReason: getUnrankedReason(session),
  };
}
