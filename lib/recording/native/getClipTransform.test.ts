import { expect, test } from 'vitest';

import { getCameraImageRect, STAGE_SIZES } from '@/core/session/stage';

import { getClipTransform } from './getClipTransform';

test.each([
  ['portrait', 480, 640, 0, 1.5],
  ['portrait', 640, 480, 270, 1.5],
  ['portrait', 1280, 720, 90, 0.75],
  ['landscape', 640, 480, 180, 1.125],
  ['landscape', 1280, 720, 0, 0.5625],
])(
  "a %s clip of %i x %i at %i degrees spans the sensor's long side",
  (orientation, width, height, rotationDeg, scale) => {
    const stage = STAGE_SIZES[orientation];
    const cameraRect = getCameraImageRect(stage, orientation === 'portrait' ? 3 / 4 : 4 / 3);
    expect(getClipTransform({ width, height }, rotationDeg, cameraRect)).toEqual({
      x: stage.width / 2,
      y: stage.height / 2,
      rotationDeg,
      scale,
    });
  },
);
