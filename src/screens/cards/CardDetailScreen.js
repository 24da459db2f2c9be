import { findSource, isTravelCard } from '@waslet/core/cards/wallet.js';
import { StyleSheet, View } from 'react-native';
import { CARD_FACE_MAX_WIDTH, CardFace } from '../../components/cards/CardFace';
import { WalletSkeleton } from '../../components/cards/WalletSkeleton';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { Page } from '../../components/ui/Page';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { describeSource } from '../../utils/describeSource';
import { CardActions } from './CardActions';
import { CardHistory } from './CardHistory';
import { CardOffers } from './CardOffers';
import { useWallet } from './useWallet';

function MissingCard({ walletQuery: { wallet, isGuest, error, isFetching, refetch }, onSignIn }) {
  const { t } = useTextFormat();
  const openScreen = useOpenScreen();
  if (isGuest) {
    return (
      <EmptyState
        icon="card"
        title={t('cards.signInToSee')}
        actionLabel={t('account.signIn')}
        onAction={onSignIn}
        style={styles.fill}
      />
    );
  }
  if (isFetching || (!wallet && !error)) return <WalletSkeleton />;
  const listAction = { actionLabel: t('cards.title'), onAction: () => openScreen('Cards') };
  return (
    <ErrorState
      error={error ?? { code: 'source_not_found' }}
      onRetry={refetch}
      fallbackAction={listAction}
      style={styles.fill}
    />
  );
}

function MethodNotice({ method }) {
  const { t } = useTextFormat();
  if (method.isExpired) return <Banner tone="red" icon="alert" message={t('cards.expiredNotice')} />;
  return <Banner tone="blue" icon="lock" message={t('cards.methodNotice')} />;
}

export function CardDetailScreen({ navigation, route }) {
  const { t } = useTextFormat();
  const isOffline = useIsOffline();
  const walletQuery = useWallet();
  const source = walletQuery.wallet && findSource(walletQuery.wallet, route.params.sourceId);

  if (!source) {
    return (
      <Page>
        <MissingCard walletQuery={walletQuery} onSignIn={() => navigation.navigate('SignIn')} />
      </Page>
    );
  }
  return (
    <Page>
      {isOffline && <Banner icon="offline" title={t('cards.offline')} />}
      <View accessible role="img" aria-label={describeSource(source, t).spokenLabel} style={styles.face}>
        <CardFace source={source} isOffline={isOffline} />
      </View>
      <CardActions source={source} isDisabled={isOffline} />
      {isTravelCard(source) ? (
        <>
          <CardOffers travelCardId={source.id} />
          <CardHistory travelCardId={source.id} />
        </>
      ) : (
        <MethodNotice method={source} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  face: { width: '100%', maxWidth: CARD_FACE_MAX_WIDTH, alignSelf: 'center' },
});
