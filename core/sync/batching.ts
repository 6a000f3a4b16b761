export const MAX_UPLOAD_CHANGE_COUNT = 100;
export const MAX_DOWNLOAD_CHANGE_COUNT = 250;
/** In characters of JSON, each of which is at most three bytes of UTF-8. */
const MAX_BATCH_LENGTH = 300_000;

/** Returns the leading items that fit in one call: at least one, so that a large record cannot stall sync. */
export function takeBatch<Item>(items: readonly Item[], getJsonLength: (item: Item) => number): Item[] {
  let totalLength = 0;
  return items.filter((item, index) => {
    totalLength += getJsonLength(item);
    return index === 0 || totalLength <= MAX_BATCH_LENGTH;
  });
}
