import { lockAsync, OrientationLock } from 'expo-screen-orientation';

/** The app is in portrait, except while an activity asks for landscape. */
export function lockOrientation(orientation: 'portrait' | 'landscape'): Promise<void> {
  return lockAsync(orientation === 'portrait' ? OrientationLock.PORTRAIT_UP : OrientationLock.LANDSCAPE);
}
