const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspaces and the hoisted packages are outside Metro's project root.
  watchFolders: [path.join(repositoryRoot, 'libs'), path.join(repositoryRoot, 'node_modules')],
});
