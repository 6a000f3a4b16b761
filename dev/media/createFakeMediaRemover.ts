import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { MediaRemover } from '@/functions/dependencies';

export function createFakeMediaRemover(mediaDirectory: string): MediaRemover {
  return { removeUserMedia: (userId) => rm(join(mediaDirectory, userId), { recursive: true, force: true }) };
}
