import { getMidpoint } from '@/core/math/geometry';
import { computeMedian } from '@/core/math/scalar';
import { JOINTS, SIDES } from '@/core/pose/keypoints';
import { estimateBodyHeight, getAnkleCenter } from '@/core/pose/measurements';

import {
  getHipHeight,
  getShoulderWidth,
  getStanceWidth,
  MAX_SIDE_VIEW_SHOULDER_WIDTH,
} from '../skeleton/signals';
import { createSkeletonTracker, type Skeleton } from '../skeleton/skeleton';
import type { Detector, DetectorEvent, DetectorOptions, RejectionReason } from '../types';
import { estimateCameraTilt, removeCameraTilt, type CameraTilt } from './cameraTilt';
import { findStance, getFootCenterX, getStagger, type Stance } from './stance';

// Lengths are in body heights.
/** The model's heel and toe keypoints lie inside the shoe, only about 0.11 apart, so they cannot supply this. */
const FOOT_LENGTH = 0.152;
const MIN_FLIGHT_LIFT = 0.04;
/** A lower flight that cannot be measured may be a step or a heel raise, and is not reported. */
const MIN_REPORTED_LIFT = 0.09;
const MIN_DESCENT = 0.05;
const MIN_ANKLE_TRAVEL = 0.25;
const MAX_FOOT_SEPARATION = 0.28;
const MIN_LANDING_HIP_HEIGHT = 0.1;
/** A body whose size changes by more has jumped towards or away from the camera. */
const MAX_SCALE_CHANGE = 0.2;
const HISTORY_MS = 700;
const TAKE_OFF_STANCE_MS = 250;
const LANDING_STANCE_MS = 130;
const TAKE_OFF_TIMEOUT_MS = 500;
const LANDING_TIMEOUT_MS = 1800;
const MAX_UNSEEN_MS = 400;

/** Returns the smaller rise of the two ankles since `reference`. */
function getFeetLift({ pose, bodyHeight }: Skeleton, reference: Skeleton): number {
  const rises = SIDES.map((side) => reference.pose[JOINTS[side].ankle].y - pose[JOINTS[side].ankle].y);
  return Math.min(...rises) / bodyHeight;
}

function getStanceHeight(stance: Stance, tilt?: CameraTilt): number {
  return computeMedian(
    stance.map(({ pose }) => estimateBodyHeight(tilt ? removeCameraTilt(pose, tilt) : pose)),
  );
}

/** Returns the centimetres from the toes at take-off to the rearmost heel at landing, or why there are none. */
function measureJump(
  takeOff: Stance,
  landing: Stance,
  recentSkeletons: readonly Skeleton[],
  heightCm: number,
): number | RejectionReason {
  const takeOffHeight = getStanceHeight(takeOff);
  const landingHeight = getStanceHeight(landing);
  const isSideView =
    computeMedian(takeOff.map(getShoulderWidth)) <= MAX_SIDE_VIEW_SHOULDER_WIDTH &&
    Math.abs(Math.log(landingHeight / takeOffHeight)) <= MAX_SCALE_CHANGE;
  if (!isSideView) return 'turnSideways';
  if (computeMedian(landing.map(getHipHeight)) < MIN_LANDING_HIP_HEIGHT) return 'landOnFeet';

  const bodyHeight = (takeOffHeight + landingHeight) / 2;
  const start = getAnkleCenter(takeOff[0].pose);
  const end = getAnkleCenter(landing[0].pose);
  if (Math.abs(end.x - start.x) < MIN_ANKLE_TRAVEL * bodyHeight) return 'jumpForward';

  const poses = [...takeOff, ...recentSkeletons].map(({ pose }) => pose);
  const tilt = estimateCameraTilt(poses, { origin: getMidpoint(start, end), bodyHeight }, heightCm);
  const floorBodyHeight = (getStanceHeight(takeOff, tilt) + getStanceHeight(landing, tilt)) / 2;
  const direction = Math.sign(end.x - start.x);
  const footTravel = direction * (getFootCenterX(landing, direction) - getFootCenterX(takeOff, direction));
  return (footTravel / floorBodyHeight - FOOT_LENGTH - getStagger(landing) / 2) * heightCm;
}

/** Measures standing long jumps in side view, in either direction. Walking back emits nothing. */
export function createLongJumpDetector({ heightCm }: DetectorOptions): Detector {
  const trackSkeleton = createSkeletonTracker();
  let skeletons: Skeleton[] = [];
  let takeOff: Stance | null = null;
  let flight: { peakLift: number; footSeparation: number } | null = null;

  function endFlight(result: number | RejectionReason, timestampMs: number): DetectorEvent[] {
    const isReported = flight !== null && flight.peakLift >= MIN_REPORTED_LIFT;
    flight = takeOff = null;
    if (typeof result === 'number')
      return [{ type: 'repetition', timestampMs, distanceCm: Math.round(result) }];
    return isReported ? [{ type: 'rejection', timestampMs, reason: result }] : [];
  }

  return {
    processPose(pose, timestampMs) {
      const skeleton = trackSkeleton(pose, timestampMs);
      const unseenMs = timestampMs - (skeletons.at(-1)?.timestampMs ?? timestampMs);
      if (unseenMs > MAX_UNSEEN_MS || unseenMs < 0) {
        skeletons = [];
        return endFlight('stayInView', timestampMs);
      }
      if (!skeleton?.hasVisibleLeg) return [];
      skeletons.push(skeleton);
      while (timestampMs - skeletons[0].timestampMs > HISTORY_MS) skeletons.shift();

      const lift = takeOff ? getFeetLift(skeleton, takeOff[takeOff.length >> 1]) : 0;
      const movingMs = timestampMs - (takeOff?.at(-1)?.timestampMs ?? -Infinity);
      if (!takeOff || (!flight && (lift < MIN_FLIGHT_LIFT || movingMs > TAKE_OFF_TIMEOUT_MS))) {
        takeOff = findStance(skeletons, TAKE_OFF_STANCE_MS) ?? takeOff;
        return [];
      }

      flight = {
        peakLift: Math.max(flight?.peakLift ?? 0, lift),
        footSeparation: Math.max(flight?.footSeparation ?? 0, getStanceWidth(skeleton)),
      };
      // The feet of someone who walks away from the camera rise in the image and never come down.
      const hasDescended = flight.peakLift - lift >= MIN_DESCENT;
      if (movingMs > LANDING_TIMEOUT_MS) {
        if (!hasDescended) flight = null;
        return endFlight('landOnFeet', timestampMs);
      }
      const landing = hasDescended ? findStance(skeletons, LANDING_STANCE_MS) : null;
      if (!landing) return [];
      const isTwoFooted = flight.footSeparation <= MAX_FOOT_SEPARATION;
      return endFlight(
        isTwoFooted ? measureJump(takeOff, landing, skeletons, heightCm) : 'feetTogether',
        timestampMs,
      );
    },
  };
}
