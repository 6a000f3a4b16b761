import { useEffect } from 'react';

import type { Orientation } from '@/core/activities/types';
import { configureAudio, releaseSoundEffects } from '@/lib/audio/soundEffects';
import { speakText, stopSpeech } from '@/lib/audio/speech';

import { useOrientationLock } from './useOrientationLock';

/** Holds the screen orientation and the audio session while an activity is open, and speaks its how-to. */
export function useActivityEnvironment(orientation: Orientation, howToText: string): void {
  useOrientationLock(orientation);

  useEffect(() => {
    void configureAudio().then(() => speakText(howToText));
    return () => {
      void stopSpeech();
      releaseSoundEffects();
    };
  }, [howToText]);
}
