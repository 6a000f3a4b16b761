import type { SkImage, Video } from '@shopify/react-native-skia';

import type { ReplayStart } from '@/core/recording/replayLog';
import type { Appearance } from '@/overlays/types';

/** One frame of the exported video: the game after `tickCount`, over the clip's image at `timeMs`. */
export interface ClipFrame {
  tickCount: number;
  timeMs: number;
}

/** The camera's file from one countdown to the next pause. */
interface Clip {
  fileName: string;
  frames: ClipFrame[];
}

/** Describes a raw recording. It lists only files that were closed successfully. */
export interface Manifest {
  start: ReplayStart;
  appearance: Appearance;
  clips: Clip[];
  hasSound: boolean;
}

export interface ClipRecorder {
  /** The monotonic time of the file's first frame. */
  startTimeMs: number;
  /** Resolves once the file is complete. */
  stop(): Promise<void>;
}

/** Resolves to consecutive chunks of mono 16-bit PCM. */
export type StopCapture = () => Promise<Uint8Array[]>;

export interface Microphone {
  startCapture(sampleRateHz: number): Promise<StopCapture>;
  close?(): Promise<void>;
}

/** The phone's side of a raw recording. File names are relative to the video's directory. */
export interface RecordingDevice {
  startClip(fileName: string, onError: (error: unknown) => void): Promise<ClipRecorder>;
  /** Resolves to null without permission. */
  openMicrophone(): Promise<Microphone | null>;
  appendToLog(text: string): void;
  writeSound(wavBytes: Uint8Array): void;
  writeManifest(manifest: Manifest): void;
}

/** Returns a reader of `video`'s image at a time. Times must not decrease. */
export type CreateFrameReader = (video: Video) => (timeMs: number) => Promise<SkImage>;
