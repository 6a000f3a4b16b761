const FIRST_CHUNK_OFFSET = 12;
const CHUNK_HEADER_BYTE_COUNT = 8;

/** Returns the body of a WAV file's `data` chunk. Apple's recorder puts a filler chunk before it. */
export function getWavSampleBytes(wavBytes: Uint8Array): Uint8Array {
  const view = new DataView(wavBytes.buffer, wavBytes.byteOffset, wavBytes.byteLength);
  for (let offset = FIRST_CHUNK_OFFSET; offset + CHUNK_HEADER_BYTE_COUNT <= wavBytes.length;) {
    const chunkId = String.fromCharCode(...wavBytes.subarray(offset, offset + 4));
    const byteCount = view.getUint32(offset + 4, true);
    offset += CHUNK_HEADER_BYTE_COUNT;
    if (chunkId === 'data') return wavBytes.subarray(offset, offset + byteCount);
    offset += byteCount + (byteCount % 2);
  }
  throw new Error('wavBytes has no data chunk');
}
