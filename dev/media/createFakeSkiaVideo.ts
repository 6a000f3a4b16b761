import { Skia, type SkImage, type Video } from '@shopify/react-native-skia';

const FRAME_INTERVAL_MS = 1000 / 30;
const DURATION_MS = 6000;

/** Grey, with a strip along the upright image's bottom whose red value is `frameIndex`. */
function drawFrame(frameIndex: number, isSideways: boolean): SkImage {
  const surface = (isSideways ? Skia.Surface.Make(64, 48) : Skia.Surface.Make(48, 64))!;
  const paint = Skia.Paint();
  paint.setColor(Float32Array.of(frameIndex / 255, 0, 0, 1));
  surface.getCanvas().clear(Skia.Color('#808080'));
  surface
    .getCanvas()
    .drawRect({ x: isSideways ? 48 : 0, y: isSideways ? 0 : 48, width: 64, height: 64 }, paint);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return Object.assign(image, { makeNonTextureImage: () => drawFrame(frameIndex, isSideways) });
}

/** For tests. It follows RNSkAppleVideo.mm and RNSkVideo.java: one seeks exactly, and the other only steps. */
export function createFakeSkiaVideo(platform: string): Partial<Video> {
  const isAndroid = platform === 'android';
  let frameIndex = -1;
  let isPlaying = false;
  return {
    duration: () => DURATION_MS,
    size: () => (isAndroid ? { width: 64, height: 48 } : { width: 48, height: 64 }),
    rotation: () => (isAndroid ? 90 : 0),
    currentTime: () => Math.max(0, frameIndex) * FRAME_INTERVAL_MS,
    isPlaying: () => isPlaying,
    play: () => setTimeout(() => (isPlaying = true)),
    pause: () => (isPlaying = false),
    seek: (timeMs) => setTimeout(() => (frameIndex = isAndroid ? 0 : Math.floor(timeMs / FRAME_INTERVAL_MS))),
    nextImage() {
      if (isAndroid && isPlaying) frameIndex += 1;
      return frameIndex < 0 ? null : drawFrame(frameIndex, isAndroid);
    },
    setLooping: () => undefined,
    setVolume: () => undefined,
    dispose: () => undefined,
  };
}
