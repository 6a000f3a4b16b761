import type { AudioPlayer } from 'expo-audio';

/** Without `remove`, Android's audio module keeps the released player for the life of the app. */
export function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}
