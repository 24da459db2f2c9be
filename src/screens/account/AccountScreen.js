import * as Linking from 'expo-linking';
import { useState, useTransition } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { GuestCard, IdentityCard } from '../../components/account/IdentityCard';
import { Dialog } from '../../components/ui/Dialog';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Page } from '../../components/ui/Page';
import { Section } from '../../components/ui/Section';
import { useToast } from '../../components/ui/Toast';
import { useServices } from '../../hooks/useServices';
import { useTextFormat } from '../../hooks/useTextFormat';
import { LANGUAGE_NAMES } from '../../locales/languages';
import { selectProfile, selectUser } from '../../store/sessionSlice';
import { signOut } from '../../store/sessionThunks';
import { EditNameDialog } from './EditNameDialog';

function CustomerCareSection() {
  const { t } = useTextFormat();
  const { email, socialUrl } = useServices().customerCare;
  const showToast = useToast();
  const externalIcon = <Icon name="external" size={18} tone="secondary" />;

  function openAddress(url, address) {
    Linking.openURL(url).catch(() => showToast({ message: t('account.care.cannotOpen', { address }) }));
  }

  return (
    <Section label={t('account.care.title')}>
      <ListRow
        icon="mail"
        tone="green"
        role="link"
        title={t('account.care.email')}
        subtitle={email}
        trailing={externalIcon}
        onPress={() => openAddress(`mailto:${email}?subject=${encodeURIComponent(t('common.appName'))}`, email)}
      />
      <ListRow
        icon="message"
        tone="green"
        role="link"
        title={t('account.care.social')}
        subtitle={t('account.care.socialHint')}
        trailing={externalIcon}
        onPress={() => openAddress(socialUrl, socialUrl)}
      />
    </Section>
  );
}

function SessionSection({ onDeleteAccount }) {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, startSignOut] = useTransition();
  const showToast = useToast();

  function handleSignOut() {
    // A toast's action, such as Undo, belongs to this user.
    showToast(null);
    startSignOut(() => dispatch(signOut()));
  }

  return (
    <>
      <Section>
        <ListRow icon="signOut" tone="neutral" title={t('account.signOut')} onPress={() => setIsConfirming(true)} />
        <ListRow icon="trash" tone="red" title={t('account.deletion.title')} onPress={onDeleteAccount} />
      </Section>
      <Dialog
        isVisible={isConfirming}
        title={t('account.signOutQuestion')}
        message={t('account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        isBusy={isSigningOut}
        onConfirm={handleSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function AccountScreen({ navigation }) {
  const { t, language } = useTextFormat();
  const user = useSelector(selectUser);
  const displayName = useSelector(selectProfile)?.displayName ?? '';
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Page title={t('common.tabs.account')}>
      {user ? (
        <IdentityCard displayName={displayName} email={user.email} onEditName={() => setIsEditingName(true)} />
      ) : (
        <GuestCard onSignIn={() => navigation.navigate('SignIn')} />
      )}
      <Section label={t('account.settings')}>
        {user && (
          <ListRow
            icon="bell"
            title={t('account.notifications.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
        <ListRow
          icon="globe"
          title={t('account.language.title')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow icon="info" title={t('account.about.title')} onPress={() => navigation.navigate('About')} />
      </Section>
      <CustomerCareSection />
      {user && <SessionSection onDeleteAccount={() => navigation.navigate('DeleteAccount')} />}
      {user && isEditingName && (
        <EditNameDialog key={displayName} displayName={displayName} onClose={() => setIsEditingName(false)} />
      )}
    </Page>
  );
}
