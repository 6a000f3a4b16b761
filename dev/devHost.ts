import Constants from 'expo-constants';

import { LOOPBACK_HOST } from './ports';

/** The computer that serves this bundle also runs the emulators and the inbox. */
export const DEV_HOST = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
