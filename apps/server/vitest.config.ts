import { defineProject } from 'vitest/config';

// Tests start workers, processes and databases, which is slow on a loaded machine.
const TIMEOUT_MS = 120_000;

export default defineProject({
  test: {
    globalSetup: './test/global-setup.ts',
    // No test replaces a module, so each process loads the server once for all of its files.
    isolate: false,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: TIMEOUT_MS } },
  },
});
