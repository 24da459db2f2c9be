import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useObservable } from '../../src/components/map/observable';
import { Banner } from '../../src/components/ui/Banner';
import { IconButton } from '../../src/components/ui/IconButton';
import { Modal } from '../../src/components/ui/Modal';
import { Text } from '../../src/components/ui/Text';
import { radii, spacing } from '../../src/config/theme';
import { createStyles } from '../../src/hooks/useTheme';
import { BankCardForm } from './BankCardForm';
import { sheetRequest } from './localPaymentService';
import { SHEET_MESSAGES } from './sheetMessages';

/** The overlay of the local PaymentService. */
export function PaymentSheet() {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const request = useObservable(sheetRequest);
  if (!request) return null;

  const messages = SHEET_MESSAGES[i18n.language];
  const dismissSheet = () => request.close(null);
  return (
    <Modal transparent aria-label={messages.title} onRequestClose={dismissSheet}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}>
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Text variant="sheetTitle" role="heading" aria-level={2} style={styles.title}>
              {messages.title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={dismissSheet} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Banner message={messages.testMode} />
            <BankCardForm messages={messages} onToken={request.close} />
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((theme) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: theme.colours.scrim },
  sheet: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: theme.colours.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
