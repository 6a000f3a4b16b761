// A browser's video files, in one Cache Storage cache per account. For web modules only.
import type { VideoKey } from './types';

const objectUrls = new Map<string, string>();

const getCacheName = (userId: string): string => `videos-${userId}`;
const getPath = ({ userId, videoId }: VideoKey, fileName: string): string =>
  `/${userId}/${videoId}/${fileName}`;

function revokeObjectUrls(pathPrefix: string): void {
  for (const [path, url] of objectUrls) {
    if (!path.startsWith(pathPrefix)) continue;
    URL.revokeObjectURL(url);
    objectUrls.delete(path);
  }
}

export async function storeBlob(key: VideoKey, fileName: string, blob: Blob): Promise<void> {
  const cache = await caches.open(getCacheName(key.userId));
  await cache.put(getPath(key, fileName), new Response(blob));
}

export async function getBlobUrl(key: VideoKey, fileName: string): Promise<string | null> {
  const path = getPath(key, fileName);
  if (!objectUrls.has(path)) {
    const response = await caches.match(path, { cacheName: getCacheName(key.userId) });
    if (response) objectUrls.set(path, URL.createObjectURL(await response.blob()));
  }
  return objectUrls.get(path) ?? null;
}

export async function removeBlob(key: VideoKey, fileName: string): Promise<void> {
  revokeObjectUrls(getPath(key, fileName));
  await (await caches.open(getCacheName(key.userId))).delete(getPath(key, fileName));
}

export async function removeAccountBlobs(userId: string): Promise<void> {
  revokeObjectUrls(`/${userId}/`);
  await caches.delete(getCacheName(userId));
}
