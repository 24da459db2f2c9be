// Loads the operator's hotels, fares and on-demand settings from CSV into Firestore. See docs/operator.md.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parseOnDemand } from '@waslet/core/bookings/operatorData/parseOnDemand.js';
import { parseShuttle } from '@waslet/core/bookings/operatorData/parseShuttle.js';
import { writeOperatorData } from '../functions/src/bookings/operatorData.js';
import { createTimetableStore } from '../functions/src/timetable/timetableStore.js';

const USAGE = `Usage: npm run operator-data -- (--project FIREBASE_PROJECT_ID | --dry-run)
         [--hotels FILE --fares FILE --terminals FILE] [--on-demand FILE --premium-stops FILE]`;

const SHUTTLE_FLAGS = { hotelsFile: 'hotels', faresFile: 'fares', terminalsFile: 'terminals' };
const ON_DEMAND_FLAGS = { termsFile: 'on-demand', stopsFile: 'premium-stops' };
const STRING_FLAGS = ['project', ...Object.values(SHUTTLE_FLAGS), ...Object.values(ON_DEMAND_FLAGS)];
const OPTIONS = {
  ...Object.fromEntries(STRING_FLAGS.map((flag) => [flag, { type: 'string' }])),
  'dry-run': { type: 'boolean' },
  help: { type: 'boolean' },
};

/** Returns the files of one service under the keys of `flagByKey`, or null when none of its flags is given. */
function readServiceFiles(values, flagByKey) {
  const flags = Object.values(flagByKey);
  if (flags.every((flag) => !values[flag])) return null;
  if (flags.some((flag) => !values[flag])) throw new Error(`--${flags.join(', --')} must be given together.`);
  const readFile = (fileName) => ({ fileName, bytes: readFileSync(fileName) });
  return Object.fromEntries(Object.entries(flagByKey).map(([key, flag]) => [key, readFile(values[flag])]));
}

/** The Admin SDK is slow to load, and a dry run does not need it. */
async function connectToFirestore(projectId) {
  const { initializeApp } = await import('firebase-admin/app');
  const { getFirestore } = await import('firebase-admin/firestore');
  return getFirestore(initializeApp({ projectId }));
}

/** Resolves to a function that tells whether the current or the upcoming timetable has a stop id. */
async function loadStopPredicate(database) {
  const store = createTimetableStore(database);
  const { current, upcoming } = await store.readPointer();
  const entries = [current, upcoming].filter(Boolean);
  const storedTimetables = (await Promise.all(entries.map((entry) => store.readTimetable(entry)))).filter(Boolean);
  if (storedTimetables.length === 0) throw new Error('The project has no timetable. Run importTimetable first.');
  return (stopId) => storedTimetables.some(({ timetable }) => timetable.stops.indexById.has(stopId));
}

function printSummary({ shuttle, onDemand }) {
  if (shuttle) console.log(`Loaded ${shuttle.hotels.length} hotels and ${shuttle.fares.length} fares.`);
  if (onDemand) console.log(`Loaded the on-demand settings and ${onDemand.stopIds.length} premium stops.`);
}

async function runCommand() {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return console.log(USAGE);
  const isDryRun = values['dry-run'];
  const shuttleFiles = readServiceFiles(values, SHUTTLE_FLAGS);
  const onDemandFiles = readServiceFiles(values, ON_DEMAND_FLAGS);
  if (!(isDryRun || values.project) || !(shuttleFiles || onDemandFiles)) throw new Error(USAGE);

  const database = values.project && (await connectToFirestore(values.project));
  const isKnownStop = database && onDemandFiles ? await loadStopPredicate(database) : () => true;
  const shuttle = shuttleFiles && parseShuttle(shuttleFiles);
  const onDemand = onDemandFiles && parseOnDemand(onDemandFiles, isKnownStop);
  const errors = [shuttle, onDemand].flatMap((result) => result?.errors ?? []);
  if (errors.length > 0) throw new Error(['Nothing was changed, because of these errors:', ...errors].join('\n'));

  const data = { shuttle: shuttle?.data ?? null, onDemand: onDemand?.data ?? null };
  if (isDryRun) return console.log(JSON.stringify(data, null, 2));
  await writeOperatorData(database, data);
  printSummary(data);
}

try {
  await runCommand();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
