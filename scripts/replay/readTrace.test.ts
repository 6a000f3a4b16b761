import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { readTrace } from './readTrace';

const traceDirectory = mkdtempSync(join(tmpdir(), 'read-trace-'));
const tracePath = join(traceDirectory, 'trace.json');

afterAll(() => rmSync(traceDirectory, { recursive: true }));

function createFrame(timestampMs: number, keypoint: unknown = [0.25, 0.5, 0.9], keypointCount = 17) {
  return { timestampMs, poses: [Array(keypointCount).fill(keypoint)] };
}

const formatTrace = (overrides = {}) =>
  JSON.stringify({ width: 800, height: 400, frames: [createFrame(0)], ...overrides });

function readText(text: string) {
  writeFileSync(tracePath, text);
  return readTrace(tracePath);
}

it('converts image fractions to image heights, and assumes one player of 170 cm', () => {
  expect(readText(formatTrace())).toEqual({
    playerCount: 1,
    subjectHeightCm: 170,
    frames: [{ timestampMs: 0, aspectRatio: 2, poses: [Array(17).fill({ x: 0.5, y: 0.5, score: 0.9 })] }],
  });
});

it('reads playerCount and subjectHeightCm', () => {
  const fields = { playerCount: 2, subjectHeightCm: 120 };
  expect(readText(formatTrace(fields))).toMatchObject(fields);
});

it('accepts a byte order mark, null options and unknown fields', () => {
  const text = formatTrace({ playerCount: null, subjectHeightCm: null, movement: 'rope' });
  expect(readText(`\uFEFF${text}\r\n`)).toEqual(readText(formatTrace()));
});

it('keeps empty frames, extra keypoints and keypoints outside the image', () => {
  const { frames } = readText(
    formatTrace({ frames: [{ timestampMs: 0, poses: [] }, createFrame(33, [-0.1, 1.15, 1], 23)] }),
  );
  expect(frames.map(({ poses }) => poses)).toEqual([[], [Array(23).fill({ x: -0.2, y: 1.15, score: 1 })]]);
});

it.each([
  ['invalid JSON', '{"width":', 'JSON'],
  ['an array', '[]', 'root:'],
  ['a height of 0', formatTrace({ height: 0 }), 'height:'],
  ['three players', formatTrace({ playerCount: 3 }), 'playerCount:'],
  ['a stature in metres', formatTrace({ subjectHeightCm: 1.7 }), 'subjectHeightCm:'],
  ['too few keypoints', formatTrace({ frames: [createFrame(0, [0, 0, 1], 12)] }), 'frames[0].poses[0]:'],
  ['a null coordinate', formatTrace({ frames: [createFrame(0, [null, 0, 1])] }), 'frames[0].poses[0][0][0]:'],
  ['pixel coordinates', formatTrace({ frames: [createFrame(0, [320, 240, 1])] }), 'not pixels'],
  [
    'decreasing timestamps',
    formatTrace({ frames: [createFrame(50), createFrame(20)] }),
    'frames[1].timestampMs:',
  ],
])('refuses %s, and names the file and the cause', (_description, text, expectedCause) => {
  expect(() => readText(text)).toThrow(tracePath);
  expect(() => readText(text)).toThrow(expectedCause);
});

it('names a missing file', () => {
  expect(() => readTrace(join(traceDirectory, 'missing.json'))).toThrow(/missing\.json: ENOENT/);
});
