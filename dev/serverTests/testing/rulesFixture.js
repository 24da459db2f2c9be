import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { getAdminClients } from '../../adminClients.js';
import { ROOT_DIRECTORY } from '../../paths.js';

export const ROLES = ['guest', 'owner', 'stranger', 'deleted user'];

/** Resolves to 'allowed' or 'denied'. Any failure other than a refusal by the rules rejects. */
export async function getOutcome(operation) {
  try {
    await operation;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}

/** Loads the shipped firestore.rules into an empty project of the emulator. */
export async function createRulesFixture() {
  setLogLevel('silent');
  const projectId = `demo-${randomUUID()}`;
  const rules = readFileSync(join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  const adminDatabase = getAdminClients(projectId).database;
  after(() => environment.cleanup());

  /** Resolves to a new `ownerId` and a `client` that has `role` towards that user's documents. */
  async function createClient(role = 'owner') {
    const ownerId = randomUUID();
    if (role === 'deleted user') await adminDatabase.doc(`deletions/${ownerId}`).set({ completedAtMs: null });
    const context =
      role === 'guest'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(role === 'stranger' ? randomUUID() : ownerId);
    return { ownerId, client: context.firestore() };
  }

  return { adminDatabase, createClient };
}
