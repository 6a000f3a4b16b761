import { createURL } from 'expo-linking';

import type { ShortCodeFormat } from '@/core/competition/shortCode';

import { shareText } from './shareText';

/** Opens the share sheet with `message` and the link to `code`. `parseShortCode` accepts the whole text. */
export function shareCodeLink(message: string, code: string, { linkPath }: ShortCodeFormat): Promise<void> {
  return shareText(`${message}\n${createURL(`${linkPath}/${code}`)}`);
}
