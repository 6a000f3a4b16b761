import type { SkCanvas, Video } from '@shopify/react-native-skia';

import type { Rect } from '@/core/math/geometry';
import type { Replay } from '@/core/recording/replayLog';
import { getCameraImageRect } from '@/core/session/stage';
import { createSkiaPainter, FILTER_MODE_LINEAR, MIPMAP_MODE_NONE } from '@/overlays/painter/skiaPainter';
import type { SkiaResources } from '@/overlays/painter/skiaResources';
import { drawVideoFrame, type VideoScene } from '@/overlays/video/drawVideoFrame';

import { createFrameReader } from './createFrameReader';
import { getClipTransform } from './getClipTransform';
import type { CreateFrameReader, Manifest } from './types';

const LAYER_SCALE = 2;

interface ComposerSources extends Pick<VideoScene, 'overlay' | 'translate'> {
  manifest: Manifest;
  replay: Replay;
  resources: SkiaResources;
  openVideo(fileName: string): Promise<Video> | Video;
}

export interface FrameComposer {
  frameCount: number;
  /** Resolves to a function that draws the frame in stage units. `frameIndex` must not decrease. */
  prepareFrame(frameIndex: number): Promise<(canvas: SkCanvas) => void>;
  dispose(): void;
}

/** Combines the frames of a raw recording's clips with the replayed game. */
export function createFrameComposer({
  manifest,
  replay,
  resources,
  openVideo,
  ...sources
}: ComposerSources): FrameComposer {
  const { session } = replay;
  const scene = { ...sources, session, appearance: manifest.appearance };
  // After an update has changed the rules, a replay would show a game that was never played.
  const isReplayable = manifest.start.rulesVersion === session.definition.rulesVersion;
  const frames = manifest.clips.flatMap((clip) =>
    clip.frames.map((frame) => ({ ...frame, fileName: clip.fileName })),
  );
  let clip: { fileName: string; video: Video; readImage: ReturnType<CreateFrameReader> } | undefined;

  function closeClip(): void {
    clip?.video.pause();
    clip?.video.dispose();
    clip = undefined;
  }

  return {
    frameCount: frames.length,
    dispose: closeClip,
    async prepareFrame(frameIndex) {
      const { fileName, tickCount, timeMs } = frames[frameIndex];
      if (clip?.fileName !== fileName) {
        closeClip();
        const video = await openVideo(fileName);
        clip = { fileName, video, readImage: createFrameReader(video) };
      }
      const [size, rotationDeg] = [clip.video.size(), clip.video.rotation()];
      const image = await clip.readImage(timeMs);
      if (isReplayable) replay.advanceToTick(tickCount);

      return (canvas) => {
        const painter = createSkiaPainter(resources, canvas, LAYER_SCALE);
        // A decoder's buffer can be padded beyond `size`.
        const source = { x: 0, y: 0, ...size };
        const destination = { x: -size.width / 2, y: -size.height / 2, ...size };
        const drawCameraImage = (rect: Rect): void =>
          painter.withTransform(getClipTransform(size, rotationDeg, rect), () =>
            canvas.drawImageRectOptions(image, source, destination, FILTER_MODE_LINEAR, MIPMAP_MODE_NONE),
          );
        if (isReplayable) drawVideoFrame(painter, scene, drawCameraImage);
        else drawCameraImage(getCameraImageRect(session.stage, session.cameraAspectRatio ?? 1));
      };
    },
  };
}
