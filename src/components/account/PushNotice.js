import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { useTextFormat } from '../../hooks/useTextFormat';
import { Banner } from '../ui/Banner';
import { useToast } from '../ui/Toast';

/** Says why the notify switches are greyed. `blocker` is 'unavailable', 'denied' or null. */
export function PushNotice({ blocker }) {
  const { t } = useTextFormat();
  const showToast = useToast();
  if (!blocker) return null;
  if (blocker === 'unavailable') return <Banner icon="bellOff" title={t('account.notifications.unavailable')} />;

  function openSettings() {
    // A page cannot open the browser's settings.
    if (Platform.OS === 'web') showToast({ message: t('account.notifications.browserSettings') });
    else Linking.openSettings();
  }

  return (
    <Banner
      icon="bellOff"
      title={t('account.notifications.denied')}
      actionLabel={t('account.notifications.openSettings')}
      onAction={openSettings}
    />
  );
}
