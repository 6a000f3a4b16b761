import type { SkImage } from '@shopify/react-native-skia';

import { pollUntil } from './pollUntil';
import type { CreateFrameReader } from './types';

/** Skia's decoder reads ahead, and at the end of the stream its time falls back to 0. */
export const UNREADABLE_TAIL_MS: number = 500;
/** The first read also decodes the three seconds of the countdown. */
const DECODE_TIMEOUT_MS = 15_000;
const BURST_STEP_COUNT = 16;

/** Android: `seek` reaches only key frames, so this decodes forward. Each `nextImage` is one step. */
export const createFrameReader: CreateFrameReader = (video) => {
  // `nextImage` decodes only while the player of the sound track is playing, wherever that player is.
  video.setVolume(0);
  video.setLooping(true);
  video.play();
  let texture: SkImage | null = null;
  let image: SkImage | null = null;

  // `currentTime` misses a frame that the decoder finishes between two calls, so the calls come in bursts.
  function decodeTowards(targetMs: number): boolean {
    for (let stepIndex = 0; stepIndex < BURST_STEP_COUNT && video.isPlaying(); stepIndex++) {
      texture?.dispose();
      texture = video.nextImage();
      if (texture && video.currentTime() >= targetMs) return true;
    }
    return false;
  }

  return async (timeMs) => {
    const targetMs = Math.min(timeMs, video.duration() - UNREADABLE_TAIL_MS);
    if (image && video.currentTime() >= targetMs) return image;
    const isDecoded = await pollUntil(() => decodeTowards(targetMs), DECODE_TIMEOUT_MS);
    image?.dispose();
    // The texture belongs to this thread's OpenGL context, in which the UI thread cannot draw.
    image = isDecoded && texture ? texture.makeNonTextureImage() : null;
    if (!image) throw new Error(`The decoder delivered no frame for ${targetMs} ms`);
    return image;
  };
};
