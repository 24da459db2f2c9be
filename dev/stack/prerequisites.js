import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';

const LOOPBACK_HOSTS = ['127.0.0.1', '::1'];

function isOnPath(command, searchPath) {
  return searchPath.split(path.delimiter).some((directory) => existsSync(path.join(directory, command)));
}

export function checkTools(environment = process.env) {
  // macOS has a `java` executable even when no runtime is installed, so it must be run.
  if (spawnSync('java', ['-version'], { env: environment }).status !== 0) {
    throw new Error('Java was not found: install Java 17 or later, which the Firestore emulator needs.');
  }
  if (!isOnPath('firebase', environment.PATH)) {
    throw new Error('The Firebase CLI was not found: install it with "npm install --global firebase-tools@14".');
  }
}

function isListening(port, host) {
  return new Promise((resolve) => {
    const socket = connect(port, host);
    socket.on('error', () => resolve(false));
    socket.on('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

/** `ports` maps the name of each part of the stack to its port. */
export async function checkPorts(ports) {
  for (const [name, port] of Object.entries(ports)) {
    const results = await Promise.all(LOOPBACK_HOSTS.map((host) => isListening(port, host)));
    if (results.includes(true)) {
      throw new Error(`Port ${port} (${name}) is in use: stop the program that listens on it and try again.`);
    }
  }
}
