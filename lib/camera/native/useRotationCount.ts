import { addOrientationChangeListener } from 'expo-screen-orientation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * Counts the screen rotations after which `<Camera>` must be remounted. On iOS, VisionCamera reads the
 * interface orientation only when it mounts or the device is turned, so it misses `lockOrientation`.
 */
export function useRotationCount(): number {
  const [rotationCount, setRotationCount] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const subscription = addOrientationChangeListener(() => setRotationCount((count) => count + 1));
    return () => subscription.remove();
  }, []);
  return rotationCount;
}
