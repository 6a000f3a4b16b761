import { clamp } from '@/core/math/scalar';

const HEADER_BYTE_COUNT = 44;
export const BYTES_PER_SAMPLE = 2;

/** Returns what precedes the samples in a mono 16-bit PCM WAV file. */
export function encodeWavHeader(sampleCount: number, sampleRateHz: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  const writeText = (offset: number, text: string): void =>
    bytes.set(
      Array.from(text, (character) => character.charCodeAt(0)),
      offset,
    );
  writeText(0, 'RIFF');
  view.setUint32(4, HEADER_BYTE_COUNT + sampleCount * BYTES_PER_SAMPLE - 8, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeText(36, 'data');
  view.setUint32(40, sampleCount * BYTES_PER_SAMPLE, true);
  return bytes;
}

/** Encodes mono `samples` in [-1, 1] as a 16-bit PCM WAV file. */
export function encodeWav(samples: Float32Array, sampleRateHz: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + samples.length * BYTES_PER_SAMPLE);
  const view = new DataView(bytes.buffer);
  bytes.set(encodeWavHeader(samples.length, sampleRateHz));
  samples.forEach((sample, index) =>
    view.setInt16(HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE, clamp(sample, -1, 1) * 32_767, true),
  );
  return bytes;
}
