import { createRopeDetector } from '@/core/detectors/rope/ropeDetector';
import type { Detector } from '@/core/detectors/types';
import { getMidpoint, type Point } from '@/core/math/geometry';
import { addHit, getComboMultiplier, playSound, speakMessage } from '@/core/session/feedback';

import type { ActivityRules } from '../types';
import { applyGap, expireCombo, type ComboEnd } from './combo';

const POINTS_PER_JUMP = 10;
const JUMPS_PER_MULTIPLIER = 25;
const RECENT_JUMP_COUNT = 8;
export const MILESTONE_INTERVAL = 50;

export interface RopeJump {
  playerIndex: number;
  /** The player's count including this jump. */
  count: number;
  timeMs: number;
  footPosition: Point;
}

export interface RopeState {
  detectors: Detector[];
  comboEnds: (ComboEnd | undefined)[];
  recentJumps: RopeJump[];
}

export const ROPE_RULES: ActivityRules<RopeState> = {
  createState: ({ players }) => ({
    detectors: players.map(() => createRopeDetector()),
    comboEnds: [],
    recentJumps: [],
  }),

  applyPose(state, context, player, captureTimeMs) {
    for (const event of state.detectors[player.index].processPose(player.pose, captureTimeMs)) {
      if (event.type !== 'repetition') continue;
      const comboEnd = state.comboEnds[player.index];
      if (comboEnd) applyGap(context, player, comboEnd, event.timestampMs);
      const points = POINTS_PER_JUMP * getComboMultiplier(player.combo, JUMPS_PER_MULTIPLIER);
      addHit(context, player.index, { points, sound: 'jump' });
      state.comboEnds[player.index] = { timestampMs: event.timestampMs, combo: player.combo };
      const { left, right } = player.body.feet;
      state.recentJumps = [
        ...state.recentJumps.slice(1 - RECENT_JUMP_COUNT),
        {
          playerIndex: player.index,
          count: player.count,
          timeMs: context.elapsedMs,
          footPosition: getMidpoint(left.position, right.position),
        },
      ];
      if (player.count % MILESTONE_INTERVAL === 0) {
        playSound(context, 'milestone');
        speakMessage(context, { key: 'rope.milestone', values: { count: player.count } });
      }
    }
  },

  advanceState(_state, context) {
    for (const player of context.players) expireCombo(context, player);
  },
};
