import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { SoundName } from '@/core/session/sounds';
import { getPreferences } from '@/lib/preferences';

import { releasePlayer } from './releasePlayer';
import { SOUND_ASSETS } from './soundAssets';
import { startPlayer } from './startPlayer';

const players = new Map<SoundName, AudioPlayer>();
const loadedPlayers = new WeakSet<AudioPlayer>();

/** Cues play with the silent switch on, and over the user's own music. */
export function configureAudio({ allowsRecording = false } = {}): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers', allowsRecording });
}

/** Plays the sound as soon as it has loaded. One that cannot load, as in an offline browser, stays silent. */
function openPlayer(name: SoundName): AudioPlayer {
  // Deactivating the iOS audio session after each cue would interrupt speech and recording.
  const player = createAudioPlayer(SOUND_ASSETS[name], { keepAudioSessionActive: true });
  const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded }) => {
    if (!isLoaded || players.get(name) !== player) return;
    subscription.remove();
    loadedPlayers.add(player);
    startPlayer(player);
  });
  return player;
}

export async function playSoundEffect(name: SoundName): Promise<void> {
  if (!getPreferences().isSoundEnabled) return;
  const player = players.get(name) ?? openPlayer(name);
  players.set(name, player);
  if (!loadedPlayers.has(player)) return;
  await player.seekTo(0);
  if (players.get(name) === player) startPlayer(player);
}

/** Android limits the number of audio tracks, so each activity releases those that it opened. */
export function releaseSoundEffects(): void {
  players.forEach(releasePlayer);
  players.clear();
}
