const { tailwindTheme } = require('./src/theme/tailwindTheme');
const { fontFamilies } = require('./src/theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/components/**/*.{ts,tsx}', './src/{providers,theme}/*.tsx'],
  presets: [require('nativewind/preset')],
  // The app is dark only, and sets the colour scheme in its config.
  darkMode: 'class',
  // `font-medium` and the like select a font family. A weight on top would be synthesized.
  corePlugins: { fontWeight: false },
  theme: { fontFamily: fontFamilies, extend: tailwindTheme },
};
