import type { Rect, Size } from '@/core/math/geometry';

import { projectToBuffer } from './cameraImage';
import { MODEL_INPUTS } from './models';
import { projectFromRoi } from './roi';
import type { CameraImage, InferenceJob } from './types';

const BYTES_PER_PIXEL = 4;

/** A model's input has a fixed size. This holds a whole 960x540 frame; a larger window loses rows. */
export const WINDOW_CAPACITY_PX = 2 ** 19;
export const WINDOW_CAPACITY_BYTES = WINDOW_CAPACITY_PX * BYTES_PER_PIXEL;

/** The crop model clamps coordinates with a ReLU6 activation, so they are scaled to span [0, 6]. */
const CLAMP_LIMIT = 6;

export type TensorData = Uint8Array<ArrayBuffer> | Float32Array<ArrayBuffer>;

/** Returns the buffer pixels that are both visible to the job and within the bounding box of its region. */
function getWindowRect(image: CameraImage, { roi, visibleRange }: InferenceJob): Rect {
  'worklet';
  const corners = [0, 1, 2, 3].map((index) =>
    projectToBuffer(image, projectFromRoi(roi, index % 2, index >> 1)),
  );
  const start = projectToBuffer(image, { x: visibleRange.minX, y: 0 });
  const end = projectToBuffer(image, { x: visibleRange.maxX, y: 1 });
  const getInterval = (axis: 'x' | 'y', lengthPx: number): [first: number, length: number] => {
    const values = corners.map((corner) => corner[axis]);
    const first = Math.floor(Math.max(0, Math.min(...values), Math.min(start[axis], end[axis])));
    const last = Math.ceil(Math.min(lengthPx, Math.max(...values), Math.max(start[axis], end[axis])));
    return [first, Math.max(0, last - first)];
  };
  const [x, width] = getInterval('x', image.width);
  const [y, height] = getInterval('y', image.height);
  return { x, y, width, height };
}

/** Copies `rect` with a black border of one pixel, on which samples outside it land. Returns the copy's size. */
function copyWindow(image: CameraImage, rect: Rect, windowBytes: Uint8Array): Size {
  'worklet';
  const width = rect.width + 2;
  const rowCount = Math.min(rect.height, Math.floor(WINDOW_CAPACITY_PX / width) - 2);
  const imageBytes = new Uint8Array(image.buffer);
  for (let row = 0; row < rowCount; row++) {
    const imageRow = rect.y + Math.floor(((row + 0.5) * rect.height) / rowCount);
    const sourceIndex = imageRow * image.bytesPerRow + rect.x * BYTES_PER_PIXEL;
    const targetIndex = ((row + 1) * width + 1) * BYTES_PER_PIXEL;
    windowBytes.fill(0, targetIndex - 2 * BYTES_PER_PIXEL, targetIndex);
    windowBytes.set(
      imageBytes.subarray(sourceIndex, sourceIndex + rect.width * BYTES_PER_PIXEL),
      targetIndex,
    );
  }
  windowBytes.fill(0, 0, width * BYTES_PER_PIXEL);
  windowBytes.fill(
    0,
    ((rowCount + 1) * width - 1) * BYTES_PER_PIXEL,
    (rowCount + 2) * width * BYTES_PER_PIXEL,
  );
  return { width, height: rowCount + 2 };
}

/**
 * Returns the inputs with which the crop model (scripts/prepare/buildCropModel.ts) turns the job's
 * region of `image` into upright, unmirrored RGB. Overwrites `windowBytes`, which is the first of them.
 */
export function createCropInputs(
  image: CameraImage,
  job: InferenceJob,
  windowBytes: Uint8Array<ArrayBuffer>,
): TensorData[] {
  'worklet';
  const { sizePx, blackValue } = MODEL_INPUTS[job.model];
  const rect = getWindowRect(image, job);
  const { width, height } = copyWindow(image, rect, windowBytes);
  const scales = new Float32Array([(width - 0.5) / CLAMP_LIMIT, (height - 0.5) / CLAMP_LIMIT]);
  const rowsPerImageRow = (height - 2) / Math.max(1, rect.height);

  const [origin, right, below] = [
    [0, 0],
    [1, 0],
    [0, 1],
  ].map(([column, row]) => {
    const { x, y } = projectToBuffer(
      image,
      projectFromRoi(job.roi, (column + 0.5) / sizePx, (row + 0.5) / sizePx),
    );
    return { x: (x - rect.x + 1) / scales[0], y: ((y - rect.y) * rowsPerImageRow + 1) / scales[1] };
  });
  const rowOrigins = new Float32Array(2 * sizePx);
  const columnOffsets = new Float32Array(2 * sizePx);
  for (let index = 0; index < sizePx; index++) {
    rowOrigins[index] = origin.x + index * (below.x - origin.x);
    rowOrigins[sizePx + index] = origin.y + index * (below.y - origin.y);
    columnOffsets[index] = index * (right.x - origin.x);
    columnOffsets[sizePx + index] = index * (right.y - origin.y);
  }

  const channelWeights = new Float32Array(3 * BYTES_PER_PIXEL);
  ['r', 'g', 'b'].forEach((channel, index) => {
    channelWeights[index * BYTES_PER_PIXEL + image.channelOrder.indexOf(channel)] = (1 - blackValue) / 255;
  });
  return [windowBytes, rowOrigins, columnOffsets, scales, new Float32Array([1, width]), channelWeights];
}
