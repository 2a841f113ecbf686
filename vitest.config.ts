import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,backend,dev,test,bench}/**/*.test.ts'],
    globalSetup: 'backend/test/checkDatabase.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Published as ES modules in a CommonJS package, which Node cannot load by itself.
    server: { deps: { inline: ['react-native-sse'] } },
  },
});
