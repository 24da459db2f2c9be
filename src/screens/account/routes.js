import { AboutScreen } from './AboutScreen';
import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LanguageScreen } from './LanguageScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

const pages = [
  { name: 'SignIn', path: 'sign-in', getComponent: () => SignInScreen, titleKey: 'account.signIn' },
  { name: 'SignUp', path: 'sign-up', getComponent: () => SignUpScreen, titleKey: 'account.signUp' },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    getComponent: () => ResetPasswordScreen,
    titleKey: 'account.reset.title',
  },
  {
    name: 'Language',
    path: 'account/language',
    getComponent: () => LanguageScreen,
    titleKey: 'account.language.title',
  },
  { name: 'About', path: 'about', getComponent: () => AboutScreen, titleKey: 'account.about.title' },
  {
    name: 'DeleteAccount',
    path: 'account/delete',
    getComponent: () => DeleteAccountScreen,
    titleKey: 'account.deletion.title',
  },
  {
    name: 'NotificationSettings',
    path: 'account/notifications',
    getComponent: () => NotificationSettingsScreen,
    titleKey: 'account.notifications.title',
  },
];

export const routes = [
  {
    name: 'Account',
    path: 'account',
    getComponent: () => AccountScreen,
    presentation: 'tab',
    titleKey: 'common.tabs.account',
    icon: 'user',
  },
  ...pages.map((page) => ({ ...page, presentation: 'page' })),
];
