import { randomUUID } from 'node:crypto';
import { getAdminClients } from './adminClients.js';

const TEST_EMAIL = 'rider@waslet.test';
const TEST_PASSWORD = 'waslet-dev';

/** Creates a rider with a profile on the emulators. Resolves to `{ userId, email, password }`. */
export async function createTestLogin(email = `rider-${randomUUID().slice(0, 8)}@waslet.test`) {
  const { auth, database } = getAdminClients();
  const { uid } = await auth.createUser({ email, password: TEST_PASSWORD });
  await database.doc(`users/${uid}`).set({ displayName: 'Test Rider', locale: 'en', pushEnabled: true });
  return { userId: uid, email, password: TEST_PASSWORD };
}

export async function seedTestLogin() {
  await createTestLogin(TEST_EMAIL);
  return { 'Test login': `${TEST_EMAIL}, password ${TEST_PASSWORD}` };
}
