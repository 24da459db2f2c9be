import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsWatched } from '../../hooks/useIsWatched';
import { useServices } from '../../hooks/useServices';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { readNotificationPermission } from '../../services/notifications';
import { setNotificationPermission } from '../../store/deviceSlice';
import { registerForPushes, unregisterFromPushes } from '../../store/pushThunks';
import { selectUser } from '../../store/sessionSlice';
import { transitApi } from '../../store/transitApi';

/** Keeps this phone registered for pushes only while a user is signed in, and opens a pushed alert. Mounted once. */
export function PushHost() {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const { pushService } = useServices();
  const isInForeground = useIsWatched();
  const isOffline = useIsOffline();
  const uid = useSelector(selectUser)?.uid;
  const isGranted = useSelector((state) => state.device.notificationPermission === 'granted');
  const recipientUid = pushService && isGranted ? uid : undefined;
  const hasToken = useSelector((state) => state.device.pushToken !== null);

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
    if (!pushService || uid || !hasToken || !isInForeground || isOffline) return;
    dispatch(unregisterFromPushes()).catch((error) =>
      console.info(`The push token was not unregistered: ${error.message}`),
    );
  }, [dispatch, pushService, uid, hasToken, isInForeground, isOffline]);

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
