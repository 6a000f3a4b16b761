import type { AudioPlayer } from 'expo-audio';

/** iOS throws when it cannot activate the audio session, as during a call. The activity then continues silently. */
export function startPlayer(player: Pick<AudioPlayer, 'play'>): void {
  try {
    player.play();
  } catch (error) {
    console.warn('AudioPlayer.play failed', error);
  }
}
