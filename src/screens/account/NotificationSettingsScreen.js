import { useDispatch, useSelector } from 'react-redux';
import { PushNotice } from '../../components/account/PushNotice';
import { ListRow } from '../../components/ui/ListRow';
import { Page } from '../../components/ui/Page';
import { Section } from '../../components/ui/Section';
import { Toggle } from '../../components/ui/Toggle';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { selectFavourites } from '../../store/favouritesSlice';
import { updateProfile } from '../../store/profileThunks';
import { selectProfile } from '../../store/sessionSlice';
import { usePushPermission } from './usePushPermission';
import { useLeaveWhenSignedOut } from './useSessionGuards';

export function NotificationSettingsScreen() {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const showError = useErrorToast();
  const profile = useSelector(selectProfile);
  const notifyingCount = useSelector(selectFavourites).filter(({ notify }) => notify).length;
  const { blocker, isGranted, requestPermission } = usePushPermission();
  useLeaveWhenSignedOut();

  async function setPushEnabled(pushEnabled) {
    if (pushEnabled && !(await requestPermission())) return;
    await dispatch(updateProfile({ pushEnabled })).catch(showError);
  }

  return (
    <Page>
      <PushNotice blocker={blocker} />
      <Section note={t('account.notifications.note')}>
        <ListRow
          icon="bell"
          title={t('account.notifications.alerts')}
          subtitle={t('account.notifications.alertsHint')}
          trailing={
            <Toggle
              label={t('account.notifications.alerts')}
              value={isGranted && Boolean(profile?.pushEnabled)}
              isDisabled={blocker !== null}
              onValueChange={setPushEnabled}
            />
          }
        />
        <ListRow
          icon="heart"
          title={t('account.notifications.chooseFavourites')}
          subtitle={t('account.notifications.notifyingCount', { count: notifyingCount })}
          onPress={() => openScreen('Favourites')}
        />
      </Section>
    </Page>
  );
}
