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
// An emulator worker shares its CPU with Metro, the browser and the local operator, so it needs longer than production.
const waitLimits = { refreshMs: 3000, firstLoadMs: 25_000 };
const importPushQueue = () => import('../push/localPushQueue.js');

export const { transit, account, importTimetable, indexFavourites, fanOutAlerts, runSweep } = createFunctions({
  clock: { getTimeMs: devClock.getTimeMs, getUptimeMs: getDevUptimeMs, getAuthTimeMs: () => Date.now() },
  getSettings: () => ({ ...readDevSettings(), waitLimits, cardService }),
  createPaymentService: createLocalPaymentService,
  createPushSender: async (services) => (await importPushQueue()).createLocalPushSender(services),
});

export const devPushQueue = onRequest(
  { region: REGION, cors: true },
  createLazyHandler(async (services) => (await importPushQueue()).createPushQueueHandler(services)),
);
