import path from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@shared': path.resolve(import.meta.dirname, 'shared') } },
  test: {
    include: ['{shared,server,demo,scripts}/**/*.test.ts'],
    globalSetup: 'demo/testing/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
