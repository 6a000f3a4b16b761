import { createAnimation } from '../animation';
import { setFeet, setHands, turnAnimation } from '../keyframeHelpers';
import { ANKLE_HEIGHT, HIP_HEIGHT, type Posture } from '../posture';

const [START_Z, LANDING_Z] = [-0.5, 0.5];

function createStance(z: number): Partial<Posture> {
  return { hip: [0, HIP_HEIGHT, z], ...setFeet(0.06, ANKLE_HEIGHT, z) };
}

function createSplitStance(leftZ: number, rightZ: number): Partial<Posture> {
  return {
    hip: [0, 0.49, (leftZ + rightZ) / 2],
    leftFoot: [-0.06, ANKLE_HEIGHT, leftZ],
    rightFoot: [0.06, ANKLE_HEIGHT, rightZ],
  };
}

/** A jump that moves the ankles by one body height, then steps backwards to the line. */
export const LONG_JUMP_ANIMATION = turnAnimation(
  createAnimation(
    5600,
    {
      0: createStance(START_Z),
      500: createStance(START_Z),
      900: { ...createStance(START_Z), ...setHands(0.03, -0.1, 0.31) },
      1150: { ...createStance(START_Z), hip: [0, 0.45, -0.55], pitchDeg: 25 },
      1400: { ...createStance(START_Z), hip: [0, 0.37, -0.58], pitchDeg: 52, ...setHands(0.03, -0.12, -0.3) },
      1520: { ...createStance(START_Z), hip: [0, 0.41, -0.46], pitchDeg: 45, ...setHands(0.03, -0.31, 0.08) },
      1640: {
        hip: [0, 0.52, -0.28],
        pitchDeg: 28,
        ...setFeet(0.06, 0.08, -0.48),
        ...setHands(0.03, 0.15, 0.29),
      },
      1780: {
        hip: [0, 0.64, -0.04],
        pitchDeg: 18,
        ...setFeet(0.06, 0.28, -0.24),
        ...setHands(0.03, 0.26, 0.19),
      },
      1940: { hip: [0, 0.58, 0.18], pitchDeg: 28, ...setFeet(0.06, 0.27, 0.27), ...setHands(0.03, 0, 0.32) },
      2080: {
        ...createStance(LANDING_Z),
        hip: [0, 0.42, 0.32],
        pitchDeg: 34,
        ...setHands(0.03, -0.22, 0.23),
      },
      2300: { ...createStance(LANDING_Z), hip: [0, 0.32, 0.39], pitchDeg: 42, ...setHands(0.03, -0.1, 0.3) },
      2800: createStance(LANDING_Z),
      3400: createStance(LANDING_Z),
      3850: createSplitStance(LANDING_Z, 0.17),
      4400: createSplitStance(-0.17, 0.17),
      4950: createSplitStance(-0.17, START_Z),
      5400: createStance(START_Z),
    },
    'linear',
  ),
  90,
);
