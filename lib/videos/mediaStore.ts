/**
 * The operator's remote storage, acting for the signed-in user. A method rejects with the `ApiError`
 * `needs-connection` when it should be retried later; any other rejection is a refusal.
 */
export interface MediaStore {
  /** Resolves to the remote URL. It is repeated after a restart, so it must overwrite. */
  upload(localUri: string, videoId: string): Promise<string>;
  /** Must succeed when there is no such file. */
  remove(videoId: string): Promise<void>;
  /** Called before each playback or download, so the URL may be signed and short-lived. */
  getUrl(videoId: string): Promise<string>;
}
