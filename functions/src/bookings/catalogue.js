import { listStopRecords } from '@waslet/core/api/records.js';
import { RequestError } from '@waslet/core/api/RequestError.js';
import { createServedTimetableReader } from '../timetable/servedTimetable.js';
import { createNetworkCache } from '../transit/networkCache.js';
import { compareNames, readOperatorData } from './operatorData.js';

const CACHE_LIFETIME_MS = 60_000;

/** What can be booked. An instance reads it once a minute, so a crowd of guests costs no Firestore reads. */
export function createCatalogue({ database, clock, logger, settings }) {
  let networkCache;
  let cachedRead = null;

  function getOperatorData() {
    if (cachedRead === null || clock.getUptimeMs() - cachedRead.startedAtMs >= CACHE_LIFETIME_MS) {
      const promise = readOperatorData(database).catch((error) => {
        cachedRead = null;
        throw error;
      });
      cachedRead = { promise, startedAtMs: clock.getUptimeMs() };
    }
    return cachedRead.promise;
  }

  async function requireNetwork() {
    networkCache ??= createNetworkCache({
      readServedTimetable: createServedTimetableReader(database),
      clock,
      logger,
      regionDirectory: settings.regionDirectory,
    });
    const latest = await networkCache.getLatest();
    if (!latest) throw new RequestError(503, 'timetable_unavailable', 'No timetable is loaded.');
    return latest.network;
  }

  return {
    /** Resolves to the on-demand settings with their `stops` and the timetable's `timeZone`, or to null. */
    async getOnDemand() {
      const { onDemand } = await getOperatorData();
      if (!onDemand) return null;
      const { stopIds, ...terms } = onDemand;
      const network = await requireNetwork();
      const { timetable } = network;
      const stops = listStopRecords({ network, timetable }, stopIds).map((stop) => ({ ...stop, premiumZone: true }));
      return { ...terms, stops: stops.sort(compareNames), timeZone: timetable.timeZone };
    },

    /** Resolves to `{ terminals, hotels, fares }`, or to null. */
    async getShuttle() {
      return (await getOperatorData()).shuttle;
    },
  };
}
