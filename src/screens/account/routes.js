import { AboutScreen } from './AboutScreen';
import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LanguageScreen } from './LanguageScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

const pages = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen, titleKey: 'account.signIn' },
  { name: 'SignUp', path: 'sign-up', component: SignUpScreen, titleKey: 'account.signUp' },
  { name: 'ResetPassword', path: 'reset-password', component: ResetPasswordScreen, titleKey: 'account.reset.title' },
  { name: 'Language', path: 'account/language', component: LanguageScreen, titleKey: 'account.language.title' },
  { name: 'About', path: 'about', component: AboutScreen, titleKey: 'account.about.title' },
  { name: 'DeleteAccount', path: 'account/delete', component: DeleteAccountScreen, titleKey: 'account.deletion.title' },
  {
    name: 'NotificationSettings',
    path: 'account/notifications',
    component: NotificationSettingsScreen,
    titleKey: 'account.notifications.title',
  },
];

export const routes = [
  {
    name: 'Account',
    path: 'account',
    component: AccountScreen,
    presentation: 'tab',
    titleKey: 'common.tabs.account',
    icon: 'user',
  },
  ...pages.map((page) => ({ ...page, presentation: 'page' })),
];
