import type { Point } from '@/core/math/geometry';

import { KEYPOINT } from '../keypoints';
import { sampleMeanColor } from './appearance';
import { MODEL_INPUTS, toProbability } from './models';
import { createBodyRoi, projectFromRoi } from './roi';
import type { Body, Roi } from './types';

/** The BlazePose landmark behind each keypoint, in `KEYPOINT` order. */
export const KEYPOINT_LANDMARKS = [
  0, 2, 5, 7, 8, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28, 29, 30, 31, 32, 19, 20,
];
const ROI_CENTER_LANDMARK = 33;
const ROI_TOP_LANDMARK = 34;

/** Each landmark is x, y and z in crop pixels, then the logits of visibility and presence. */
const VALUES_PER_LANDMARK = 5;
const VISIBILITY_OFFSET = 3;

/** The model extrapolates limbs beyond the image, often with a high visibility. */
const MAX_OUT_OF_FRAME_SCORE = 0.1;

/** Decodes the landmark model's `outputs` for the crop `input`, which was taken from `roi`. */
export function decodeBody(
  outputs: Float32Array[],
  input: Float32Array,
  roi: Roi,
  aspectRatio: number,
): Body {
  'worklet';
  const [landmarks, presence] = outputs;
  const { sizePx } = MODEL_INPUTS.landmark;
  const getCropPoint = (landmarkIndex: number): Point => ({
    x: landmarks[landmarkIndex * VALUES_PER_LANDMARK],
    y: landmarks[landmarkIndex * VALUES_PER_LANDMARK + 1],
  });
  const getImagePoint = (landmarkIndex: number): Point => {
    const { x, y } = getCropPoint(landmarkIndex);
    return projectFromRoi(roi, x / sizePx, y / sizePx);
  };
  const getSegment = (startKeypoint: number, endKeypoint: number): [Point, Point] => [
    getCropPoint(KEYPOINT_LANDMARKS[startKeypoint]),
    getCropPoint(KEYPOINT_LANDMARKS[endKeypoint]),
  ];

  const isInFrame = ({ x, y }: Point): boolean => x >= 0 && x <= aspectRatio && y >= 0 && y <= 1;

  const pose = KEYPOINT_LANDMARKS.map((landmarkIndex) => {
    const { x, y } = getImagePoint(landmarkIndex);
    const visibility = toProbability(landmarks[landmarkIndex * VALUES_PER_LANDMARK + VISIBILITY_OFFSET]);
    return { x, y, score: isInFrame({ x, y }) ? visibility : Math.min(visibility, MAX_OUT_OF_FRAME_SCORE) };
  });
  const visibleKeypoints = pose.filter(isInFrame);
  const meanScore = visibleKeypoints.reduce((mean, { score }) => mean + score / visibleKeypoints.length, 0);
  const torsoColor = sampleMeanColor(input, [
    getSegment(KEYPOINT.leftShoulder, KEYPOINT.rightHip),
    getSegment(KEYPOINT.rightShoulder, KEYPOINT.leftHip),
  ]);
  const thighColor = sampleMeanColor(input, [
    getSegment(KEYPOINT.leftHip, KEYPOINT.leftKnee),
    getSegment(KEYPOINT.rightHip, KEYPOINT.rightKnee),
  ]);
  return {
    pose,
    presence: presence[0],
    confidence: presence[0] * meanScore,
    roi: createBodyRoi(getImagePoint(ROI_CENTER_LANDMARK), getImagePoint(ROI_TOP_LANDMARK)),
    appearance: torsoColor.concat(thighColor),
  };
}
