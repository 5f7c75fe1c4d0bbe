import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** Tests of code that runs under Node. Code that imports React Native is in jest.config.js. */
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{protocol,desktop,dev,bench}/**/*.test.ts', 'src/{domain,stores}/**/*.test.ts'],
    globals: true,
    testTimeout: 30_000,
  },
});
