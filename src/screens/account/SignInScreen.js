import { SIGN_IN_SCHEMA } from '@waslet/core/account/schemas.js';
import { useDispatch } from 'react-redux';
import { AuthPage } from '../../components/account/AuthPage';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTextFormat } from '../../hooks/useTextFormat';
import { signIn } from '../../store/sessionThunks';
import { useLeaveWhenSignedIn } from './useSessionGuards';

export function SignInScreen({ navigation }) {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const form = useSchemaForm({
    schema: SIGN_IN_SCHEMA,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => dispatch(signIn(credentials)),
  });
  useLeaveWhenSignedIn();

  return (
    <AuthPage
      icon="user"
      heading={t('account.signInHeading')}
      message={t('account.signInMessage')}
      links={<Button label={t('account.signUpLink')} variant="tinted" onPress={() => navigation.replace('SignUp')} />}
    >
      <EmailField control={form.control} enterKeyHint="next" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField control={form.control} onSubmitEditing={form.submit} />
      <ErrorBanner error={form.formError} />
      <Button label={t('account.signIn')} isBusy={form.isSubmitting} onPress={form.submit} />
      <Button
        label={t('account.forgotPassword')}
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </AuthPage>
  );
}
