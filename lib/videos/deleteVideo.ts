import type { AccountDatabase } from '@/lib/db/accountDatabase';

import { VIDEO_FILES } from './videoFiles';
import { deleteVideoEntry } from './videoStore';

/** The files go first: after an interruption, a listed video can be deleted again, and an unlisted file cannot. */
export async function deleteVideo(database: AccountDatabase, videoId: string): Promise<void> {
  await VIDEO_FILES.removeVideo({ userId: database.userId, videoId });
  await deleteVideoEntry(database, videoId);
}
