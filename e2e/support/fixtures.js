import { test as baseTest, expect } from '@playwright/test';
import { PORTS } from '../../dev/addresses.js';
import { localOperator } from '../../dev/operator/client.js';
import { createTranslator } from './translator.js';

const EXTERNAL_URL = /^https?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/;
const FIREBASE_URL = new RegExp(`^http://[^/]+:(${PORTS.functions}|${PORTS.firestore}|${PORTS.auth})/`);
const DEFAULT_FONT_SIZE = 16;

export const test = baseTest.extend({
  /** The browser's text size as a factor. */
  fontScale: [1, { option: true }],

  /** The time at which the dev clock starts in each test. Null leaves the clock as it is. */
  startTimeMs: [null, { option: true }],

  devClock: [
    async ({ startTimeMs }, runTest) => {
      if (startTimeMs === null) return runTest();
      await localOperator.setClock({ nowMs: startTimeMs });
      await runTest();
      return localOperator.reset();
    },
    { auto: true },
  ],

  /** Fails the test on a request that leaves loopback and on an uncaught error. */
  page: async ({ page, context, fontScale }, runTest) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(`Uncaught error: ${error.stack}`));
    await context.route(EXTERNAL_URL, (route) => {
      faults.push(`External request: ${route.request().url()}`);
      return route.abort();
    });
    // Metro would reload the page in the middle of a test when a source file is saved.
    await context.routeWebSocket(/\/(hot|message)/, () => {});
    const devtoolsSession = await context.newCDPSession(page);
    await devtoolsSession.send('Page.setFontSizes', { fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale } });

    await runTest(page);
    expect(faults).toEqual([]);
  },

  /** The app's translation function for the browser's locale. */
  t: async ({ locale }, runTest) => {
    const [language] = locale.split('-');
    await runTest(await createTranslator(language));
  },

  /** The local operator's controls. Its state and the dev clock are reset after the test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  operator: async ({}, runTest) => {
    await runTest(localOperator);
    await localOperator.reset();
  },

  /** Cuts the app off from Firebase while its own files still load, as on a phone with no signal. */
  firebasePorts: async ({ context }, runTest) => {
    await runTest({
      block: () => context.route(FIREBASE_URL, (route) => route.abort('internetdisconnected')),
      unblock: () => context.unroute(FIREBASE_URL),
    });
  },
});

export { expect };
