// A production web build of the dev entry, served as static files. Metro's own server takes about 2 s of CPU to
// serialise the bundle again for every page load.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { PORTS } from '../addresses.js';
import { STATE_DIRECTORY } from '../paths.js';
import { DEV_APP_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo.js';

export async function exportWebApp({ outputDirectory, isMinified }) {
  const args = ['export', '--platform', 'web', '--output-dir', outputDirectory, ...(isMinified ? [] : ['--no-minify'])];
  const exporting = promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: DEV_APP_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  process.on('exit', () => exporting.child.kill());
  await exporting;
}

/** Serves the files in `exportDirectory`, and the app's page for any other path. */
export function createExportRouter(exportDirectory) {
  return express
    .Router()
    .use(express.static(exportDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: exportDirectory }));
}

export async function serveWebExport() {
  const outputDirectory = path.join(STATE_DIRECTORY, 'web');
  await exportWebApp({ outputDirectory, isMinified: false });
  await once(express().use(createExportRouter(outputDirectory)).listen(PORTS.app, 'localhost'), 'listening');
}
