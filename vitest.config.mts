import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile/src', import.meta.url)) } },
  test: {
    include: ['{core,api,mobile,tests}/**/*.test.ts'],
    globalSetup: 'tests/build-server.ts',
    testTimeout: 60_000,
  },
});
