import { setFeet, setHands } from '@/core/animation/keyframeHelpers';
import { ANKLE_HEIGHT, createPosture, interpolatePosture, type Posture } from '@/core/animation/posture';
import { easeInOut, getFraction } from '@/core/math/scalar';

const REACTION_POSTURES = {
  cheering: createPosture({ ...setFeet(0.13, ANKLE_HEIGHT, 0), ...setHands(0.17, 0.27, 0) }),
  sad: createPosture({ hip: [0, 0.5, 0], pitchDeg: 22 }),
};

const TRANSITION_DURATION_MS = 350;

/** Each is also an `AvatarExpression`. */
export type Reaction = keyof typeof REACTION_POSTURES;

/** Blends a computer character's `posture` into its reaction to something that happened `ageMs` ago. */
export function applyReaction(posture: Posture, reaction: Reaction | null, ageMs: number): Posture {
  if (!reaction) return posture;
  return interpolatePosture(
    posture,
    REACTION_POSTURES[reaction],
    easeInOut(getFraction(ageMs, 0, TRANSITION_DURATION_MS)),
  );
}
