import { defineConfig } from 'vitest/config';

/** Tests on the recorded movement in `MOTION_DATA_DIRECTORY`. */
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['**/*.motion.ts'],
    exclude: ['**/node_modules/**'],
    fileParallelism: false,
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
