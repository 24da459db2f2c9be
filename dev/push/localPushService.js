// The local PushService. It polls a dev-only function for the messages that the local sender queued.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { createUuid } from '../../src/services/createUuid';
import { showPush, subscribeToPushOpens } from './pushDisplay';

const TOKEN_STORAGE_KEY = 'waslet-dev:pushToken';
const POLL_INTERVAL_MS = 3000;

/** @returns {import('../../src/services/pushService').PushService} */
export function createLocalPushService({ functionsUrl }) {
  async function deliverQueuedMessages(handler) {
    const token = await AsyncStorage.getItem(TOKEN_STORAGE_KEY);
    if (token === null || AppState.currentState !== 'active') return;
    const response = await fetch(`${functionsUrl}/devPushQueue`, { method: 'POST', body: token });
    for (const message of await response.json()) {
      handler(message);
      await showPush(message);
    }
  }

  return {
    async register() {
      const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? createUuid();
      await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
      return token;
    },

    unregister: () => AsyncStorage.removeItem(TOKEN_STORAGE_KEY),

    /** The queue gives each message once, so this service supports one subscriber at a time. */
    onMessage(handler) {
      let isSubscribed = true;
      async function pollQueue() {
        if (!isSubscribed) return;
        // Messages stay queued while the function is unreachable.
        await deliverQueuedMessages(handler).catch(() => {});
        setTimeout(pollQueue, POLL_INTERVAL_MS);
      }
      pollQueue();
      return () => {
        isSubscribed = false;
      };
    },

    onOpen: subscribeToPushOpens,
  };
}
