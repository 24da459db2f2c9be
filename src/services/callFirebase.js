import pTimeout, { TimeoutError } from 'p-timeout';

const TIMEOUT_MS = 15_000;

// Production answers `invalid-credential` for an unknown address and a wrong password alike; the emulator does not.
const APP_CODES_BY_FIREBASE_CODE = {
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-credential': 'credentials_wrong',
  'auth/invalid-email': 'email_invalid',
  'auth/network-request-failed': 'offline',
  'auth/password-does-not-meet-requirements': 'password_too_weak',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/user-disabled': 'account_disabled',
  'auth/user-not-found': 'credentials_wrong',
  'auth/user-token-expired': 'unauthenticated',
  'auth/weak-password': 'password_too_weak',
  'auth/wrong-password': 'credentials_wrong',
  'permission-denied': 'permission_denied',
  unauthenticated: 'unauthenticated',
  unavailable: 'unavailable',
  // The Firestore lite client's code for a request that got no HTTP response.
  unknown: 'offline',
};

/** Awaits a Firebase SDK call with a timeout. It rejects with an Error whose `code` is an app error code. */
export async function callFirebase(pendingCall) {
  try {
    return await pTimeout(pendingCall, { milliseconds: TIMEOUT_MS });
  } catch (cause) {
    const code = cause instanceof TimeoutError ? 'offline' : (APP_CODES_BY_FIREBASE_CODE[cause.code] ?? 'unknown');
    throw Object.assign(new Error(cause.message, { cause }), { code });
  }
}
