import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,backend,dev,test,bench}/**/*.test.ts'],
    globalSetup: 'backend/test/checkDatabase.ts',
    // Two even on two cores, since many tests wait for PostgreSQL or a timeout.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    // Generous, for a slow and busy machine. Nothing waits them out unless it is failing.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
