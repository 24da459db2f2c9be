import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../addresses.js';

/** Signs up a new user on the Auth emulator, as the app does. Resolves to `{ userId, idToken, signedInAtMs }`. */
export async function signUpRider() {
  const app = initializeApp({ apiKey: 'emulator', projectId: PROJECT_ID }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });
  const { user } = await createUserWithEmailAndPassword(auth, `${randomUUID()}@waslet.test`, randomUUID());
  const { token, authTime } = await user.getIdTokenResult();
  await deleteApp(app);
  return { userId: user.uid, idToken: token, signedInAtMs: Date.parse(authTime) };
}
