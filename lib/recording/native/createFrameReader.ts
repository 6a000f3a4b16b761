import type { SkImage } from '@shopify/react-native-skia';

import { clamp } from '@/core/math/scalar';
import { VIDEO_FRAME_INTERVAL_MS } from '@/core/recording/limits';

import { pollUntil } from './pollUntil';
import type { CreateFrameReader } from './types';

/** How much longer than its last needed frame a clip must be. */
export const UNREADABLE_TAIL_MS: number = 0;
const FIRST_SEEK_TIMEOUT_MS = 5000;
const SEEK_TIMEOUT_MS = 250;
const MAX_IMAGE_AGE_MS = 5000;

/** iOS: a paused player seeks exactly, and its images already belong to the UI thread's GPU context. */
export const createFrameReader: CreateFrameReader = (video) => {
  let image: SkImage | null = null;

  return async (timeMs) => {
    // A seek to the current position, which starts at 0, delivers no image.
    const targetMs = clamp(timeMs, 2 * VIDEO_FRAME_INTERVAL_MS, video.duration() - VIDEO_FRAME_INTERVAL_MS);
    const previousMs = video.currentTime();
    // `timeMs` is rounded, so consecutive frames can be only 33 ms apart.
    if (image && targetMs - previousMs < Math.floor(VIDEO_FRAME_INTERVAL_MS)) return image;
    video.seek(targetMs);
    // Where the camera dropped a frame, no new image arrives and the previous one is repeated.
    await pollUntil(
      () => video.currentTime() !== previousMs,
      image ? SEEK_TIMEOUT_MS : FIRST_SEEK_TIMEOUT_MS,
    );
    image?.dispose();
    image = video.nextImage();
    if (!image || targetMs - video.currentTime() > MAX_IMAGE_AGE_MS)
      throw new Error(`The decoder delivered no frame for ${targetMs} ms`);
    return image;
  };
};
