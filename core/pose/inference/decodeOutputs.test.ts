import { describe, expect, it } from 'vitest';

import { KEYPOINT } from '../keypoints';
import { decodeOutputs } from './decodeOutputs';

const ROI = { x: 0.5, y: 0.5, size: 1, rotationRad: 0 };

function expectCloseFields(actual, expected) {
  for (const [name, value] of Object.entries(expected)) expect(actual[name], name).toBeCloseTo(value);
}

describe('the landmark model', () => {
  function decodeLandmarks(pointsByLandmark, roi = ROI) {
    const landmarks = new Float32Array(39 * 5);
    for (let index = 0; index < 39; index++) {
      landmarks.set([...(pointsByLandmark[index] ?? [128, 128]), 0, 10, 10], index * 5);
    }
    const redInput = new Float32Array(256 * 256 * 3).map((_, index) => (index % 3 === 0 ? 1 : 0));
    return decodeOutputs({ model: 'landmark', roi }, redInput, [landmarks, Float32Array.of(0.8)], 1).body;
  }

  it('maps BlazePose landmarks to keypoints, and predicts the next region', () => {
    const body = decodeLandmarks({ 15: [192, 64], 28: [96, 224], 34: [128, 64] });
    expectCloseFields(body.pose[KEYPOINT.leftWrist], { x: 0.75, y: 0.25, score: 1 });
    expectCloseFields(body.pose[KEYPOINT.rightAnkle], { x: 0.375, y: 0.875 });
    expectCloseFields(body.roi, { x: 0.5, y: 0.5, size: 0.625, rotationRad: 0 });
    expectCloseFields(body, { presence: 0.8, confidence: 0.8 });
    expectCloseFields(body.appearance, [1, 0, 0, 1, 0, 0]);
  });

  it('undoes the rotation of the crop', () => {
    const body = decodeLandmarks({ 0: [128, 64], 34: [128, 64] }, { ...ROI, rotationRad: Math.PI / 2 });
    expectCloseFields(body.pose[KEYPOINT.nose], { x: 0.75, y: 0.5 });
    expect(body.roi.rotationRad).toBeCloseTo(Math.PI / 2);
  });

  it('gives a low score to a limb outside the image', () => {
    expect(decodeLandmarks({ 28: [96, 300] }).pose[KEYPOINT.rightAnkle].score).toBeLessThanOrEqual(0.1);
  });
});

it('returns one detection per person, best first', () => {
  const regressions = new Float32Array(2254 * 12);
  const logits = new Float32Array(2254).fill(-10);
  const fineAnchorIndex = (14 * 28 + 7) * 2;
  const coarseAnchorIndex = 28 * 28 * 2 + 14 * 14 * 2 + (3 * 7 + 5) * 6;
  [fineAnchorIndex, fineAnchorIndex + 1, coarseAnchorIndex].forEach((anchorIndex, logit) => {
    logits[anchorIndex] = logit;
    regressions.set([0, 0, 0, -56], anchorIndex * 12 + 4);
  });

  const { detections } = decodeOutputs({ model: 'detector', roi: ROI }, null, [regressions, logits], 1);

  expect(detections).toHaveLength(2);
  expectCloseFields(detections[0].roi, { x: 5.5 / 7, y: 0.5, size: 0.625, rotationRad: 0 });
  expectCloseFields(detections[1].roi, { x: 7.5 / 28, y: 14.5 / 28 });
  expect(detections[1].confidence).toBeCloseTo(0.73);
});
