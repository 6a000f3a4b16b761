// Runs after `npm install`, and derives the untracked assets from the installed packages.
import { mkdirSync } from 'node:fs';

import { copyWebRuntimes } from './prepare/copyWebRuntimes';
import { generateOverlayFont } from './prepare/generateOverlayFont';
import { generatePoseModels } from './prepare/generatePoseModels';
import { GENERATED_DIRECTORY } from './prepare/paths';

mkdirSync(GENERATED_DIRECTORY, { recursive: true });
void Promise.all([generatePoseModels(), copyWebRuntimes(), generateOverlayFont()]);
