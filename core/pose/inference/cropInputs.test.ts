import { afterAll, expect, it } from 'vitest';

import { createBitmap } from '@/dev/pose/createCameraFrame';
import { createNodeRuntime } from '@/dev/pose/createNodeRuntime';

import { createCropInputs, WINDOW_CAPACITY_BYTES } from './cropInputs';
import { MODEL_INPUTS } from './models';
import { projectFromRoi } from './roi';

const runtime = createNodeRuntime();
const models = await runtime.loadPoseModels();
afterAll(runtime.terminate);

/** Red encodes x, green encodes y, and blue is full. */
function createGradientImage(width, height) {
  const { pixels } = createBitmap(
    { width, height },
    (x, y) => 0xffff0000 + (Math.round((255 * y) / height) << 8) + Math.round((255 * x) / width),
  );
  const layout = { bytesPerRow: width * 4, channelOrder: 'rgba', rotationDeg: 0, isMirrored: false };
  return { buffer: pixels.buffer, width, height, ...layout };
}

const CENTER_ROI = { x: 0.6, y: 0.5, size: 0.6, rotationRad: 0 };

it.each([
  ['an upright region', {}],
  ['a rotated region', { roi: { ...CENTER_ROI, rotationRad: 1.1 } }],
  ['a region larger than the image', { roi: { ...CENTER_ROI, size: 2.5, rotationRad: -0.4 } }],
  ['a region outside the image', { roi: { ...CENTER_ROI, x: 5, y: -3 } }],
  ['a region that is partly hidden', { visibleRange: { minX: 0.5, maxX: 0.7 } }],
  ["a region in the detector's value range", { model: 'detector', roi: { ...CENTER_ROI, size: 1.5 } }],
  ['a frame larger than the window', { width: 1920, height: 1440, roi: { ...CENTER_ROI, size: 1.5 } }],
])('samples %s', (_, { width = 640, height = 480, ...overrides }) => {
  const aspectRatio = width / height;
  const job = {
    model: 'landmark',
    roi: CENTER_ROI,
    visibleRange: { minX: 0, maxX: aspectRatio },
    ...overrides,
  };
  const { minX, maxX } = job.visibleRange;
  const { sizePx, blackValue } = MODEL_INPUTS[job.model];
  // White stands for the pixels of an earlier frame.
  const windowBytes = new Uint8Array(WINDOW_CAPACITY_BYTES).fill(255);
  const inputs = createCropInputs(createGradientImage(width, height), job, windowBytes);
  const crop = new Float32Array(models[job.model].crop.runSync(inputs.map(({ buffer }) => buffer))[0]);

  let maxError = 0;
  for (let index = 0; index < sizePx ** 2; index++) {
    const [column, row] = [index % sizePx, Math.floor(index / sizePx)];
    const { x, y } = projectFromRoi(job.roi, (column + 0.5) / sizePx, (row + 0.5) / sizePx);
    const edgeDistance = Math.min(x - minX, maxX - x, y, 1 - y);
    if (Math.abs(edgeDistance) < 0.005) continue;
    const expectedColor = edgeDistance > 0 ? [x / aspectRatio, y, 1] : [0, 0, 0];
    expectedColor.forEach((expectedValue, channel) => {
      const value = (crop[index * 3 + channel] - blackValue) / (1 - blackValue);
      maxError = Math.max(maxError, Math.abs(value - expectedValue));
    });
  }
  expect(maxError).toBeLessThan(0.006);
});
