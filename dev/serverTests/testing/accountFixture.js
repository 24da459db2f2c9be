import { listenDuringTest } from '../../../functions/src/testing/feedServer.js';
import { createAccountHandler } from '../../../functions/src/account/accountHandler.js';
import { createSweepHandler } from '../../../functions/src/account/sweepHandler.js';
import { getAdminClients } from '../../adminClients.js';
import { createFunctionServer } from './functionServer.js';
import { signUpRider } from './signUpRider.js';
import { createTransitFixture } from './transitFixture.js';

/** Every document of `database` as one string, for searching for marker values. */
export async function dumpDatabase(database) {
  const snapshots = await Promise.all((await database.listCollections()).map((collection) => collection.get()));
  return JSON.stringify(snapshots.flatMap(({ docs }) => docs.map((entry) => [entry.ref.path, entry.data()])));
}

/** The `account` function and the sweep on an empty Firestore project. `overrides` replace or add services. */
export async function createAccountFixture(t, overrides) {
  const transit = await createTransitFixture(t);
  const { database, logger } = transit;
  const clock = { ...transit.clock, getAuthTimeMs: () => Date.now() };
  const settings = { realtimeFeeds: [], regionDirectory: import.meta.dirname };
  const services = { clock, database, logger, settings, auth: getAdminClients().auth, ...overrides };
  const origin = await listenDuringTest(t, createFunctionServer(createAccountHandler(services)));

  /** Resolves to `{ status, body }`. A null `idToken` sends no Authorization header. */
  async function sendRequest(idToken, method, path, body) {
    const headers = { 'Content-Type': 'application/json', ...(idToken && { Authorization: `Bearer ${idToken}` }) };
    const response = await fetch(origin + path, { method, headers, body: JSON.stringify(body) });
    return { status: response.status, body: await response.json() };
  }

  async function createRider() {
    const rider = await signUpRider();
    return { ...rider, sendRequest: (...request) => sendRequest(rider.idToken, ...request) };
  }

  return { ...transit, ...services, services, sendRequest, createRider, runSweep: createSweepHandler(services) };
}
