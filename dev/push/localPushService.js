// The local PushService. It polls a dev-only function for the messages that the local sender queued.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { createUuid } from '../../src/services/createUuid';
import { showPush, subscribeToPushOpens } from './pushDisplay';

const TOKEN_STORAGE_KEY = 'waslet-dev:pushToken';
const POLL_INTERVAL_MS = 3000;

/** @returns {import('../../src/services/pushService').PushService} */
export function createLocalPushService({ functionsUrl }) {
  const messageHandlers = new Set();
  let pendingToken = null;

  async function deliverQueuedMessages(token) {
    const response = await fetch(`${functionsUrl}/devPushQueue`, { method: 'POST', body: token });
    for (const message of await response.json()) {
      messageHandlers.forEach((handler) => handler(message));
      await showPush(message);
    }
  }

  async function pollQueue(token) {
    if (AppState.currentState === 'active' && messageHandlers.size > 0) {
      // Messages stay queued while the function is unreachable.
      await deliverQueuedMessages(token).catch(() => {});
    }
    setTimeout(pollQueue, POLL_INTERVAL_MS, token);
  }

  async function startPolling() {
    const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? createUuid();
    await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
    pollQueue(token);
    return token;
  }

  return {
    register: () => (pendingToken ??= startPolling()),

    onMessage(handler) {
      messageHandlers.add(handler);
      return () => messageHandlers.delete(handler);
    },

    onOpen: subscribeToPushOpens,
  };
}
