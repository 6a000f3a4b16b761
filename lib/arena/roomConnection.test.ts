import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand';

import { ROPE_RULES } from '@/core/activities/rope/rules';
import { ApiError } from '@/core/api/errors';
import { createSettings } from '@/core/session/createSettings';
import { speakText } from '@/lib/audio/speech';
import { createSessionController } from '@/lib/session/sessionController';
import { waitForDuration } from '@/lib/waitForDuration';

import { connectToRoom } from './roomConnection';

const device = vi.hoisted(() => ({ sleptMs: 0 }));
vi.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove: vi.fn() }) } }));
vi.mock('@/lib/audio/soundEffects', () => ({ playSoundEffect: vi.fn() }));
vi.mock('@/lib/audio/speech', () => ({ speakText: vi.fn() }));
vi.mock('@/lib/db/currentDatabase', () => ({ getDatabase: vi.fn() }));
vi.mock('@/lib/db/sessionStore', () => ({
  saveSession: vi.fn(),
  saveSessionCheckpoint: async () => undefined,
}));
vi.mock('@/lib/services', () => ({
  getServices: () => ({ getMonotonicTimeMs: () => performance.now() - device.sleptMs }),
}));
vi.mock('@/lib/session/translateMessage', () => ({
  translateMessage: ({ values }) => `${values?.number ?? ''}`,
}));

beforeEach(() => {
  vi.useFakeTimers();
  vi.clearAllMocks();
  device.sleptMs = 0;
});
afterEach(() => vi.useRealTimers());

/** Connects a 30 s rope session to a scripted server, whose match starts `startDelayMs` from now. */
function connectSession(startDelayMs, serverOverrides = {}) {
  const startAtMs = performance.now() + startDelayMs;
  const server = {
    replyDelayMs: 0,
    errorCode: null,
    total: 0,
    isFinal: false,
    reports: [],
    ...serverOverrides,
  };
  const getRoom = () => ({
    code: 'ABC123',
    state: 'running',
    durationSec: 30,
    matchTimeMs: performance.now() - startAtMs,
    participants: [{ player: { userId: 'own' }, total: server.total, isFinal: server.isFinal }],
  });
  async function sendReport({ progress }) {
    if (server.errorCode) throw new ApiError(server.errorCode, 'Scripted failure.');
    const room = getRoom();
    server.reports.push({ ...progress, matchTimeMs: room.matchTimeMs });
    await waitForDuration(server.replyDelayMs);
    return { room, refusal: null };
  }
  const controller = createSessionController(
    createSettings('rope', { target: 30, arenaRoomId: 'ABC123' }),
    ROPE_RULES,
  );
  const store = createStore(() => ({ room: getRoom(), status: 'online', earlierTotal: 0 }));
  controller.connect();
  const disconnect = connectToRoom({ userId: 'own', controller, store, sendReport });
  onTestFinished(disconnect);
  return { server, store, session: controller.session, disconnect };
}

it('speaks the countdown from 15, starts on time and reports once a second', async () => {
  const { server, session } = connectSession(15_000);
  await vi.advanceTimersByTimeAsync(20_000);
  const spokenTexts = vi.mocked(speakText).mock.calls.map(([text]) => text);
  expect(spokenTexts.join(' ')).toBe('15 14 13 12 11 10 9 8 7 6 5 4 3 2 1');
  expect(session.elapsedMs).toBe(5000);
  expect(server.reports).toHaveLength(21);
});

it('corrects a start that a slow reply delayed, and never runs ahead of the server', async () => {
  const { server, session } = connectSession(15_000, { replyDelayMs: 3000 });
  server.replyDelayMs = 50;
  await vi.advanceTimersByTimeAsync(20_000);
  expect(session.elapsedMs).toBe(4950);
});

it('catches up after the monotonic clock stood still in sleep', async () => {
  const { server, session } = connectSession(1000);
  await vi.advanceTimersByTimeAsync(3000);
  server.errorCode = 'needs-connection';
  device.sleptMs = 10_000;
  await vi.advanceTimersByTimeAsync(10_000);
  expect(session.elapsedMs).toBe(2000);
  server.errorCode = null;
  await vi.advanceTimersByTimeAsync(2000);
  expect(session.elapsedMs).toBe(14_000);
});

it('plays on through an outage, and then reports the whole total', async () => {
  const { server, store, session } = connectSession(1000);
  await vi.advanceTimersByTimeAsync(2000);
  server.errorCode = 'needs-connection';
  session.players[0].count = 12;
  await vi.advanceTimersByTimeAsync(8000);
  expect([store.getState().status, session.elapsedMs]).toEqual(['offline', 9000]);
  server.errorCode = null;
  await vi.advanceTimersByTimeAsync(1100);
  expect([store.getState().status, server.reports.at(-1).total]).toEqual(['online', 12]);
});

it("adds a returning player's earlier total", async () => {
  const { server, session } = connectSession(-20_000, { total: 41 });
  await vi.advanceTimersByTimeAsync(500);
  session.players[0].count = 2;
  await vi.advanceTimersByTimeAsync(500);
  expect(server.reports.map(({ total }) => total)).toEqual([undefined, 43]);
});

it('sends the final count at the timer although another report is stalled', async () => {
  const { server } = connectSession(500);
  await vi.advanceTimersByTimeAsync(29_500);
  server.replyDelayMs = 3000;
  await vi.advanceTimersByTimeAsync(1000);
  expect(server.reports.at(-1)).toEqual({ elapsedMs: 30_000, total: 0, isFinal: true, matchTimeMs: 30_000 });
});

it.each([
  ['the timer has ended', -31_000, {}],
  ["the player's count is final", -10_000, { isFinal: true }],
  ['the room is gone', 5000, { errorCode: 'not-found' }],
])('closes without a session when %s', async (_, startDelayMs, serverOverrides) => {
  const { store, session } = connectSession(startDelayMs, serverOverrides);
  await vi.advanceTimersByTimeAsync(100);
  expect([store.getState().status, session.phase]).toEqual(['closed', 'setup']);
});

it('ignores a reply and sends nothing after disconnecting', async () => {
  const { server, session, disconnect } = connectSession(1000, { replyDelayMs: 200 });
  disconnect();
  await vi.advanceTimersByTimeAsync(5000);
  expect([server.reports.length, session.phase]).toEqual([1, 'setup']);
});
