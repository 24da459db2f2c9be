import { createRequire } from 'node:module';
import path from 'node:path';
import { APP_URL, LOOPBACK_HOST, PORTS } from '../addresses.js';
import { ROOT_DIRECTORY } from '../paths.js';
import { fetchText, isResponding } from './http.js';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
export const DEV_APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/app');

/** `host` is the address at which the app reaches this computer. */
export function startExpo(supervisor, host) {
  const isLoopback = host === LOOPBACK_HOST;
  return supervisor.startService({
    name: 'Expo',
    command: process.execPath,
    args: [EXPO_CLI_PATH, 'start', '--port', String(PORTS.app), isLoopback ? '--localhost' : '--lan'],
    cwd: DEV_APP_DIRECTORY,
    env: {
      ...EXPO_ENVIRONMENT,
      // The web entry imports the app asynchronously. Without this, `warmWebBundle` would build only the entry.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_EMULATOR_HOST: host,
      REACT_NATIVE_PACKAGER_HOSTNAME: isLoopback ? undefined : host,
    },
    readyPattern: /Waiting on http/,
    problemPattern: /Bundling failed|Unable to resolve|^\s*ERROR|^\w*Error/,
  });
}

/** Requests the web bundle, so that Metro has built it before the first page load. Resolves to false when it fails. */
export async function warmWebBundle() {
  const [, bundlePath] = /<script src="([^"]+)"/.exec(await fetchText(APP_URL));
  return isResponding(new URL(bundlePath, APP_URL));
}
