import { getVideoDurationSec } from '@/core/recording/limits';
import type { AccountDatabase } from '@/lib/db/accountDatabase';
import { saveRecord } from '@/lib/db/recordStore';
import type { SessionController } from '@/lib/session/sessionController';
import type { SessionEnding } from '@/lib/session/sessionSaver';
import { deleteVideo } from '@/lib/videos/deleteVideo';
import { updateLocalVideo } from '@/lib/videos/videoStore';

import type { RecordingResult } from './types';

/** Lists a stopped recording in Videos. It is linked to its session once that is saved, or discarded with it. */
export async function storeRecording(
  database: AccountDatabase,
  { id: videoId, endingStore }: Pick<SessionController, 'id' | 'endingStore'>,
  result: RecordingResult | null,
): Promise<void> {
  if (!result) return deleteVideo(database, videoId);
  const durationSec = getVideoDurationSec(result.durationMs);
  await updateLocalVideo(database, videoId, { state: result.state, durationSec });

  function applyEnding(ending: SessionEnding | null): void {
    if (ending?.status === 'discarded') deleteVideo(database, videoId).catch(console.warn);
    if (ending?.status === 'saved')
      saveRecord('session', { ...ending.record, videoId }, database).catch(console.warn);
  }

  applyEnding(endingStore.getState());
  endingStore.subscribe(applyEnding);
}
