import { createRallyRules } from '../rally/createRallyRules';
import { TABLE_TENNIS } from './sport';

export const TABLE_TENNIS_RULES = createRallyRules(TABLE_TENNIS);
