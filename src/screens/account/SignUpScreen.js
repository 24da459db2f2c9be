import { SIGN_UP_SCHEMA } from '@waslet/core/account/schemas.js';
import { useDispatch } from 'react-redux';
import { AuthPage } from '../../components/account/AuthPage';
import { EmailField, NameField, PasswordField } from '../../components/account/CredentialFields';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { useToast } from '../../components/ui/Toast';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTextFormat } from '../../hooks/useTextFormat';
import { updateProfile } from '../../store/profileThunks';
import { signUp } from '../../store/sessionThunks';
import { useLeaveWhenSignedIn } from './useSessionGuards';

export function SignUpScreen({ navigation }) {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const showToast = useToast();

  async function createAccount({ displayName, email, password }) {
    await dispatch(signUp({ email, password }));
    dispatch(updateProfile({ displayName })).catch(() => showToast({ message: t('account.nameNotSaved') }));
  }

  const form = useSchemaForm({
    schema: SIGN_UP_SCHEMA,
    defaultValues: { displayName: '', email: '', password: '' },
    fieldsByErrorCode: { email_in_use: 'email', email_invalid: 'email', password_too_weak: 'password' },
    onSubmit: createAccount,
  });
  useLeaveWhenSignedIn();

  return (
    <AuthPage
      icon="heart"
      heading={t('account.signUpHeading')}
      message={t('account.signUpMessage')}
      links={<Button label={t('account.signInLink')} variant="tinted" onPress={() => navigation.replace('SignIn')} />}
    >
      <NameField control={form.control} enterKeyHint="next" onSubmitEditing={() => form.setFocus('email')} />
      <EmailField control={form.control} enterKeyHint="next" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField control={form.control} isNew onSubmitEditing={form.submit} />
      <ErrorBanner error={form.formError} />
      <Button label={t('account.signUp')} isBusy={form.isSubmitting} onPress={form.submit} />
    </AuthPage>
  );
}
