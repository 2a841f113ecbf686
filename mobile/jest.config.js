/* global __dirname */
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

/** Every test runs twice: as on an iPhone, and as on an Android phone. */
module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  // A worker grows with each file, and at 1.5 GB takes longer to exit than Jest waits.
  workerIdleMemoryLimit: '500MB',
};
