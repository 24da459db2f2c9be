// Builds the dev app's region directory and the local operator's feed. It runs in a worker thread, so that the main
// thread can handle Ctrl-C during a cold build. It posts the operator's feed, or null with --feed.
import path from 'node:path';
import { parentPort, workerData } from 'node:worker_threads';
import { isInsideBounds } from '@waslet/core/geo/bounds.js';
import { importFeed } from '@waslet/core/gtfs/importFeed.js';
import { loadTimetable } from '@waslet/core/timetable/loadTimetable.js';
import { buildGlyphOnlyRegion, buildRegion } from '../../scripts/region/buildRegion.js';
import { operator } from '../../src/config/operator.js';
import { readSourceBytes } from '../flags.js';
import { loadOperatorFeed } from '../operator/loadOperatorFeed.js';
import { getRegionSource } from '../regionSource.js';
import { writeFileAtomically } from '../writeFileAtomically.js';
import { findServiceCentre } from './serviceCentre.js';

const { flags, regionDirectory } = workerData;
const buildOptions = { onProgress: (progressText) => parentPort.postMessage({ progressText }) };

const readTimetable = (zipBytes) => loadTimetable(importFeed(zipBytes).bytes);

function writeOperatorOverrides(overrides) {
  writeFileAtomically(path.join(regionDirectory, 'settings.json'), JSON.stringify(overrides));
}

async function buildForRealFeed() {
  const timetable = readTimetable(await readSourceBytes(flags.feedSource));
  const { name } = timetable.agencies[0];
  if (flags.osmPath) await buildRegion(await getRegionSource(flags.osmPath), regionDirectory, buildOptions);
  else await buildGlyphOnlyRegion({ name, bounds: timetable.bounds }, regionDirectory);
  writeOperatorOverrides({ name, capital: findServiceCentre(timetable) });
  return null;
}

async function buildForLocalOperator() {
  const operatorFeed = await loadOperatorFeed(flags.osmPath, buildOptions);
  const { name, bounds } = await buildRegion(await getRegionSource(flags.osmPath), regionDirectory, buildOptions);
  const containsCapital = isInsideBounds(bounds, operator.capital);
  writeOperatorOverrides(
    containsCapital ? {} : { name, capital: findServiceCentre(readTimetable(operatorFeed.zipBytes)) },
  );
  return operatorFeed;
}

parentPort.postMessage({ operatorFeed: await (flags.feedSource ? buildForRealFeed() : buildForLocalOperator()) });
