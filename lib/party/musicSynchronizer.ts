import type { AudioPlayer } from 'expo-audio';

import { clamp } from '@/core/math/scalar';
import type { SessionRunner } from '@/core/session/sessionRunner';
import { TICK_MS } from '@/core/session/timing';
import { startPlayer } from '@/lib/audio/startPlayer';

/** Beyond this the music has stalled or the session has jumped, and the music is moved instead. */
const MAX_FOLLOWED_DRIFT_MS = 600;
/** The share by which the session's clock may run fast or slow while it catches up. */
const MAX_SLEW_RATE = 0.4;
const RESTART_INTERVAL_MS = 2000;
/** Seeking takes about this long, so a smaller drift is followed instead. */
const MIN_SEEK_DISTANCE_MS = 100;

export type MusicPlayer = Pick<AudioPlayer, 'currentTime' | 'isLoaded' | 'play' | 'pause' | 'seekTo'>;

/**
 * Returns a function that keeps `player` and the session in step. Call it after advancing the session to
 * `nowMs`: regularly, and whenever the phase changes. Music that does not play never holds the session back.
 */
export function createMusicSynchronizer(runner: SessionRunner, player: MusicPlayer): (nowMs: number) => void {
  const { session } = runner;
  let playback: { startedAtMs: number; sampledAtMs: number; positionMs: number } | null = null;

  function startPlayback(nowMs: number, positionMs: number): void {
    if (!player.isLoaded) return;
    const needsSeek = Math.abs(positionMs - session.elapsedMs) > MIN_SEEK_DISTANCE_MS;
    startPlayer(player);
    // Without tolerances, iOS may seek to any nearby position.
    if (needsSeek) player.seekTo(session.elapsedMs / 1000, 0, 0).catch(console.error);
    playback = {
      startedAtMs: nowMs,
      sampledAtMs: nowMs,
      positionMs: needsSeek ? session.elapsedMs : positionMs,
    };
  }

  return (nowMs) => {
    if (session.phase !== 'running') {
      if (playback) player.pause();
      playback = null;
      return;
    }
    const positionMs = player.currentTime * 1000;
    if (!playback) return startPlayback(nowMs, positionMs);

    const driftMs = positionMs - session.elapsedMs;
    // `playing` cannot tell: on the web it is true even when the browser has refused to play.
    const isAdvancing = positionMs - playback.positionMs > TICK_MS;
    const maxShiftMs = (nowMs - playback.sampledAtMs) * MAX_SLEW_RATE;
    playback = { ...playback, sampledAtMs: nowMs, positionMs };
    if (Math.abs(driftMs) > MAX_FOLLOWED_DRIFT_MS) {
      if (nowMs - playback.startedAtMs >= RESTART_INTERVAL_MS) startPlayback(nowMs, positionMs);
    } else if (isAdvancing && Math.abs(driftMs) > TICK_MS) {
      runner.shiftClock(clamp(driftMs, -maxShiftMs, maxShiftMs));
    }
  };
}
