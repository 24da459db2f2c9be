const { getDefaultConfig } = require('expo/metro-config');

/** The Metro config of both entries: Expo's default, with the region's files as assets. */
exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('pmtiles', 'pbf');
  return config;
};
