const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const {
  checkReleaseConfig,
  writeBuildConfig,
} = require('./scripts/buildConfig');

// Gradle and Xcode load this file too, so no build ships stale settings.
const buildConfig = writeBuildConfig();
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // npm hoists the workspace's dependencies to the repository root.
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
  transformer: {
    getTransformOptions(entryPoints, options) {
      if (!options.dev) {
        checkReleaseConfig(buildConfig);
      }
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options
      );
    },
  },
});
