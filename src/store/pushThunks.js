import pLimit from 'p-limit';
import { createNotificationChannel } from '../services/notifications';
import { ALERT_CHANNEL_ID } from '../services/pushService';
import { accountApi } from './accountApi';
import { setPushToken } from './deviceSlice';

// A registration waits for an unregistration in flight, which would otherwise invalidate the new token.
const runInOrder = pLimit(1);

export const registerForPushes =
  (channelName) =>
  (dispatch, _getState, { pushService }) =>
    runInOrder(async () => {
      await createNotificationChannel({ id: ALERT_CHANNEL_ID, name: channelName });
      const token = await pushService.register();
      dispatch(setPushToken(token));
      await dispatch(accountApi.endpoints.registerPushToken.initiate(token)).unwrap();
    });

/** Needs no session, so it also stops the pushes of a user whose token the server could not be asked to remove. */
export const unregisterFromPushes =
  () =>
  (dispatch, _getState, { pushService }) =>
    runInOrder(async () => {
      await pushService.unregister();
      dispatch(setPushToken(null));
    });
