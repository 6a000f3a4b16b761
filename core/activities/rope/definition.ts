import { defineActivity } from '../defineActivity';

export const ROPE_DEFINITION = defineActivity({
  textKey: 'rope',
  rulesVersion: 2,
  met: 11,
  playerModes: ['solo', 'cooperative', 'competitive'],
  rankingField: 'count',
});
