import { createTaskQueue } from '@/lib/createTaskQueue';

import type { Microphone } from './types';

export interface SoundTrack extends Omit<Microphone, 'stop'> {
  /** Resolves to undefined for a silent video. */
  stop(): Promise<string | undefined>;
}

/** Runs the microphone's calls in order. Any failure makes the video silent instead of ending it. */
export function startSoundTrack(openMicrophone: () => Promise<Microphone | null>): SoundTrack {
  const enqueueTask = createTaskQueue();
  let microphone: Microphone | null = null;
  let hasFailed = false;

  function runStep<Result>(step: () => Result | Promise<Result>): Promise<Result | undefined> {
    return enqueueTask(async () => {
      try {
        return await step();
      } catch (error) {
        console.warn('Recording sound failed; the video is silent', error);
        hasFailed = true;
        return undefined;
      }
    });
  }

  void runStep(async () => (microphone = await openMicrophone()));
  return {
    resume: () => void runStep(() => microphone?.resume()),
    pause: (videoDurationMs) => void runStep(() => microphone?.pause(videoDurationMs)),
    async stop() {
      const fileName = await runStep(() => microphone?.stop());
      return hasFailed ? undefined : fileName;
    },
  };
}
