import * as z from 'zod/mini';
import { NETWORK_PATH } from '../paths.js';
import { getValidDates } from '../records.js';

export const networkEndpoint = {
  pattern: NETWORK_PATH,
  querySchema: z.object({}),
  answer: ({ network, timetable }) => ({
    timetableVersion: timetable.version,
    timeZone: timetable.timeZone,
    bounds: timetable.bounds,
    premiumStopIds: [...network.premiumStopIds],
    agency: timetable.agencies[0],
    ...getValidDates(timetable),
  }),
};
