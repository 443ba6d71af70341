import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', root: 'domain', setupFiles: 'test/seed.ts', testTimeout: 60_000 } },
      { test: { name: 'server', root: 'server', testTimeout: 60_000, hookTimeout: 60_000 } },
    ],
  },
});
