import { isCameraActive } from '@/core/session/selectors';
import type { Session } from '@/core/session/types';
import { playSoundEffect } from '@/lib/audio/soundEffects';
import { speakText } from '@/lib/audio/speech';

import type { SessionSnapshot } from './sessionSnapshot';
import { translateMessage } from './translateMessage';

/** A framing hint is spoken once it has been stable for this long, and repeated while it lasts. */
const STATUS_DELAY_MS = 1200;
const STATUS_REPEAT_INTERVAL_MS = 8000;
const MAX_STATUS_REPEAT_COUNT = 3;
/** Leaves time for the spoken how-to at the start of Setup. */
const INITIAL_SILENCE_MS = 7000;

/** Plays and removes the queued cues: each distinct sound once, and the latest sentence. */
export function playAudioCues(session: Session): void {
  const cues = session.audioCues.splice(0);
  const sounds = new Set(cues.flatMap((cue) => (cue.type === 'sound' ? [cue.sound] : [])));
  sounds.forEach((sound) => void playSoundEffect(sound));
  const speechCue = cues.findLast((cue) => cue.type === 'speech');
  if (speechCue) void speakText(translateMessage(speechCue.message));
}

/** Returns a function that receives every snapshot, and speaks its status text when due. */
export function createStatusSpeaker(session: Session): (snapshot: SessionSnapshot) => void {
  let status = { text: '', dueMs: 0, repeatCount: 0 };
  return ({ statusText, isFramed, needsPlacementAdvice }) => {
    // Rules decide for themselves whether their hints are spoken.
    const text = session.hint && session.phase === 'running' ? '' : statusText;
    if (text !== status.text) status = { text, dueMs: session.clockMs + STATUS_DELAY_MS, repeatCount: 0 };
    const isDue = session.clockMs >= Math.max(status.dueMs, INITIAL_SILENCE_MS);
    if (text === '' || !isDue || status.repeatCount >= MAX_STATUS_REPEAT_COUNT || !isCameraActive(session))
      return;
    // A player who could not follow the hint stands too far away to read the advice.
    const isAdviceDue = needsPlacementAdvice && !isFramed && status.repeatCount === 1;
    status = {
      text,
      dueMs: session.clockMs + STATUS_REPEAT_INTERVAL_MS,
      repeatCount: status.repeatCount + 1,
    };
    void speakText(isAdviceDue ? translateMessage({ key: 'activity.setup.placementAdvice' }) : text);
  };
}
