// A feed is `{ name, path, readBytes(state, nowMs) }`.
import { readFile } from 'node:fs/promises';
import { buildRealtimeFeed } from '../realtime/buildRealtimeFeeds.js';

const REALTIME_PATHS = {
  tripUpdates: '/realtime/trip-updates.pb',
  vehicles: '/realtime/vehicles.pb',
  alerts: '/realtime/alerts.pb',
};

/** The GTFS feed of the simulated network, followed by its three realtime feeds. */
export const SIMULATED_FEEDS = [
  { name: 'gtfs', path: '/gtfs.zip', readBytes: (state) => state.zipBytes },
  ...Object.entries(REALTIME_PATHS).map(([name, path]) => ({
    name,
    path,
    readBytes: (state, nowMs) => buildRealtimeFeed(name, state.network, state.frozenAtMs ?? nowMs, state.scenario),
  })),
];

/** Serves a file, which is read at each request so that it can be replaced while the operator runs. */
export function createFileFeed(name, filePath) {
  return { name, path: `/files/${name}`, readBytes: () => readFile(filePath) };
}
