import { createRallyRules } from '../rally/createRallyRules';
import { BADMINTON } from './sport';

export const BADMINTON_RULES = createRallyRules(BADMINTON);
