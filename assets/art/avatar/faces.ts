import type { VectorArt, VectorShape } from '@/types/vectorArt';

import { createCirclePath, createEllipsePath } from '../paths';

const INK_COLOR = '#24161a';
const MOUTH_COLOR = '#6e1f2a';

export const HEAD_PATH = 'M-34 -2Q-34 -33 0 -33Q34 -33 34 -2Q35 32 0 33Q-35 32 -34 -2Z';
export const EAR_PATHS = {
  front: createCirclePath(-34, 6, 7) + createCirclePath(34, 6, 7),
  side: createCirclePath(-8, 6, 6.5),
};
export const NOSE_PATH = 'M-2.5 10Q0 12.5 2.5 10';

const CHEEKS: VectorShape = {
  path: createEllipsePath(-22, 14, 6, 4) + createEllipsePath(22, 14, 6, 4),
  fill: '#ff5d6c',
  opacity: 0.35,
};
const OPEN_EYES: VectorArt = [
  { path: createEllipsePath(-13, 3, 4.8, 6.2) + createEllipsePath(13, 3, 4.8, 6.2), fill: INK_COLOR },
  { path: createCirclePath(-11.5, 0.5, 1.9) + createCirclePath(14.5, 0.5, 1.9), fill: '#ffffff' },
];
const SMILE: VectorShape = {
  path: 'M-9 17Q0 19.5 9 17Q7 25.5 0 25.5Q-7 25.5 -9 17Z',
  fill: '#ffffff',
  stroke: MOUTH_COLOR,
  strokeWidth: 1.8,
};

function createInkLine(path: string): VectorShape {
  return { path, stroke: INK_COLOR, strokeWidth: 2.8 };
}

export const FACE_ART = {
  happy: [CHEEKS, ...OPEN_EYES, SMILE],
  blinking: [CHEEKS, createInkLine('M-18 4Q-13 7 -8 4M8 4Q13 7 18 4'), SMILE],
  focused: [CHEEKS, ...OPEN_EYES, createInkLine('M-20 -8L-7 -4M20 -8L7 -4M-6 21Q1 23 7 19')],
  cheering: [
    CHEEKS,
    createInkLine('M-19 5Q-13 -4 -7 5M7 5Q13 -4 19 5'),
    { path: 'M-11 15H11Q10 29 0 29Q-10 29 -11 15Z', fill: MOUTH_COLOR },
    { path: createEllipsePath(0, 25, 5.5, 3.4), fill: '#fb7185' },
  ],
  surprised: [
    ...OPEN_EYES,
    createInkLine('M-19 -8Q-14 -12 -8 -9M19 -8Q14 -12 8 -9'),
    { path: createEllipsePath(0, 22, 5, 6), fill: MOUTH_COLOR },
  ],
  sad: [...OPEN_EYES, createInkLine('M-20 -4L-8 -9M20 -4L8 -9M-7 24Q0 17 7 24')],
} satisfies Record<string, VectorArt>;
