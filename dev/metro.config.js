const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];

// Tailwind resolves its paths from the working directory, so run Expo from the repository root.
module.exports = withNativeWind(config, { input: './global.css' });
