import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses.js';

/** Admin SDK clients of the emulators. The variables set here keep them from ever reaching a real project. */
export function getAdminClients(projectId = PROJECT_ID) {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { auth: getAuth(app), database: getFirestore(app) };
}
