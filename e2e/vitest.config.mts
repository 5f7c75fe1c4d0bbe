import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** Tests that need Linux with Xvfb, Chromium or network namespaces. */
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('../src', import.meta.url)) } },
  test: {
    include: ['e2e/**/*.test.ts'],
    globals: true,
    // Each file encodes and decodes video in real time, so the files run one at a time.
    fileParallelism: false,
    testTimeout: 90_000,
    hookTimeout: 300_000,
  },
});
