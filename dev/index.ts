// Inline requires would defer Expo's runtime, which the first dynamic import needs.
import 'expo';

import { registerApp } from '@/app/registerApp';

import { createDevServices } from './createDevServices';
import { replaceLanguage } from './replaceLanguage';
import { DevToolbar } from './toolbar/DevToolbar';

globalThis.replaceLanguage = replaceLanguage;
globalThis.loadSimulator = async () => (await import('./simulator/simulatorScript')).SIMULATOR_SCRIPT;

registerApp(createDevServices(), { RootWrapper: DevToolbar });
