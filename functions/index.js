// The release entry. `npm run build:functions` bundles it into dist/, beside the region's streets and places.
import path from 'node:path';
import { defineString } from 'firebase-functions/params';
import { createLazyHandler } from './src/lazyHandler.js';
import { listRealtimeFeeds } from './src/operator/realtimeFeeds.js';
import { SYSTEM_CLOCK } from './src/systemClock.js';
import { createServedTimetableReader } from './src/timetable/servedTimetable.js';
import { createWorkerFunction } from './src/workerFunction.js';

const GTFS_URL = defineString('GTFS_URL', { description: "The operator's GTFS zip." });
const TRIP_UPDATES_URL = defineString('TRIP_UPDATES_URL', { description: 'GTFS-Realtime trip updates.', default: '' });
const VEHICLES_URL = defineString('VEHICLES_URL', { description: 'GTFS-Realtime vehicle positions.', default: '' });
const ALERTS_URL = defineString('ALERTS_URL', { description: 'GTFS-Realtime service alerts.', default: '' });
const CARD_SERVICE_URL = defineString('CARD_SERVICE_URL', { description: "The operator's card service.", default: '' });
const CARD_SERVICE_KEY = defineString('CARD_SERVICE_KEY', { description: "The card service's API key.", default: '' });

const getSettings = () => ({
  feedUrl: GTFS_URL.value(),
  realtimeFeeds: listRealtimeFeeds({
    tripUpdates: TRIP_UPDATES_URL.value(),
    vehicles: VEHICLES_URL.value(),
    alerts: ALERTS_URL.value(),
  }),
  regionDirectory: path.join(import.meta.dirname, 'region'),
  cardService: CARD_SERVICE_URL.value() ? { url: CARD_SERVICE_URL.value(), apiKey: CARD_SERVICE_KEY.value() } : null,
});

// The host's HTTP stack and gzip cost as much as computing a reply, so each half has a thread.
const transitWorker = createWorkerFunction(new URL('./transitWorker.js', import.meta.url), {
  getWorkerData: getSettings,
  handleCall: createLazyHandler(({ database }) => createServedTimetableReader(database)),
});
// The worker starts before the import below, so that it loads the region while this thread loads Firebase.
if (process.env.FUNCTION_TARGET === 'transit') transitWorker.start();
const { createFunctions } = await import('./src/createFunctions.js');

export const { transit, account, importTimetable, indexFavourites, fanOutAlerts, runSweep } = createFunctions({
  clock: SYSTEM_CLOCK,
  getSettings,
  requestTransitReply: transitWorker.call,
});
