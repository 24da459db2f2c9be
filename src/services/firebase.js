import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
// The lite client has no listeners and no cache of its own. The store does the caching.
import { getFirestore } from 'firebase/firestore/lite';
import { authPersistence } from './authPersistence';

export function createFirebaseClients(firebaseOptions) {
  const app = initializeApp(firebaseOptions);
  return { auth: initializeAuth(app, { persistence: authPersistence }), firestore: getFirestore(app) };
}
