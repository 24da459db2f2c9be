// `npm run check:release` exports the release app for iOS and Android, bundles the release functions, and fails when
// any of the three contains a module that must not ship.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildFunctions } from './functions/buildFunctions.js';
import { buildRegion } from './region/buildRegion.js';
import { createExtractSource } from './region/extractSource.js';
import { RELEASE_REGION_DIRECTORY, resolveProjectPath } from './region/paths.js';
import { writeTinyExtract } from './region/testing/tinyExtract.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const FORBIDDEN_MODULE = /^(dev|e2e|scripts)\/|^(core|src|functions)\/(.*\/)?testing\//;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'waslet-release-'));
const removeOnExit = (directory) => process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
removeOnExit(outputDirectory);
process.on('SIGINT', () => process.exit(1));

/** The generated region is removed at exit, so that a later build cannot ship it. */
async function buildTemporaryRegion() {
  removeOnExit(RELEASE_REGION_DIRECTORY);
  const extractPath = path.join(outputDirectory, 'tiny.osm.pbf');
  await writeTinyExtract(extractPath);
  await buildRegion(createExtractSource(extractPath), RELEASE_REGION_DIRECTORY);
}

function exportApp() {
  const args = ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--no-bytecode', '--no-minify'];
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args, '--output-dir', path.join(outputDirectory, 'app')], {
    cwd: resolveProjectPath('.'),
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listAppModules(platform) {
  const bundleDirectory = path.join(outputDirectory, 'app/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources)
    .map((source) => source.replace(/^\//, ''));
}

/** `entryPath` must be among `modulePaths`, which shows that they are relative to the project as the check assumes. */
function checkModules(bundleName, entryPath, modulePaths) {
  if (!modulePaths.includes(entryPath)) throw new Error(`The ${bundleName} bundle does not list ${entryPath}.`);
  const forbiddenPaths = modulePaths.filter((modulePath) => FORBIDDEN_MODULE.test(modulePath));
  if (forbiddenPaths.length > 0) throw new Error(`The ${bundleName} bundle contains ${forbiddenPaths.join(', ')}.`);
  console.log(`${bundleName}: ${modulePaths.length} modules, none from dev/.`);
}

if (!existsSync(RELEASE_REGION_DIRECTORY)) await buildTemporaryRegion();

const { inputs } = await buildFunctions({
  regionDirectory: RELEASE_REGION_DIRECTORY,
  outputDirectory: path.join(outputDirectory, 'functions'),
});
checkModules('functions', 'functions/index.js', Object.keys(inputs));

exportApp();
for (const platform of ['ios', 'android']) checkModules(platform, 'index.js', listAppModules(platform));
