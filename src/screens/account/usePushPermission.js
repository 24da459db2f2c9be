import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { useTextFormat } from '../../hooks/useTextFormat';
import { requestNotificationPermission } from '../../services/notifications';
import { ALERT_CHANNEL_ID } from '../../services/pushService';
import { setNotificationPermission } from '../../store/deviceSlice';

/**
 * `blocker` is why pushes cannot reach this phone: 'unavailable' (no PushService), 'denied', or null.
 * `requestPermission()` prompts when needed, and resolves to whether permission is granted.
 */
export function usePushPermission() {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const { pushService } = useServices();
  const permission = useSelector((state) => state.device.notificationPermission);

  async function requestPermission() {
    const status = await requestNotificationPermission({
      id: ALERT_CHANNEL_ID,
      name: t('account.notifications.alerts'),
    });
    dispatch(setNotificationPermission(status));
    return status === 'granted';
  }

  const deniedBlocker = permission === 'denied' ? 'denied' : null;
  return {
    blocker: pushService ? deniedBlocker : 'unavailable',
    isGranted: permission === 'granted',
    requestPermission,
  };
}
