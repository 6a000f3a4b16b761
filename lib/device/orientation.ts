import { lockAsync, OrientationLock } from 'expo-screen-orientation';

const LOCKS = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  any: OrientationLock.DEFAULT,
};

/** The app is in portrait, except on screens that use the camera. */
export function lockOrientation(orientation: keyof typeof LOCKS): Promise<void> {
  return lockAsync(LOCKS[orientation]);
}
