import { AudioModule, RecordingPresets } from 'expo-audio';
import { File } from 'expo-file-system';

import { configureAudio } from '@/lib/audio/soundEffects';
import { RAW_DIRECTORY_NAME } from '@/lib/videos/fileNames';
import { getVideoFile } from '@/lib/videos/nativePaths';
import type { VideoKey } from '@/lib/videos/types';

import type { Microphone } from './types';

const SOUND_FILE_NAME = `${RAW_DIRECTORY_NAME}/sound.m4a`;

/**
 * iOS: one AAC file, recorded in the audio session that plays the cues. VisionCamera's own microphone would
 * reconfigure that session, and expo-audio's PCM stream would mute it.
 */
export async function openMicrophone(key: VideoKey): Promise<Microphone> {
  const preset = RecordingPresets.HIGH_QUALITY;
  await configureAudio({ allowsRecording: true });
  const recorder = new AudioModule.AudioRecorder({ ...preset, ...preset.ios, numberOfChannels: 1 });

  async function releaseMicrophone(): Promise<void> {
    recorder.release();
    await configureAudio();
  }

  async function storeSound(): Promise<string> {
    const { uri } = recorder;
    await recorder.stop();
    if (!uri) throw new Error('AudioRecorder.uri is null');
    await new File(uri).move(getVideoFile(key, SOUND_FILE_NAME));
    return SOUND_FILE_NAME;
  }

  try {
    await recorder.prepareToRecordAsync();
  } catch (error) {
    await releaseMicrophone();
    throw error;
  }
  return {
    resume: () => recorder.record(),
    pause: () => recorder.pause(),
    stop: () => storeSound().finally(releaseMicrophone),
  };
}
