import { SILENT_MIME_TYPE } from './web/createMediaRecorder';

/** Firefox cannot encode MP4. */
export function isRecordingSupported(): boolean {
  return MediaRecorder.isTypeSupported(SILENT_MIME_TYPE);
}
