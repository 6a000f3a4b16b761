import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { COCO_KEYPOINT_COUNT } from '@/core/pose/keypoints';
import type { PoseFrame } from '@/core/pose/types';

export interface Trace {
  frames: PoseFrame[];
  playerCount: 1 | 2;
  subjectHeightCm: number;
}

const DEFAULT_HEIGHT_CM = 170;
/** In image sizes. The model places hidden keypoints outside the image, but never this far. */
const MAX_COORDINATE = 20;

const coordinateSchema = z.number().max(MAX_COORDINATE, 'Expected a fraction of the image size, not pixels');

const traceSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  playerCount: z.literal([1, 2]).nullish(),
  subjectHeightCm: z.number().min(50).max(250).nullish(),
  frames: z.array(
    z.object({
      timestampMs: z.number(),
      poses: z.array(
        z.array(z.tuple([coordinateSchema, coordinateSchema, z.number()])).min(COCO_KEYPOINT_COUNT),
      ),
    }),
  ),
});

function parseTrace(text: string): Trace {
  const { data, error } = traceSchema.safeParse(JSON.parse(text));
  if (error) {
    const [{ path, message }] = error.issues;
    throw new Error(`${z.core.toDotPath(path) || 'root'}: ${message}`);
  }
  const aspectRatio = data.width / data.height;
  const frames = data.frames.map(({ timestampMs, poses }, index) => {
    if (index > 0 && timestampMs < data.frames[index - 1].timestampMs) {
      throw new Error(`frames[${index}].timestampMs: ${timestampMs} is earlier than the preceding frame`);
    }
    return {
      timestampMs,
      aspectRatio,
      poses: poses.map((pose) => pose.map(([x, y, score]) => ({ x: x * aspectRatio, y, score }))),
    };
  });
  return {
    frames,
    playerCount: data.playerCount ?? 1,
    subjectHeightCm: data.subjectHeightCm ?? DEFAULT_HEIGHT_CM,
  };
}

/** Reads a trace file, and converts its coordinates from image fractions to image heights. */
export function readTrace(path: string): Trace {
  try {
    // TextDecoder removes a byte order mark.
    return parseTrace(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    throw new Error(`Cannot read trace ${path}: ${(error as Error).message}`, { cause: error });
  }
}
