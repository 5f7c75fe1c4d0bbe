import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

import { tailwindTheme } from '../../src/theme/tailwindTheme';

const tailwind = tailwindcss({
  content: [`${fileURLToPath(new URL('src', import.meta.url))}/**/*.tsx`],
  theme: {
    fontFamily: { sans: ['Inter', 'sans-serif'], mono: ['JetBrains Mono', 'monospace'] },
    extend: tailwindTheme,
  },
});

export default defineConfig({
  plugins: [react()],
  css: { postcss: { plugins: [tailwind] } },
});
