// A browser's video files, in one Cache Storage cache per account. For web modules only.

const objectUrls = new Map();
const getCacheName = (userId) => `videos-${userId}`;
const getPath = ({ userId, videoId }, fileName) => `/${userId}/${videoId}/${fileName}`;

function revokeObjectUrls(pathPrefix) {
  for (const [path, url] of objectUrls) {
    if (!path.startsWith(pathPrefix)) continue;
    URL.revokeObjectURL(url);
    objectUrls.delete(path);
  }
}

export async function storeBlob(key, fileName, blob) {
  const cache = await caches.open(getCacheName(key.userId));
  await cache.put(getPath(key, fileName), new Response(blob));
}

export async function getBlobUrl(key, fileName) {
  const path = getPath(key, fileName);
  if (!objectUrls.has(path)) {
    const response = await caches.match(path, { cacheName: getCacheName(key.userId) });
    if (response) objectUrls.set(path, URL.createObjectURL(await response.blob()));
  }
  return objectUrls.get(path) ?? null;
}

export async function removeBlob(key, fileName) {
  revokeObjectUrls(getPath(key, fileName));
  await (await caches.open(getCacheName(key.userId))).delete(getPath(key, fileName));
}

export async function removeAccountBlobs(userId) {
  revokeObjectUrls(`/${userId}/`);
  await caches.delete(getCacheName(userId));
}
