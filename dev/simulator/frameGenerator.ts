import { sampleAnimation } from '@/core/animation/animation';
import { MOVEMENTS } from '@/core/animation/movements/registry';
import { interpolatePosture, mirrorPosture, STANDING_POSTURE, type Posture } from '@/core/animation/posture';
import type { Placement } from '@/core/animation/projectPosture';
import { createRandom } from '@/core/math/random';
import { easeInOut, getFraction } from '@/core/math/scalar';
import type { PoseFrame } from '@/core/pose/types';
import { CONTROL_POSTURE } from '@/core/session/controlGesture';
import { STAGE_SIZES } from '@/core/session/stage';
import type { Session, SessionPlayer } from '@/core/session/types';
import { getConnectedController } from '@/lib/session/sessionController';

import { createSkilledBot } from '../simulation/createSkilledBot';
import { createSimulatedBody, type SimulatedBody } from '../simulation/simulatedBody';
import { capturePose, getCameraAspectRatio, getPlacement } from '../simulation/simulatedCamera';
import { getManualPosture } from './manualControl';
import { simulatorStore, type SimulatedPlayer } from './simulatorStore';

/** An adult beside a child. */
const HEIGHTS_CM = [175, 130];
/** A new behaviour starts after a blend from the previous posture, since a real body never jumps between them. */
const TRANSITION_DURATION_MS = 500;

const noise = createRandom(1);
const skilledBodies = new WeakMap<SessionPlayer, SimulatedBody>();
const startPostures = new WeakMap<SimulatedPlayer, Posture>();
const latestPostures = [STANDING_POSTURE, STANDING_POSTURE];

function getSkilledPosture(session: Session, playerIndex: number, placement: Placement): Posture {
  const player = session.players[playerIndex];
  const body =
    skilledBodies.get(player) ?? createSimulatedBody(createSkilledBot(session.settings.activityId));
  skilledBodies.set(player, body);
  return body.getPosture(session, playerIndex, placement);
}

/** Returns the simulated players' poses at `timeMs`, arranged for the session that is open. */
export function generateFrame(timeMs: number): PoseFrame {
  const session = getConnectedController()?.session;
  const stage = session?.stage ?? STAGE_SIZES.portrait;
  const players = simulatorStore.getState().players.slice(0, session?.players.length ?? 1);

  function getTargetPosture(
    { behavior, startMs }: SimulatedPlayer,
    index: number,
    placement: Placement,
  ): Posture {
    if (typeof behavior === 'object') {
      const { animation } = MOVEMENTS[behavior.movement];
      const elapsedMs = Math.max(0, timeMs - startMs - TRANSITION_DURATION_MS);
      return sampleAnimation(
        animation,
        Math.min(elapsedMs, (behavior.loopCount ?? Infinity) * animation.durationMs),
      );
    }
    if (behavior === 'skilled' && session) return getSkilledPosture(session, index, placement);
    if (behavior === 'manual')
      return interpolatePosture(latestPostures[index], getManualPosture(timeMs, stage, placement), 0.7);
    if (behavior === 'lying') return sampleAnimation(MOVEMENTS['sit-up'].animation, 0);
    if (behavior === 'pointRight') return CONTROL_POSTURE;
    return behavior === 'pointLeft' ? mirrorPosture(CONTROL_POSTURE) : STANDING_POSTURE;
  }

  const poses = players.flatMap((player, index) => {
    if (player.behavior === 'absent') return [];
    const placement = getPlacement(stage, index, players.length, HEIGHTS_CM[index]);
    const startPosture = startPostures.get(player) ?? latestPostures[index];
    startPostures.set(player, startPosture);
    const progress = easeInOut(getFraction(timeMs - player.startMs, 0, TRANSITION_DURATION_MS));
    latestPostures[index] = interpolatePosture(
      startPosture,
      getTargetPosture(player, index, placement),
      progress,
    );
    return [capturePose(latestPostures[index], placement, stage, noise)];
  });
  return { timestampMs: timeMs, aspectRatio: getCameraAspectRatio(stage), poses };
}
