// The dev entry: the release's functions with the dev clock and the addresses that the dev stack chose.
import { onRequest } from 'firebase-functions/https';
import { createFunctions, REGION } from '../../functions/src/createFunctions.js';
import { createLazyHandler } from '../../functions/src/lazyHandler.js';
import { CARD_SERVICE_KEY, CARD_SERVICE_PATH, OPERATOR_URL } from '../addresses.js';
import { devClock } from '../clock.js';
import { createLocalPaymentService } from '../payments/localPaymentServer.js';
import { readDevSettings } from '../settings.js';
import { getDevUptimeMs } from './cacheExpiry.js';

const cardService = { url: OPERATOR_URL + CARD_SERVICE_PATH, apiKey: CARD_SERVICE_KEY };
const importPushQueue = () => import('../push/localPushQueue.js');

export const { transit, account, importTimetable, indexFavourites, fanOutAlerts, runSweep } = createFunctions({
  clock: { getTimeMs: devClock.getTimeMs, getUptimeMs: getDevUptimeMs, getAuthTimeMs: () => Date.now() },
  getSettings: () => ({ ...readDevSettings(), cardService }),
  createPaymentService: createLocalPaymentService,
  createPushSender: async (services) => (await importPushQueue()).createLocalPushSender(services),
});

export const devPushQueue = onRequest(
  { region: REGION, cors: true },
  createLazyHandler(async (services) => (await importPushQueue()).createPushQueueHandler(services)),
);
