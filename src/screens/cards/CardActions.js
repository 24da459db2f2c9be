import { useNavigation } from '@react-navigation/native';
import { isTravelCard } from '@waslet/core/cards/wallet.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { useToast } from '../../components/ui/Toast';
import { spacing } from '../../config/theme';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useTextFormat } from '../../hooks/useTextFormat';
import { playLightHaptic } from '../../services/haptics';
import { useRemoveSourceMutation, useSetDefaultSourceMutation } from '../../store/walletApi';
import { describeSource } from '../../utils/describeSource';

const getRemovalKey = (source) => (isTravelCard(source) ? 'cards.unlink' : 'cards.remove');

function RemovalDialog({ source, onClose }) {
  const { t } = useTextFormat();
  const navigation = useNavigation();
  const showToast = useToast();
  const [removeSource, { isLoading, error }] = useRemoveSourceMutation();
  const key = getRemovalKey(source);

  async function confirmRemoval() {
    const result = await removeSource(source.id);
    if (result.error) return;
    showToast({ message: t(`${key}.done`) });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Dialog
      isVisible
      title={t(`${key}.title`, { name: describeSource(source, t).name })}
      message={t(`${key}.message`)}
      confirmLabel={t(`${key}.action`)}
      confirmTone="red"
      isBusy={isLoading}
      onConfirm={confirmRemoval}
      onClose={onClose}
    >
      <ErrorBanner error={error} />
    </Dialog>
  );
}

export function CardActions({ source, isDisabled }) {
  const { t } = useTextFormat();
  const showError = useErrorToast();
  const [isRemoving, setIsRemoving] = useState(false);
  const [setDefaultSource, { isLoading: isSettingDefault }] = useSetDefaultSourceMutation();
  const buttonProps = { variant: 'tinted', isCompact: true, isDisabled, style: styles.button };

  async function setAsDefault() {
    const { error } = await setDefaultSource(source.id);
    if (error) showError(error);
    else playLightHaptic();
  }

  return (
    <View style={styles.actions}>
      {!source.isDefault && !source.isExpired && (
        <Button
          {...buttonProps}
          icon="check"
          label={t('cards.setDefault')}
          isBusy={isSettingDefault}
          onPress={setAsDefault}
        />
      )}
      <Button
        {...buttonProps}
        icon="trash"
        tone="red"
        label={t(`${getRemovalKey(source)}.action`)}
        onPress={() => setIsRemoving(true)}
      />
      {isRemoving && <RemovalDialog source={source} onClose={() => setIsRemoving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
