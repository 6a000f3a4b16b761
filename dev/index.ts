// Inline requires would defer Expo's runtime, which the first dynamic import needs.
import 'expo';

import { registerApp } from '@/app/registerApp';

import { createDevServices } from './createDevServices';
import { DevToolbar } from './toolbar/DevToolbar';

globalThis.loadSimulator = async () => (await import('./simulator/simulatorScript')).SIMULATOR_SCRIPT;

registerApp(createDevServices(), { RootWrapper: DevToolbar });
