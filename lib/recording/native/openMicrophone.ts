import { AudioModule, AudioQuality, IOSOutputFormat } from 'expo-audio';
import { File } from 'expo-file-system';

import { getWavSampleBytes } from '@/core/audio/getWavSampleBytes';
import { configureAudio } from '@/lib/audio/soundEffects';

import type { Microphone, StopCapture } from './types';

const BITS_PER_SAMPLE = 16;
const WAV_OPTIONS = {
  extension: '.wav',
  numberOfChannels: 1,
  outputFormat: IOSOutputFormat.LINEARPCM,
  audioQuality: AudioQuality.MAX,
  linearPCMBitDepth: BITS_PER_SAMPLE,
  linearPCMIsBigEndian: false,
  linearPCMIsFloat: false,
};

/** A recorder is never left paused, because expo-audio resumes every one when the app returns to the foreground. */
async function startCapture(sampleRateHz: number): Promise<StopCapture> {
  const recorder = new AudioModule.AudioRecorder({
    ...WAV_OPTIONS,
    sampleRate: sampleRateHz,
    bitRate: sampleRateHz * BITS_PER_SAMPLE,
  });
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    recorder.release();
    throw error;
  }
  return async () => {
    const file = new File(recorder.uri!);
    await recorder.stop().finally(() => recorder.release());
    return [getWavSampleBytes(await file.bytes().finally(() => file.delete()))];
  };
}

/**
 * iOS: records in the audio session that plays the cues. VisionCamera's microphone would reconfigure that
 * session, and expo-audio's PCM stream would mute it.
 */
export async function openMicrophone(): Promise<Microphone> {
  await configureAudio({ allowsRecording: true });
  return { startCapture, close: configureAudio };
}
