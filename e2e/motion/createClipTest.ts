import { join } from 'node:path';

import { getChromiumLaunchOptions } from '@/scripts/chromium';

import { test } from '../support/test';
import { createVideoCameraArguments } from '../support/videoCamera';

/** Returns a `test` whose browser has a recorded clip as its camera, for the real pose model. */
export function createClipTest(clipName: string): typeof test {
  const clipPath = join(process.env.MOTION_DATA_DIRECTORY ?? '', 'clips', clipName);
  return test.extend({
    permissions: ['camera'],
    launchOptions: [
      ({ launchOptions }, provide) =>
        provide({
          ...launchOptions,
          ...getChromiumLaunchOptions(createVideoCameraArguments(['-i', clipPath])),
        }),
      { scope: 'worker' },
    ],
  });
}
