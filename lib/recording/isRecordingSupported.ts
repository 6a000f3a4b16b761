import { Platform } from 'react-native';

/** Skia's video decoder calls `Image.getHardwareBuffer`, which came with Android 9. */
const MIN_ANDROID_API_LEVEL = 28;

export function isRecordingSupported(): boolean {
  return Platform.OS !== 'android' || Platform.Version >= MIN_ANDROID_API_LEVEL;
}
