import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,backend,dev,test,bench}/**/*.test.ts'],
    globalSetup: 'backend/test/checkDatabase.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
