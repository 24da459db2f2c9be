import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '../ui/Banner';
import { useToast } from '../ui/Toast';

/** Says why the notify switches are greyed. `blocker` is 'unavailable', 'denied' or null. */
export function PushNotice({ blocker }) {
  const { t } = useTranslation();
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
