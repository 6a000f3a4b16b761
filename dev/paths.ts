import { join } from 'node:path';

export const DEV_DIRECTORY = __dirname;
export const ROOT_DIRECTORY = join(DEV_DIRECTORY, '..');
/** What `npm run dev` keeps between runs. */
export const DATA_DIRECTORY = join(DEV_DIRECTORY, '.data');
export const MEDIA_DIRECTORY = join(DATA_DIRECTORY, 'media');
