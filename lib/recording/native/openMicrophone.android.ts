import { AudioModule } from 'expo-audio';

import { BYTES_PER_SAMPLE, encodeWavHeader } from '@/core/audio/encodeWav';
import { MAX_VIDEO_DURATION_SEC } from '@/core/schemas/video';
import { RAW_DIRECTORY_NAME } from '@/lib/videos/fileNames';
import { getVideoFile } from '@/lib/videos/nativePaths';
import type { VideoKey } from '@/lib/videos/types';

import type { Microphone } from './types';

const SOUND_FILE_NAME = `${RAW_DIRECTORY_NAME}/sound.wav`;
const SAMPLE_RATE_HZ = 44_100;

/** Android: the view recorder has no decoder and reads any file as 16-bit mono PCM at 44.1 kHz, so record that. */
export async function openMicrophone(key: VideoKey): Promise<Microphone> {
  const stream = new AudioModule.AudioStream({ sampleRate: SAMPLE_RATE_HZ, channels: 1, encoding: 'int16' });
  const pcmBytes = new Uint8Array(MAX_VIDEO_DURATION_SEC * SAMPLE_RATE_HZ * BYTES_PER_SAMPLE);
  let byteCount = 0;
  let isPaused = true;
  const subscription = stream.addListener('audioStreamBuffer', ({ data }) => {
    if (isPaused) return;
    const bytes = new Uint8Array(data).subarray(0, pcmBytes.length - byteCount);
    pcmBytes.set(bytes, byteCount);
    byteCount += bytes.length;
  });

  return {
    resume() {
      isPaused = false;
      return stream.start();
    },
    pause(videoDurationMs) {
      isPaused = true;
      stream.stop();
      // Trimming or padding to the video's length keeps delays from adding up over pauses.
      const sampleCount = Math.round((videoDurationMs / 1000) * SAMPLE_RATE_HZ);
      byteCount = Math.min(pcmBytes.length, sampleCount * BYTES_PER_SAMPLE);
    },
    async stop() {
      subscription.remove();
      stream.release();
      const file = getVideoFile(key, SOUND_FILE_NAME);
      file.write(encodeWavHeader(byteCount / BYTES_PER_SAMPLE, SAMPLE_RATE_HZ));
      file.write(pcmBytes.slice(0, byteCount), { append: true });
      return SOUND_FILE_NAME;
    },
  };
}
