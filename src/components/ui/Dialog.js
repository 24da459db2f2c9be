import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { Button } from './Button';
import { Modal } from './Modal';
import { Text } from './Text';

/** A modal question or small form. `onClose` also handles the scrim and Android's back button. */
export function Dialog({
  isVisible,
  title,
  message,
  children,
  confirmLabel,
  confirmTone = 'blue',
  closeLabel,
  isBusy,
  onConfirm,
  onClose,
}) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Modal visible={isVisible} transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isLargeText && styles.largeTextContent]}
          >
            <Text variant={isLargeText ? 'rowTitle' : 'sheetTitle'} role="heading" aria-level={2}>
              {title}
            </Text>
            {Boolean(message) && <Text tone="secondary">{message}</Text>}
            {children}
            <View style={styles.actions}>
              {onConfirm && <Button label={confirmLabel} tone={confirmTone} isBusy={isBusy} onPress={onConfirm} />}
              <Button label={closeLabel ?? t('common.cancel')} variant="plain" isCompact onPress={onClose} />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((theme) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: theme.colours.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    backgroundColor: theme.colours.surface,
    ...theme.shadows.floating,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  largeTextContent: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
}));
