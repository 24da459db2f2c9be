import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsWatched } from '../../hooks/useIsWatched';
import { useServices } from '../../hooks/useServices';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { createNotificationChannel, readNotificationPermission } from '../../services/notifications';
import { ALERT_CHANNEL_ID } from '../../services/pushService';
import { accountApi } from '../../store/accountApi';
import { setNotificationPermission, setPushToken } from '../../store/deviceSlice';
import { selectUser } from '../../store/sessionSlice';
import { transitApi } from '../../store/transitApi';

const registerForPushes =
  (channelName) =>
  async (dispatch, _getState, { pushService }) => {
    await createNotificationChannel({ id: ALERT_CHANNEL_ID, name: channelName });
    const token = await pushService.register();
    dispatch(setPushToken(token));
    await dispatch(accountApi.endpoints.registerPushToken.initiate(token)).unwrap();
  };

/** Registers this phone for the signed-in user's pushes, and opens a pushed alert. Mounted once, at the root. */
export function PushHost() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const { pushService } = useServices();
  const isInForeground = useIsWatched();
  const isOffline = useIsOffline();
  const uid = useSelector(selectUser)?.uid;
  const isGranted = useSelector((state) => state.device.notificationPermission === 'granted');
  const recipientUid = pushService && isGranted ? uid : undefined;

  useEffect(() => {
    if (!pushService || !isInForeground) return;
    readNotificationPermission().then((permission) => dispatch(setNotificationPermission(permission)));
  }, [dispatch, pushService, isInForeground]);

  useEffect(() => {
    if (!recipientUid || !isInForeground || isOffline) return;
    dispatch(registerForPushes(t('account.notifications.alerts'))).catch((error) =>
      console.info(`The push token was not registered: ${error.code ?? error.message}`),
    );
  }, [dispatch, t, recipientUid, isInForeground, isOffline]);

  useEffect(() => {
    if (!recipientUid) return undefined;
    return pushService.onMessage(() => dispatch(transitApi.util.invalidateTags(['alerts'])));
  }, [dispatch, pushService, recipientUid]);

  useEffect(
    () => pushService?.onOpen(({ alertId }) => openScreen('AlertDetail', { alertId })),
    [pushService, openScreen],
  );

  return null;
}
