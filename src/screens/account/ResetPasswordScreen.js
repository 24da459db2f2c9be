import { PASSWORD_RESET_SCHEMA } from '@waslet/core/account/schemas.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { AuthPage } from '../../components/account/AuthPage';
import { EmailField } from '../../components/account/CredentialFields';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTextFormat } from '../../hooks/useTextFormat';
import { requestPasswordReset } from '../../store/sessionThunks';

export function ResetPasswordScreen({ navigation }) {
  const { t, language } = useTextFormat();
  const dispatch = useDispatch();
  const [recipientEmail, setRecipientEmail] = useState(null);

  async function sendResetLink({ email }) {
    await dispatch(requestPasswordReset({ email, language }));
    setRecipientEmail(email);
  }

  const form = useSchemaForm({ schema: PASSWORD_RESET_SCHEMA, defaultValues: { email: '' }, onSubmit: sendResetLink });

  if (recipientEmail) {
    return (
      <AuthPage
        icon="mail"
        heading={t('account.reset.sentHeading')}
        message={t('account.reset.sentMessage', { email: recipientEmail })}
        links={<Button label={t('account.reset.backToSignIn')} onPress={navigation.goBack} />}
      />
    );
  }
  return (
    <AuthPage icon="lock" heading={t('account.forgotPassword')} message={t('account.reset.message')}>
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submit} />
      <ErrorBanner error={form.formError} />
      <Button label={t('account.reset.send')} isBusy={form.isSubmitting} onPress={form.submit} />
    </AuthPage>
  );
}
