import { registerApp } from '@/app/registerApp';

import { createDevServices } from './createDevServices';
import { DevToolbar } from './toolbar/DevToolbar';

globalThis.loadSimulator = async () => (await import('./simulator/simulatorScript')).SIMULATOR_SCRIPT;

registerApp(createDevServices(), { RootWrapper: DevToolbar });
