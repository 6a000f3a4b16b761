import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '..', '..');
export const PACKAGES_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules');
export const GENERATED_DIRECTORY = join(PROJECT_DIRECTORY, 'assets', 'generated');
