/**
 * The device half of push notifications. An entry hands an implementation to `createApp` as `pushService`; without
 * one, the app says that notifications are unavailable. The server half is `send` in functions/src/pushes.
 *
 * @typedef {object} PushService
 * @property {() => Promise<string>} register Resolves to this installation's token. The app calls it only after the
 *   rider has granted notification permission.
 * @property {() => Promise<void>} unregister Invalidates this installation's token with the vendor. The app calls it
 *   after a session ends, and again on each reconnection until it resolves.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage Calls `handler` for each message that
 *   arrives while the app is open. Returns the function that unsubscribes.
 * @property {(handler: (message: PushMessage) => void) => () => void} onOpen Calls `handler` when the rider opens a
 *   message, including the one that launched the app. Returns the function that unsubscribes.
 *
 * @typedef {{ alertId: string, title: string, body: string }} PushMessage
 */

/** The Android notification channel that an implementation posts to. */
export const ALERT_CHANNEL_ID = 'alerts';
