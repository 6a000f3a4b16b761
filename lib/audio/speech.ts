import { speak, stop } from 'expo-speech';
import i18next from 'i18next';

import { getPreferences } from '@/lib/preferences';

/** Replaces whatever is being spoken, because a late prompt is a wrong prompt. */
export async function speakText(text: string): Promise<void> {
  if (!getPreferences().isVoiceEnabled) return;
  await stop();
  speak(text, { language: i18next.language });
}

export function stopSpeech(): Promise<void> {
  return stop();
}
