import type { RawVideo } from './types';

const I420_BYTES_PER_PIXEL = 1.5;

/** Yields the frames as they download. The caller closes each one. */
export async function* readRawVideo({ url, width, height }: RawVideo): AsyncGenerator<VideoFrame> {
  const reader = (await fetch(url)).body!.getReader();
  const frameBytes = new Uint8Array(width * height * I420_BYTES_PER_PIXEL);
  let filledByteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    for (let offset = 0; offset < chunk.value.length;) {
      const bytes = chunk.value.subarray(offset, offset + frameBytes.length - filledByteCount);
      frameBytes.set(bytes, filledByteCount);
      offset += bytes.length;
      filledByteCount = (filledByteCount + bytes.length) % frameBytes.length;
      if (filledByteCount > 0) continue;
      yield new VideoFrame(frameBytes, {
        format: 'I420',
        codedWidth: width,
        codedHeight: height,
        timestamp: 0,
      });
    }
  }
}
