// Reads and replaces the timetable that the web app keeps in IndexedDB.
import { expect } from '@playwright/test';

// The benchmarks run outside the test runner, where the default is 5 s.
const SAVE_TIMEOUT_MS = 30_000;

/** Runs in the page. Stores `replacement` when it is given, and resolves to the stored bytes as base64, or null. */
function accessStoredTimetable(replacement) {
  return new Promise((resolve, reject) => {
    const opening = globalThis.indexedDB.open('keyval-store');
    opening.onerror = () => reject(opening.error);
    opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
    opening.onsuccess = () => {
      const store = opening.result.transaction('keyval', 'readwrite').objectStore('keyval');
      if (replacement)
        store.put(
          Uint8Array.from(atob(replacement), (character) => character.charCodeAt(0)),
          'waslet:timetable',
        );
      const reading = store.get('waslet:timetable');
      store.transaction.oncomplete = () =>
        resolve(reading.result ? btoa(Array.from(reading.result, (byte) => String.fromCharCode(byte)).join('')) : null);
    };
  });
}

export async function readSavedTimetable(page) {
  const base64 = await page.evaluate(accessStoredTimetable);
  return base64 && Buffer.from(base64, 'base64');
}

/** Stores `bytes` from a blank page on the app's origin, so that the app finds them when it next starts. */
export async function writeSavedTimetable(page, bytes) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(accessStoredTimetable, Buffer.from(bytes).toString('base64'));
}

export function waitForSavedTimetable(page) {
  return expect.poll(async () => (await readSavedTimetable(page)) !== null, { timeout: SAVE_TIMEOUT_MS }).toBe(true);
}
