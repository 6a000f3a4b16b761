import { defineActivity } from '../defineActivity';

export const ROPE_DEFINITION = defineActivity({
  textKey: 'rope',
  met: 11,
  playerModes: ['solo', 'cooperative', 'competitive'],
  rankingField: 'count',
  comboTimeoutMs: 2000,
});
