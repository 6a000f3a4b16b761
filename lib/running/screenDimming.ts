import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

const DIMMED_BRIGHTNESS = 0.05;

/** Android dims only this app's window and needs no permission for it; iOS would dim the whole device. */
export async function setScreenDimmed(isDimmed: boolean): Promise<void> {
  if (Platform.OS !== 'android') return;
  await (isDimmed ? setBrightnessAsync(DIMMED_BRIGHTNESS) : restoreSystemBrightnessAsync());
}
