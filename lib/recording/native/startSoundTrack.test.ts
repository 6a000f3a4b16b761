import { expect, test, vi } from 'vitest';

import { encodeWav } from '@/core/audio/encodeWav';
import { getWavSampleBytes } from '@/core/audio/getWavSampleBytes';

import { SAMPLE_RATE_HZ, startSoundTrack } from './startSoundTrack';

vi.spyOn(console, 'warn').mockImplementation(() => {});

const createCapture =
  (...chunks) =>
  async () =>
    chunks.map((samples) => new Uint8Array(Int16Array.from(samples).buffer));
const readSamples = (wavBytes) => [...new Int16Array(Uint8Array.from(getWavSampleBytes(wavBytes)).buffer)];

/** Plays for four samples, pauses, and plays for three more. */
function recordWithPause(microphone) {
  const soundTrack = startSoundTrack(async () => microphone);
  for (const sampleCount of [4, 7]) {
    soundTrack.resume();
    soundTrack.pause((1000 * sampleCount) / SAMPLE_RATE_HZ);
  }
  return soundTrack.stop();
}

test('each capture ends where its part of the video does, padded or cut at its start', async () => {
  const startCapture = vi
    .fn()
    .mockResolvedValueOnce(createCapture([1], [2, 3]))
    .mockResolvedValueOnce(createCapture([4], [5, 6], [7, 8]));
  expect(readSamples(await recordWithPause({ startCapture }))).toEqual([0, 1, 2, 3, 6, 7, 8]);
});

test('the video is silent without permission', async () => {
  expect(await recordWithPause(null)).toBeNull();
});

test('a microphone that fails is closed and leaves a silent video', async () => {
  const startCapture = vi
    .fn()
    .mockResolvedValueOnce(createCapture([1]))
    .mockRejectedValue(new Error('In a call'));
  const close = vi.fn();
  expect(await recordWithPause({ startCapture, close })).toBeNull();
  expect(close).toHaveBeenCalledOnce();
});

test('the samples of a WAV file are found after a filler chunk', () => {
  const wavBytes = encodeWav(Float32Array.of(1, -1), SAMPLE_RATE_HZ);
  const filler = Buffer.from('FLLR\x05\0\0\0data\0\0', 'latin1');
  expect(readSamples(Buffer.concat([wavBytes.subarray(0, 36), filler, wavBytes.subarray(36)]))).toEqual([
    32_767, -32_767,
  ]);
});
