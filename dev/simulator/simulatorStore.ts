import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { DetectorName } from '@/core/detectors/registry';

import { getDevTimeMs, setDevClockFrozen } from './devClock';

/** What a simulated player does. `manual` follows the keyboard and pointer, and `skilled` plays the game. */
export type Behavior =
  | 'absent'
  | 'standing'
  | 'lying'
  | 'manual'
  | 'skilled'
  | 'pointLeft'
  | 'pointRight'
  /** Repeats a movement's animation, then holds its first keyframe. */
  | { movement: DetectorName; loopCount?: number };

export interface SimulatedPlayer {
  behavior: Behavior;
  startMs: number;
}

interface SimulatorState {
  /** False selects the real camera. */
  isEnabled: boolean;
  /** Tests store this before the page loads, so that no real time passes before their first step. */
  startsFrozen: boolean;
  players: readonly SimulatedPlayer[];
}

const INITIAL_STATE: SimulatorState = {
  isEnabled: false,
  startsFrozen: false,
  players: [
    { behavior: 'skilled', startMs: 0 },
    { behavior: 'skilled', startMs: 0 },
  ],
};

export const simulatorStore = createStore<SimulatorState>()(
  persist(() => INITIAL_STATE, {
    name: 'devSimulator',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ isEnabled }) => ({ isEnabled }),
    onRehydrateStorage: () => (state) => {
      if (state?.startsFrozen) setDevClockFrozen(true);
    },
  }),
);

export function setBehavior(playerIndex: number, behavior: Behavior): void {
  const players = [...simulatorStore.getState().players];
  players[playerIndex] = { behavior, startMs: getDevTimeMs() };
  simulatorStore.setState({ players });
}
