import { useState } from 'react';
import { useTextFormat } from '../../hooks/useTextFormat';
import { FormField } from '../ui/FormField';
import { IconButton } from '../ui/IconButton';

export function NameField(props) {
  const { t } = useTextFormat();
  return (
    <FormField name="displayName" label={t('account.name')} autoComplete="name" autoCapitalize="words" {...props} />
  );
}

/** iOS password managers pair a password with the field whose content type is `username`. */
export function EmailField(props) {
  const { t } = useTextFormat();
  return (
    <FormField
      name="email"
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTextFormat();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      name="password"
      label={t('account.password')}
      hint={isNew ? t('account.passwordHint') : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isRevealed ? 'eyeOff' : 'eye'}
          label={t(isRevealed ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
