import { StyleSheet, View } from 'react-native';
import { AddRow } from '../../components/cards/AddRow';
import { CARD_FACE_MAX_WIDTH, CardFace } from '../../components/cards/CardFace';
import { CardsIllustration } from '../../components/cards/CardsIllustration';
import { SourceMark } from '../../components/cards/SourceMark';
import { WalletSkeleton } from '../../components/cards/WalletSkeleton';
import { Banner } from '../../components/ui/Banner';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { ErrorState } from '../../components/ui/ErrorState';
import { ListRow } from '../../components/ui/ListRow';
import { Page } from '../../components/ui/Page';
import { Pill } from '../../components/ui/Pill';
import { Section, SectionLabel } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { spacing } from '../../config/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../hooks/useServices';
import { useSignInGate } from '../../hooks/useSignInGate';
import { useTextFormat } from '../../hooks/useTextFormat';
import { describeSource } from '../../utils/describeSource';
import { getErrorMessage } from '../../utils/errors';
import { useAddPaymentMethod } from './useAddPaymentMethod';
import { useWallet } from './useWallet';

function TravelCardButton({ card, isOffline, onPress }) {
  const { t } = useTextFormat();
  const offersLabel = card.newOfferCount > 0 && t('cards.newOffers', { count: card.newOfferCount });
  const spokenLabel = [describeSource(card, t).spokenLabel, offersLabel].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.travelCard}>
      <CardFace source={card} isOffline={isOffline} showsOfferCount />
    </Touchable>
  );
}

function TravelCards({ cards, configurationError, isOffline, onOpen, onLink }) {
  const { t } = useTextFormat();
  return (
    <View style={styles.group}>
      <SectionLabel>{t('cards.travelCards')}</SectionLabel>
      {cards.length > 0 && (
        <View style={styles.travelCards}>
          {cards.map((card) => (
            <TravelCardButton key={card.id} card={card} isOffline={isOffline} onPress={() => onOpen(card)} />
          ))}
        </View>
      )}
      <Section note={configurationError && getErrorMessage(t, configurationError)}>
        {cards.length === 0 && (
          <View style={styles.introduction}>
            <CardsIllustration width={200} />
            <Text tone="secondary" isCentred>
              {t('cards.noTravelCards')}
            </Text>
          </View>
        )}
        <AddRow title={t('cards.link.title')} isDisabled={isOffline || Boolean(configurationError)} onPress={onLink} />
      </Section>
    </View>
  );
}

function PaymentMethodRow({ method, onPress }) {
  const { t } = useTextFormat();
  const { name, detail, spokenLabel } = describeSource(method, t);
  return (
    <ListRow leading={<SourceMark source={method} />} title={name} aria-label={spokenLabel} onPress={onPress}>
      <View style={styles.methodDetails}>
        <Text variant="detail" tone={method.isExpired ? 'red' : 'secondary'}>
          {detail}
        </Text>
        {method.isDefault && <Pill label={t('cards.default')} tone="green" icon="check" />}
      </View>
    </ListRow>
  );
}

function PaymentMethods({ methods, configurationError, isOffline, isAdding, onOpen, onAdd }) {
  const { t } = useTextFormat();
  const { paymentService } = useServices();
  return (
    <Section label={t('cards.paymentMethods')} note={configurationError && getErrorMessage(t, configurationError)}>
      {methods.map((method) => (
        <PaymentMethodRow key={method.id} method={method} onPress={() => onOpen(method)} />
      ))}
      <AddRow
        title={t('cards.addMethod')}
        subtitle={methods.length === 0 && t('cards.noMethods')}
        aria-label={t('cards.addMethod')}
        isBusy={isAdding}
        isDisabled={isOffline || !paymentService || Boolean(configurationError)}
        onPress={onAdd}
      />
    </Section>
  );
}

export function CardsScreen({ navigation }) {
  const { t } = useTextFormat();
  const isOffline = useIsOffline();
  const { configurationErrors } = useCatalogue();
  const { wallet, isGuest, error, refetch } = useWallet();
  const { addMethod, isAdding } = useAddPaymentMethod();
  const addSignedIn = useSignInGate(addMethod);
  const linkSignedIn = useSignInGate(() => navigation.navigate('LinkCard'));
  const openSource = ({ id }) => navigation.navigate('CardDetail', { sourceId: id });

  if (!isGuest && !wallet) {
    return (
      <Page title={t('cards.title')}>
        {error ? <ErrorState error={error} onRetry={refetch} style={styles.fill} /> : <WalletSkeleton />}
      </Page>
    );
  }
  return (
    <Page title={t('cards.title')}>
      {isOffline ? (
        <Banner icon="offline" title={t('cards.offline')} />
      ) : (
        <ErrorBanner error={error} actionLabel={t('common.retry')} onAction={refetch} />
      )}
      <TravelCards
        cards={wallet?.travelCards ?? []}
        configurationError={configurationErrors.travelCards}
        isOffline={isOffline}
        onOpen={openSource}
        onLink={linkSignedIn}
      />
      <PaymentMethods
        methods={wallet?.paymentMethods ?? []}
        configurationError={configurationErrors.bankCards}
        isOffline={isOffline}
        isAdding={isAdding}
        onOpen={openSource}
        onAdd={addSignedIn}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  group: { gap: spacing.sm },
  travelCards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginBottom: spacing.xs },
  travelCard: { flexGrow: 1, flexBasis: 280, maxWidth: CARD_FACE_MAX_WIDTH },
  introduction: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  methodDetails: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
