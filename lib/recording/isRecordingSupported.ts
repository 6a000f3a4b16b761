export function isRecordingSupported(): boolean {
  return true;
}
