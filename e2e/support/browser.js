import which from 'which';
import { operator } from '../../src/config/operator.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium preloads its address bar's pages for each context, which costs about 2 s of CPU a test. This list replaces
// Playwright's own, so it also names the features that would contact the network.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  'AimEnabled',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
];

/** Options of a browser context that stands for a rider's phone in the capital. */
export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Malta',
  permissions: ['geolocation'],
  geolocation: { latitude: operator.capital.lat, longitude: operator.capital.lon },
};

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return { executablePath, args: [`--disable-features=${DISABLED_FEATURES.join()}`] };
}
