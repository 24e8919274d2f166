import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    testTimeout: 120_000,
    hookTimeout: 900_000,
  },
});
