import { AudioModule } from 'expo-audio';

import type { Microphone, StopCapture } from './types';

async function startCapture(sampleRateHz: number): Promise<StopCapture> {
  const stream = new AudioModule.AudioStream({ sampleRate: sampleRateHz, channels: 1, encoding: 'int16' });
  const chunks: Uint8Array[] = [];
  const subscription = stream.addListener('audioStreamBuffer', ({ data }) =>
    chunks.push(new Uint8Array(data).slice()),
  );

  async function stopCapture(): Promise<Uint8Array[]> {
    subscription.remove();
    stream.stop();
    stream.release();
    return chunks;
  }

  try {
    await stream.start();
  } catch (error) {
    await stopCapture();
    throw error;
  }
  return stopCapture;
}

/** Android: its file recorders write only compressed sound, so this collects the PCM stream. */
export async function openMicrophone(): Promise<Microphone> {
  return { startCapture };
}
