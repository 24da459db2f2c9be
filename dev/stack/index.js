// `npm run dev`: starts the emulators, the local operator and Expo. See docs/development.md.
import { APP_URL, LOOPBACK_HOST, OPERATOR_URL, PORTS, TRANSIT_URL } from '../addresses.js';
import { parseDevFlags } from '../flags.js';
import { startBackend } from './backend.js';
import { startExpo, warmWebBundle } from './expo.js';
import { forwardPorts } from './forwardPorts.js';
import { checkPorts, checkTools } from './prerequisites.js';
import { buildDevRegion } from './region.js';
import { startScheduler } from './scheduledFunctions.js';
import { createSupervisor } from './supervisor.js';
import { watchFunctionSources } from './watchFunctions.js';
import { serveWebExport } from './webExport.js';

const LABEL_WIDTH = 16;

// The browser tests set this: a production bundle loads faster, and functions that never reload keep their workers.
const isProduction = process.env.WASLET_PRODUCTION === '1';

async function startProductionApp(regionBuild) {
  await regionBuild;
  await serveWebExport();
  return { App: APP_URL };
}

async function startDevelopmentApp(supervisor, regionBuild) {
  const host = process.env.WASLET_HOST || LOOPBACK_HOST;
  const isLoopback = host === LOOPBACK_HOST;
  if (!isLoopback) await forwardPorts(host, [PORTS.functions, PORTS.firestore, PORTS.auth]);
  await Promise.all([startExpo(supervisor, host), regionBuild]);
  // Metro rebuilds after the next edit, so a bundling error does not stop the stack.
  const isBundled = await warmWebBundle();
  return {
    App: isBundled ? APP_URL : `${APP_URL} (bundling failed)`,
    ...(!isLoopback && { 'On a phone': `http://${host}:${PORTS.app}` }),
  };
}

function printSummary(rows) {
  console.log(`\nWaslet is ready (${Math.round(process.uptime())} s). Press Ctrl-C to stop.\n`);
  for (const [label, text] of Object.entries(rows)) console.log(`  ${label.padEnd(LABEL_WIDTH)}${text}`);
  console.log();
}

const supervisor = createSupervisor();
const flags = parseDevFlags(process.argv.slice(2));
checkTools();
await checkPorts(PORTS);

console.log('Starting the Firebase emulators, the local operator and Expo…');
let isReady = false;
const regionBuild = buildDevRegion(flags);
const [appRows, seedRows] = await Promise.all([
  isProduction ? startProductionApp(regionBuild) : startDevelopmentApp(supervisor, regionBuild),
  startBackend({ supervisor, flags, regionBuild, isStackReady: () => isReady }),
]);
startScheduler(supervisor.printError);
if (!isProduction) watchFunctionSources();
isReady = true;

printSummary({
  ...appRows,
  'Public API': TRANSIT_URL,
  'Local operator': OPERATOR_URL,
  ...(flags.nowMs !== null && { Clock: `held at ${new Date(flags.nowMs).toISOString()}` }),
  ...seedRows,
});
