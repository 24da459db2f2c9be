// Usage: node dev/stack/withBackend.js COMMAND [ARGUMENT...]
// Runs a command against the backend on the sample region, and exits with its status. It reuses a running dev stack.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PORTS, READY_URL } from '../addresses.js';
import { parseDevFlags } from '../flags.js';
import { EMULATOR_ENVIRONMENT, startBackend } from './backend.js';
import { isResponding } from './http.js';
import { checkPorts, checkTools } from './prerequisites.js';
import { buildDevRegion } from './region.js';
import { createSupervisor } from './supervisor.js';

const supervisor = createSupervisor();
const [command, ...args] = process.argv.slice(2);

if (!(await isResponding(READY_URL))) {
  const { app, ...backendPorts } = PORTS;
  checkTools();
  await checkPorts(backendPorts);
  const flags = parseDevFlags([]);
  // Expo is not started, so READY_URL must not tell the browser tests that they can reuse this stack.
  await startBackend({ supervisor, flags, regionBuild: buildDevRegion(flags), isStackReady: () => false });
}

const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...EMULATOR_ENVIRONMENT } });
process.on('exit', () => child.kill());
const [exitCode] = await once(child, 'exit');
await supervisor.stopAndExit(exitCode ?? 1);
