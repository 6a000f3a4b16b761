import { join } from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/paths';
import type { ServerContext } from '@/functions/context';
import { publishContent } from '@/scripts/operator/publishContent';
import { readContentFiles } from '@/scripts/operator/readContentFiles';

import { createSampleEvents } from './sampleEvents';

export async function seedContent({ firestore, getNowMs }: ServerContext): Promise<void> {
  const files = readContentFiles(join(ROOT_DIRECTORY, 'content')).map((file) =>
    file.type === 'events'
      ? { ...file, entries: [...createSampleEvents(getNowMs()), ...file.entries] }
      : file,
  );
  await publishContent(firestore, files);
}
