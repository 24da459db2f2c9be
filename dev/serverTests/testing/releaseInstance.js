import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildFunctions } from '../../../scripts/functions/buildFunctions.js';
import { ROOT_DIRECTORY } from '../../paths.js';
import { EMULATOR_ENVIRONMENT } from '../../stack/backend.js';

function linkDeclaredDependencies(directory) {
  const { dependencies } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const linkPath = path.join(directory, 'node_modules', name);
    mkdirSync(path.dirname(linkPath), { recursive: true });
    symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules', name), linkPath, 'junction');
  }
}

/** Runs the export `functionName` of the module at `entryPath` in the Functions Framework, in a new process. */
export async function startProcess(entryPath, functionName, environment) {
  const child = fork(path.join(import.meta.dirname, 'releaseProcess.js'), [entryPath], {
    env: { ...process.env, ...environment, FUNCTION_TARGET: functionName },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exitController = new AbortController();
  child.on('exit', () => exitController.abort());
  const receiveMessage = async () => (await once(child, 'message', { signal: exitController.signal }))[0];
  return {
    origin: `http://127.0.0.1:${await receiveMessage()}`,
    getResourceUsage() {
      child.send('getResourceUsage');
      return receiveMessage();
    },
    stop: () => child.disconnect(),
  };
}

/**
 * Builds the release functions in a temporary directory outside the project, where only their declared dependencies
 * resolve, as after a deployment. `startFunction(name, environment)` runs one of them in a new process, on
 * an emulator project of their own.
 */
export async function stageRelease(regionDirectory) {
  const directory = mkdtempSync(path.join(tmpdir(), 'waslet-functions-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  const metafile = await buildFunctions({ regionDirectory, outputDirectory: path.join(directory, 'dist') });
  cpSync(path.join(ROOT_DIRECTORY, 'functions/package.json'), path.join(directory, 'package.json'));
  linkDeclaredDependencies(directory);
  const projectEnvironment = { ...EMULATOR_ENVIRONMENT, GCLOUD_PROJECT: `demo-${randomUUID()}` };
  return {
    metafile,
    startFunction: (name, environment) =>
      startProcess(path.join(directory, 'dist/index.js'), name, { ...projectEnvironment, ...environment }),
  };
}
