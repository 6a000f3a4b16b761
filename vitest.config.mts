import { defineConfig } from 'vitest/config';

const EMULATOR_TESTS = '**/*.emulator.test.ts';
const DEPENDENCIES = '**/node_modules/**';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [DEPENDENCIES, EMULATOR_TESTS],
          maxWorkers: '100%',
        },
      },
      {
        extends: true,
        test: { name: 'emulator', include: [EMULATOR_TESTS], exclude: [DEPENDENCIES], maxWorkers: 2 },
      },
    ],
  },
});
