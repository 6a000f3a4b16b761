import type { Side } from './types';

export const KEYPOINT = {
  nose: 0,
  leftEye: 1,
  rightEye: 2,
  leftEar: 3,
  rightEar: 4,
  leftShoulder: 5,
  rightShoulder: 6,
  leftElbow: 7,
  rightElbow: 8,
  leftWrist: 9,
  rightWrist: 10,
  leftHip: 11,
  rightHip: 12,
  leftKnee: 13,
  rightKnee: 14,
  leftAnkle: 15,
  rightAnkle: 16,
  leftHeel: 17,
  rightHeel: 18,
  leftToe: 19,
  rightToe: 20,
  leftFinger: 21,
  rightFinger: 22,
} as const;

export const COCO_KEYPOINT_COUNT = 17;

export const SIDES: readonly Side[] = ['left', 'right'];

type Joint = 'ear' | 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle' | 'heel' | 'toe' | 'finger';

function getJointIndices(side: Side): Record<Joint, number> {
  return {
    ear: KEYPOINT[`${side}Ear`],
    shoulder: KEYPOINT[`${side}Shoulder`],
    elbow: KEYPOINT[`${side}Elbow`],
    wrist: KEYPOINT[`${side}Wrist`],
    hip: KEYPOINT[`${side}Hip`],
    knee: KEYPOINT[`${side}Knee`],
    ankle: KEYPOINT[`${side}Ankle`],
    heel: KEYPOINT[`${side}Heel`],
    toe: KEYPOINT[`${side}Toe`],
    finger: KEYPOINT[`${side}Finger`],
  };
}

/** Keypoint indices by side, for code that treats both sides alike. */
export const JOINTS = { left: getJointIndices('left'), right: getJointIndices('right') } as const;
