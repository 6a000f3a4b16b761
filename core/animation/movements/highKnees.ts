import { createRunningAnimation } from './runInPlace';

export const HIGH_KNEES_ANIMATION = createRunningAnimation(900, 0.26, 0.17);
