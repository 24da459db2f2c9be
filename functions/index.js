// The release entry. `npm run build:functions` bundles it into dist/, beside the region's streets and places.
import path from 'node:path';
import { defineString } from 'firebase-functions/params';
import { createFunctions } from './src/createFunctions.js';
import { listRealtimeFeeds } from './src/operator/realtimeFeeds.js';

const GTFS_URL = defineString('GTFS_URL', { description: "The operator's GTFS zip." });
const TRIP_UPDATES_URL = defineString('TRIP_UPDATES_URL', { description: 'GTFS-Realtime trip updates.', default: '' });
const VEHICLES_URL = defineString('VEHICLES_URL', { description: 'GTFS-Realtime vehicle positions.', default: '' });
const ALERTS_URL = defineString('ALERTS_URL', { description: 'GTFS-Realtime service alerts.', default: '' });
const CARD_SERVICE_URL = defineString('CARD_SERVICE_URL', { description: "The operator's card service.", default: '' });
const CARD_SERVICE_KEY = defineString('CARD_SERVICE_KEY', { description: "The card service's API key.", default: '' });

export const { transit, account, importTimetable, indexFavourites, fanOutAlerts, runSweep } = createFunctions({
  clock: { getTimeMs: () => Date.now(), getUptimeMs: () => performance.now(), getAuthTimeMs: () => Date.now() },
  getSettings: () => ({
    feedUrl: GTFS_URL.value(),
    realtimeFeeds: listRealtimeFeeds({
      tripUpdates: TRIP_UPDATES_URL.value(),
      vehicles: VEHICLES_URL.value(),
      alerts: ALERTS_URL.value(),
    }),
    regionDirectory: path.join(import.meta.dirname, 'region'),
    cardService: CARD_SERVICE_URL.value() ? { url: CARD_SERVICE_URL.value(), apiKey: CARD_SERVICE_KEY.value() } : null,
  }),
});
