export const VIDEO_FILE_NAME = 'hopcade.mp4';
export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';

/** What a phone keeps until the export has succeeded. */
export const RAW_DIRECTORY_NAME = 'raw';
export const MANIFEST_FILE_NAME = `${RAW_DIRECTORY_NAME}/manifest.json`;
export const REPLAY_LOG_FILE_NAME = `${RAW_DIRECTORY_NAME}/replay.jsonl`;
export const SOUND_FILE_NAME = `${RAW_DIRECTORY_NAME}/sound.wav`;

export function getClipFileName(clipIndex: number): string {
  return `${RAW_DIRECTORY_NAME}/clip${clipIndex}.mp4`;
}
