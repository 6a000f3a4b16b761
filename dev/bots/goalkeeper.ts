import { KEEPER_HEIGHT_M, STEP_GAIN_M } from '@/core/activities/goalkeeper/goal';
import type { GoalkeeperState } from '@/core/activities/goalkeeper/rules';
import { setFeet, setHands } from '@/core/animation/keyframeHelpers';
import { ANKLE_HEIGHT, createPosture, mirrorPosture, type Posture } from '@/core/animation/posture';
import { PROPORTIONS } from '@/core/animation/projectPosture';

import type { SkilledPlayer } from '../simulation/types';
import { shiftPosture } from './movementPlayer';

const READY_POSTURE = createPosture({
  hip: [0, 0.5, 0],
  ...setFeet(0.13, ANKLE_HEIGHT, 0),
  ...setHands(0.16, -0.18, 0.1),
});
/** In body heights. */
const MAX_FOOT_SAVE_HEIGHT = 0.3;
const SIDEWAYS_REACH = 0.33;

export const GOALKEEPER_PLAYER: SkilledPlayer<GoalkeeperState> = {
  createBot:
    () =>
    ({ session }) => {
      const { shot, isKicked, outcome } = session.state.attempt;
      if (!isKicked || outcome) return READY_POSTURE;
      const [targetXM, targetHeightM] = shot.target;
      const height = targetHeightM / KEEPER_HEIGHT_M;
      const limb: Partial<Posture> =
        height < MAX_FOOT_SAVE_HEIGHT
          ? { rightFoot: [SIDEWAYS_REACH, height, 0] }
          : {
              rightHand: [
                SIDEWAYS_REACH - PROPORTIONS.halfShoulderWidth,
                height - READY_POSTURE.hip[1] - PROPORTIONS.torso,
                0,
              ],
            };
      const sideOffset = (Math.abs(targetXM) - SIDEWAYS_REACH * KEEPER_HEIGHT_M) / STEP_GAIN_M;
      const posture = shiftPosture({ ...READY_POSTURE, ...limb }, sideOffset);
      return targetXM > 0 ? posture : mirrorPosture(posture);
    },
  hasWon: (record) => record.count >= 15 && record.missCount <= 2,
};
