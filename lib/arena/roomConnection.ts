import type { StoreApi } from 'zustand';

import type { EndpointInput, EndpointOutput } from '@/core/api/endpoints';
import { isApiError } from '@/core/api/errors';
import type { Room } from '@/core/arena/room';
import { canPlayInRoom, findParticipant, isRematchOffered } from '@/core/arena/selectors';
import { REPORT_INTERVAL_MS, STANDINGS_POLL_INTERVAL_MS } from '@/core/arena/timing';
import type { SessionController } from '@/lib/session/sessionController';

import { catchUpMatchClock, getMatchProgress } from './matchSession';

export interface RoomConnectionState {
  room: Room;
  /** `closed` is final: this session has nothing to play or to show. */
  status: 'online' | 'offline' | 'closed';
  /** What a returning player had reached before this session. */
  earlierTotal: number;
}

export type RoomStore = StoreApi<RoomConnectionState>;

interface RoomConnectionOptions {
  userId: string;
  controller: SessionController;
  store: RoomStore;
  sendReport(report: EndpointInput<'reportArenaStatus'>): Promise<EndpointOutput<'reportArenaStatus'>>;
}

/**
 * Reports the session every second, starts it on the server's clock and keeps `store` current. Reports
 * carry totals, so a lost one needs no retry. Returns the function that disconnects.
 */
export function connectToRoom({ userId, controller, store, sendReport }: RoomConnectionOptions): () => void {
  const { session, snapshotStore, endingStore } = controller;
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** Only the latest report's reply is used. */
  let latestReportNumber = 0;

  function applyRoom(room: Room): void {
    const canPlay = canPlayInRoom(room, userId);
    const hasResult = session.phase !== 'setup' && endingStore.getState()?.status !== 'discarded';
    store.setState({ room, status: canPlay || hasResult ? 'online' : 'closed' });
    if (room.matchTimeMs === null) return;
    if (session.phase !== 'setup') return catchUpMatchClock(controller, room.matchTimeMs);
    if (!canPlay) return;
    store.setState({ earlierTotal: findParticipant(room, userId)?.total ?? 0 });
    controller.dispatchInput({ type: 'start', countdownMs: -room.matchTimeMs });
  }

  function scheduleReport(requestDurationMs: number): void {
    const { room, status } = store.getState();
    const isFinished = room.state === 'finished';
    if (status === 'closed' || (isFinished && !isRematchOffered(room))) return;
    const intervalMs = isFinished ? STANDINGS_POLL_INTERVAL_MS : REPORT_INTERVAL_MS;
    timer = setTimeout(() => void reportStatus(), Math.max(0, intervalMs - requestDurationMs));
  }

  async function reportStatus(): Promise<void> {
    clearTimeout(timer);
    const reportNumber = ++latestReportNumber;
    const sentAtMs = performance.now();
    const { room, earlierTotal } = store.getState();
    try {
      const reply = await sendReport({
        code: room.code,
        isFramed: snapshotStore.getState().isFramed,
        progress: room.state === 'finished' ? undefined : getMatchProgress(session, earlierTotal),
      });
      if (reportNumber === latestReportNumber) applyRoom(reply.room);
    } catch (error) {
      if (!isApiError(error)) throw error;
      const status = error.code === 'not-found' ? 'closed' : 'offline';
      if (reportNumber === latestReportNumber) store.setState({ status });
    }
    if (reportNumber === latestReportNumber) scheduleReport(performance.now() - sentAtMs);
  }

  // The final count has a deadline, so it waits neither for the timer nor for a report in flight.
  const unsubscribe = snapshotStore.subscribe(({ phase }, previous) => {
    if (phase === 'finished' && previous.phase !== 'finished') void reportStatus();
  });
  void reportStatus();
  return () => {
    latestReportNumber += 1;
    clearTimeout(timer);
    unsubscribe();
  };
}
