import { BYTES_PER_SAMPLE, encodeWavHeader } from '@/core/audio/encodeWav';
import { createTaskQueue } from '@/lib/createTaskQueue';

import type { Microphone, StopCapture } from './types';

/** On Android the view recorder has no decoder, and reads any sound file as 16-bit mono PCM at this rate. */
export const SAMPLE_RATE_HZ = 44_100;

export interface SoundTrack {
  resume(): void;
  /** `videoDurationMs` is the length of the video so far. */
  pause(videoDurationMs: number): void;
  /** Call it while paused. Resolves to a WAV file as long as the video, or to null for a silent video. */
  stop(): Promise<Uint8Array | null>;
}

interface Capture {
  chunks: Uint8Array[];
  /** The video's position when the capture stopped, in bytes of PCM. */
  endOffset: number;
}

/** A microphone starts late and stops on time, so each capture is aligned at its end, and padded or cut. */
function assembleWav(captures: Capture[]): Uint8Array {
  const byteCount = captures[captures.length - 1].endOffset;
  const header = encodeWavHeader(byteCount / BYTES_PER_SAMPLE, SAMPLE_RATE_HZ);
  const bytes = new Uint8Array(header.length + byteCount);
  bytes.set(header);
  captures.forEach(({ chunks, endOffset }, index) => {
    const startOffset = captures[index - 1]?.endOffset ?? 0;
    let offset = endOffset;
    for (const chunk of [...chunks].reverse()) {
      const length = Math.min(chunk.length, offset - startOffset);
      offset -= length;
      bytes.set(chunk.subarray(chunk.length - length), header.length + offset);
    }
  });
  return bytes;
}

/** The microphone is closed during pauses. Any failure makes the video silent instead of ending it. */
export function startSoundTrack(openMicrophone: () => Promise<Microphone | null>): SoundTrack {
  const enqueueTask = createTaskQueue();
  const captures: Capture[] = [];
  let microphone: Microphone | null = null;
  let stopCapture: StopCapture | undefined;
  let hasFailed = false;

  async function runStep(step: () => Promise<unknown>): Promise<void> {
    try {
      await enqueueTask(step);
    } catch (error) {
      console.warn('Recording sound failed; the video is silent', error);
      hasFailed = true;
    }
  }

  async function storeCapture(videoDurationMs: number): Promise<void> {
    const chunks = stopCapture?.();
    stopCapture = undefined;
    const endOffset = Math.round((videoDurationMs / 1000) * SAMPLE_RATE_HZ) * BYTES_PER_SAMPLE;
    if (chunks) captures.push({ chunks: await chunks, endOffset });
  }

  void runStep(async () => (microphone = await openMicrophone()));
  return {
    resume: () => void runStep(async () => (stopCapture = await microphone?.startCapture(SAMPLE_RATE_HZ))),
    pause: (videoDurationMs) => void runStep(() => storeCapture(videoDurationMs)),
    async stop() {
      await runStep(async () => microphone?.close?.());
      return hasFailed || captures.length === 0 ? null : assembleWav(captures);
    },
  };
}
