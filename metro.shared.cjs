const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const CORE_DIRECTORY = join(__dirname, 'core');

/**
 * Inline requires evaluate a module at its first use, so start-up does not pay for screens that it never shows. The
 * core is exempt, because each use of an import would be a call to `require` inside the planner's loops.
 */
async function getTransformOptions() {
  const corePaths = readdirSync(CORE_DIRECTORY, { recursive: true });
  const blockList = Object.fromEntries(corePaths.map((path) => [join(CORE_DIRECTORY, path), true]));
  return { transform: { experimentalImportSupport: true, inlineRequires: { blockList } } };
}

/** The Metro config of both entries: Expo's default, with inline requires and the region's files as assets. */
exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('pmtiles', 'pbf');
  config.transformer.getTransformOptions = getTransformOptions;
  return config;
};
