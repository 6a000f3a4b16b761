import { createLongJumpDetector } from './distances/longJump';
import { createSitAndReachDetector } from './distances/sitAndReach';
import { createGluteBridgeDetector } from './exercises/gluteBridge';
import { createHighKneesDetector } from './exercises/highKnees';
import { createJumpingJackDetector } from './exercises/jumpingJack';
import { createKneeToElbowDetector } from './exercises/kneeToElbow';
import { createLegRaiseDetector } from './exercises/legRaise';
import { createLungeDetector } from './exercises/lunge';
import { createPushUpDetector } from './exercises/pushUp';
import { createRunInPlaceDetector } from './exercises/runInPlace';
import { createSideBendDetector } from './exercises/sideBend';
import { createSitUpDetector } from './exercises/sitUp';
import { createSquatDetector } from './exercises/squat';
import { createSquatJumpDetector } from './exercises/squatJump';
import { createToeTouchDetector } from './exercises/toeTouch';
import { createBasketballShotDetector } from './gestures/basketballShot';
import { createGolfPuttDetector } from './gestures/golfPutt';
import { createGolfSwingDetector } from './gestures/golfSwing';
import { createKickDetector } from './gestures/kick';
import { createPunchDetector } from './gestures/punch';
import { createRacketSwingDetector } from './gestures/racketSwing';
import { createSwimFreestyleDetector } from './gestures/swimFreestyle';
import { createOverheadReachDetector } from './holds/overheadReach';
import { createPlankDetector } from './holds/plank';
import { createTreePoseDetector } from './holds/treePose';
import { createWallSitDetector } from './holds/wallSit';
import { createDuckDetector } from './inputs/duck';
import { createJumpDetector } from './inputs/jump';
import { createLeanDetector } from './inputs/lean';
import { createSideStepDetector } from './inputs/sideStep';
import { createRopeDetector } from './rope/ropeDetector';
import type { DetectorFactory } from './types';

const FACTORIES = {
  rope: createRopeDetector,
  jump: createJumpDetector,
  duck: createDuckDetector,
  'side-step': createSideStepDetector,
  lean: createLeanDetector,
  'racket-swing': createRacketSwingDetector,
  kick: createKickDetector,
  'golf-swing': createGolfSwingDetector,
  'golf-putt': createGolfPuttDetector,
  'basketball-shot': createBasketballShotDetector,
  'swim-freestyle': createSwimFreestyleDetector,
  punch: createPunchDetector,
  'jumping-jack': createJumpingJackDetector,
  squat: createSquatDetector,
  'squat-jump': createSquatJumpDetector,
  'sit-up': createSitUpDetector,
  'push-up': createPushUpDetector,
  'high-knees': createHighKneesDetector,
  'run-in-place': createRunInPlaceDetector,
  lunge: createLungeDetector,
  'toe-touch': createToeTouchDetector,
  'knee-to-elbow': createKneeToElbowDetector,
  'glute-bridge': createGluteBridgeDetector,
  'side-bend': createSideBendDetector,
  'leg-raise': createLegRaiseDetector,
  plank: createPlankDetector,
  'wall-sit': createWallSitDetector,
  'tree-pose': createTreePoseDetector,
  'overhead-reach': createOverheadReachDetector,
  'long-jump': createLongJumpDetector,
  'sit-and-reach': createSitAndReachDetector,
};

export type DetectorName = keyof typeof FACTORIES;

export const DETECTORS: Record<DetectorName, DetectorFactory> = FACTORIES;

export const DETECTOR_NAMES = Object.keys(DETECTORS) as DetectorName[];
