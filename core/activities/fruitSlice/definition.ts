import { defineActivity } from '../defineActivity';

export const FRUIT_SLICE_DEFINITION = defineActivity({
  textKey: 'fruitSlice',
  rulesVersion: 2,
  met: 6,
  playerModes: ['solo', 'cooperative', 'competitive'],
  maxCountPerSec: 12,
});
