import { StyleSheet, View } from 'react-native';
import { BirthDateField } from '../../components/cards/BirthDateField';
import { CardsIllustration } from '../../components/cards/CardsIllustration';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { ErrorState } from '../../components/ui/ErrorState';
import { FormField } from '../../components/ui/FormField';
import { Page } from '../../components/ui/Page';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../config/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignInGate } from '../../hooks/useSignInGate';
import { useTextFormat } from '../../hooks/useTextFormat';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import { playLightHaptic } from '../../services/haptics';
import { useLinkTravelCardMutation } from '../../store/walletApi';
import { EMPTY_LINK_FORM, LINK_FORM_SCHEMA } from './linkCardForm';

/** With the param `isForBooking`, it returns to the booking form; otherwise it ends on the new card's Card Detail. */
export function LinkCardScreen({ navigation, route }) {
  const { t } = useTextFormat();
  const isOffline = useIsOffline();
  const { configurationErrors } = useCatalogue();
  const [linkTravelCard] = useLinkTravelCardMutation();

  async function linkCard(request) {
    const { travelCardId } = await linkTravelCard(request).unwrap();
    playLightHaptic();
    if (!navigation.isFocused()) return;
    if (route.params?.isForBooking) navigation.goBack();
    else navigation.replace('CardDetail', { sourceId: travelCardId });
  }

  const form = useSchemaForm({
    schema: LINK_FORM_SCHEMA,
    defaultValues: EMPTY_LINK_FORM,
    fieldsByErrorCode: { card_already_linked: 'cardNumber' },
    onSubmit: linkCard,
  });
  const submitSignedIn = useSignInGate(form.submit);

  if (configurationErrors.travelCards) {
    return (
      <Page>
        <ErrorState error={configurationErrors.travelCards} icon="card" style={styles.fill} />
      </Page>
    );
  }
  const footer = (
    <>
      {isOffline ? <Banner icon="offline" title={t('cards.offline')} /> : <ErrorBanner error={form.formError} />}
      <Button
        label={t('cards.link.submit')}
        isBusy={form.isSubmitting}
        isDisabled={isOffline}
        onPress={submitSignedIn}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <View style={styles.introduction}>
        <CardsIllustration width={160} />
        <Text tone="secondary" isCentred>
          {t('cards.link.introduction')}
        </Text>
      </View>
      <Card style={styles.fields}>
        <FormField
          control={form.control}
          name="cardNumber"
          label={t('cards.link.cardNumber')}
          hint={t('cards.link.cardNumberHint')}
          icon="card"
          inputMode="numeric"
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('birthDate')}
        />
        <BirthDateField control={form.control} name="birthDate" onSubmitEditing={submitSignedIn} />
      </Card>
      <Banner tone="blue" icon="lock" message={t('cards.link.privacy')} />
      <DiscardGuard hasChanges={form.formState.isDirty && !form.isSubmitting} />
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  fields: { gap: spacing.lg },
});
