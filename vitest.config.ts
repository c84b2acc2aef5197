import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,sandbox,cli,testkit}/src/**/*.test.ts', 'proofs/**/*.test.ts'],
    globalSetup: 'testkit/src/vitest/globalSetup.ts',
    // Loading the server and PGlite again for each file would take longer than most files' tests.
    isolate: false,
    // Optimizing PGlite's WebAssembly costs more than it saves in a test.
    execArgv: ['--liftoff-only'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
