const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// dev/ is its own Expo project, so the app's source is outside the project root.
config.watchFolders = [path.dirname(__dirname)];
// A new image in a watched directory would refresh the running app.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](\.venv|\.mypy_cache|screenshots|test-results|data[\\/]photos)[\\/]/,
].flat();

module.exports = config;
