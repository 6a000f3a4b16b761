import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getDevTimeMs, setDevClockFrozen } from './devClock';

/** What a simulated player does. `manual` follows the keyboard and pointer, and `skilled` plays the game. */

const INITIAL_STATE = {
  isEnabled: false,
  startsFrozen: false,
  players: [
    { behavior: 'skilled', startMs: 0 },
    { behavior: 'skilled', startMs: 0 },
  ],
};

export const simulatorStore = createStore()(
  persist(() => INITIAL_STATE, {
    name: 'devSimulator',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ isEnabled }) => ({ isEnabled }),
    onRehydrateStorage: () => (state) => {
      if (state?.startsFrozen) setDevClockFrozen(true);
    },
  }),
);

export function setBehavior(playerIndex, behavior) {
  const players = [...simulatorStore.getState().players];
  players[playerIndex] = { behavior, startMs: getDevTimeMs() };
  simulatorStore.setState({ players });
}
