import { callbackify } from 'node:util';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { createLazyHandler } from './lazyHandler.js';
import { createTransitHandler } from './transit/transitHandler.js';

export const REGION = 'europe-west1';

const HTTP_OPTIONS = { region: REGION, invoker: 'public', memory: '512MiB', cpu: 1 };
const EVERY_MINUTE_OPTIONS = { region: REGION, schedule: 'every 1 minutes', memory: '512MiB', timeoutSeconds: 540 };

async function importTransitService() {
  const { createServedTimetableReader } = await import('./timetable/servedTimetable.js');
  const { createTransitService } = await import('./transit/transitService.js');
  return ({ database, ...services }) =>
    createTransitService({ ...services, readServedTimetable: createServedTimetableReader(database) });
}

/**
 * Defines the Cloud Functions. An entry hands in:
 * - `clock`: `getTimeMs()` gives epoch milliseconds; `getUptimeMs()` is monotonic and measures cache lifetimes;
 *   `getAuthTimeMs()` is the time by which Firebase Auth dates its tokens.
 * - `getSettings()`: `{ feedUrl, realtimeFeeds: [{ url, kind }], regionDirectory, cardService }`, where `cardService`
 *   is `{ url, apiKey }` or null. It is called at run time only, because Firebase parameters have no value while
 *   functions are being discovered.
 * - `createPushSender({ database, logger })`: optional; resolves to a PushSender (pushes/sendDeliveries.js).
 * - `createPaymentService({ database, logger })`: optional; resolves to a PaymentService (payments/paymentService.js).
 * - `requestTransitReply(request, callback)`: optional; calls transit/transitService.js in a worker thread. Without it
 *   the service runs in the main thread.
 */
export function createFunctions({ clock, getSettings, createPushSender, createPaymentService, requestTransitReply }) {
  /** `importFactory` resolves to a function that takes the services and returns the handler. */
  function defineHandler(importFactory, loadExtraServices) {
    return createLazyHandler(async (firebaseServices) => {
      const [createHandler, extraServices] = await Promise.all([
        importFactory(),
        loadExtraServices?.(firebaseServices),
      ]);
      return createHandler({ clock, settings: getSettings(), ...firebaseServices, ...extraServices });
    });
  }

  async function loadAccountServices(firebaseServices) {
    const { getAuth } = await import('firebase-admin/auth');
    const { createCardServiceClient } = await import('./cards/cardServiceClient.js');
    const { cardService: cardServiceSettings } = getSettings();
    return {
      auth: getAuth(),
      cardService: cardServiceSettings && createCardServiceClient(cardServiceSettings),
      paymentService: await createPaymentService?.(firebaseServices),
    };
  }

  async function loadPushServices(firebaseServices) {
    return { pushSender: await createPushSender?.(firebaseServices) };
  }

  return {
    // Its CORS headers are constant (transit/responses.js). The `cors` option would build a middleware for each request.
    transit: onRequest(
      { ...HTTP_OPTIONS, cpu: 2, concurrency: 250, timeoutSeconds: 30 },
      createTransitHandler({
        clock,
        logger,
        requestReply: requestTransitReply ?? callbackify(defineHandler(importTransitService)),
      }),
    ),
    account: onRequest(
      { ...HTTP_OPTIONS, cors: true, timeoutSeconds: 60 },
      defineHandler(
        async () => (await import('./account/accountHandler.js')).createAccountHandler,
        loadAccountServices,
      ),
    ),
    importTimetable: onSchedule(
      {
        region: REGION,
        schedule: 'every 30 minutes',
        memory: '8GiB',
        timeoutSeconds: 540,
        maxInstances: 1,
        concurrency: 1,
      },
      defineHandler(async () => (await import('./timetable/importHandler.js')).createImportHandler),
    ),
    indexFavourites: onDocumentWritten(
      { region: REGION, document: 'favourites/{userId}', memory: '512MiB', retry: true },
      defineHandler(async () => (await import('./pushes/subscriptions.js')).createFavouritesWriteHandler),
    ),
    fanOutAlerts: onSchedule(
      EVERY_MINUTE_OPTIONS,
      defineHandler(async () => (await import('./pushes/fanOutHandler.js')).createFanOutHandler, loadPushServices),
    ),
    runSweep: onSchedule(
      EVERY_MINUTE_OPTIONS,
      defineHandler(async () => (await import('./account/sweepHandler.js')).createSweepHandler, loadAccountServices),
    ),
  };
}
