import { speak, stop } from 'expo-speech';
import i18next from 'i18next';
import { Platform } from 'react-native';

import { getPreferences } from '@/lib/preferences';

/** Interrupts the current utterance, because a queued prompt would be outdated. */
export async function speakText(text: string): Promise<void> {
  if (!getPreferences().isVoiceEnabled) return;
  await stop();
  // Android takes the whole tag as a language code, and replaces an unknown one with the device's language.
  const language = Platform.OS === 'android' ? i18next.language.split('-')[0] : i18next.language;
  speak(text, { language });
}

export function stopSpeech(): Promise<void> {
  return stop();
}
