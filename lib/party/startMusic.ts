import { createAudioPlayer } from 'expo-audio';
import { AppState } from 'react-native';

import type { TrackId } from '@/core/activities/party/tracks';
import { releasePlayer } from '@/lib/audio/releasePlayer';
import { getServices } from '@/lib/services';
import type { SessionController } from '@/lib/session/sessionController';

import { MUSIC_ASSETS } from './musicAssets';
import { createMusicSynchronizer } from './musicSynchronizer';

/** On Android each reading of the position blocks on the main thread, so it is not read per frame. */
const SYNC_INTERVAL_MS = 200;

/** Loads the track and plays it whenever the session runs. Returns a function that releases it. */
export function startMusic(controller: SessionController, trackId: TrackId): () => void {
  const player = createAudioPlayer(MUSIC_ASSETS[trackId], { keepAudioSessionActive: true });
  const synchronizeMusic = createMusicSynchronizer(controller.runner, player);
  const { getMonotonicTimeMs } = getServices();
  const timer = setInterval(() => {
    controller.update();
    synchronizeMusic(getMonotonicTimeMs());
  }, SYNC_INTERVAL_MS);
  const unsubscribe = controller.snapshotStore.subscribe(({ phase }, previous) => {
    if (phase !== previous.phase) synchronizeMusic(getMonotonicTimeMs());
  });
  // expo-audio resumes the players that it paused for the background, although the session stays paused.
  const appStateSubscription = AppState.addEventListener('change', () => {
    if (controller.session.phase !== 'running') player.pause();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
    appStateSubscription.remove();
    releasePlayer(player);
  };
}
