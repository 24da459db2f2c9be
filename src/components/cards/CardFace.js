import { isTravelCard } from '@waslet/core/cards/wallet.js';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { cardGradients } from '../../config/artwork';
import { radii, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTheme } from '../../hooks/useTheme';
import { formatExpiry, getBrandName, getPaymentLabel } from '../../utils/describeSource';
import { formatMoney } from '../../utils/formatMoney';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

export const CARD_FACE_HEIGHT = 176;
// Fills the widest phone. On a tablet, a face as wide as the page would lose the proportions of a card.
export const CARD_FACE_MAX_WIDTH = 416;

/** Two routes and their stops, as on a network diagram. */
function RoutePattern() {
  const { white } = useTheme().colours;
  return (
    <Svg width={220} height={CARD_FACE_HEIGHT} style={styles.pattern} aria-hidden>
      <G fill="none" stroke={white} strokeWidth={7} strokeLinejoin="round" opacity={0.1}>
        <Path d="M40 186l58-58M112 114l26-26q8-8 20-8h14M192 80h36M96 186l44-44q8-8 20-8h68M182 70V58q0-10 8-18l44-44" />
        <Circle cx={105} cy={121} r={10} />
        <Circle cx={182} cy={80} r={10} />
      </G>
    </Svg>
  );
}

function Balance({ card, isOutdated }) {
  const { t, formatDateTime } = useTextFormat();
  if (card.balanceCents === null) return <Figure label={t('cards.balanceUnavailable')} value="–" />;
  const label = isOutdated ? t('cards.balanceAt', { time: formatDateTime(card.balanceAt) }) : t('cards.balance');
  return <Figure label={label} value={formatMoney(card.balanceCents)} />;
}

function Figure({ label, value }) {
  return (
    <View style={styles.shrinking}>
      <Text variant="detail" tone="white">
        {label}
      </Text>
      <Text variant="hero" tone="white" isTabular>
        {value}
      </Text>
    </View>
  );
}

/** A travel card or a bank card, drawn as a card. With `isOffline`, a balance carries the time when it was read. */
export function CardFace({ source, isOffline, showsOfferCount = false }) {
  const { t } = useTextFormat();
  const isLargeText = useIsLargeText();
  const { brand, last4 } = getPaymentLabel(source);
  const hasBalance = isTravelCard(source);
  return (
    <LinearGradient
      colors={hasBalance ? cardGradients[source.type] : cardGradients.bank}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={styles.face}
    >
      <RoutePattern />
      <View style={styles.header}>
        <View style={styles.title}>
          {!isLargeText && <Icon name={hasBalance ? 'bus' : 'card'} tone="white" />}
          <Text variant={isLargeText ? 'rowTitle' : 'sheetTitle'} tone="white" style={styles.shrinking}>
            {getBrandName(brand, t)}
          </Text>
        </View>
        <View style={styles.pills}>
          {source.isDefault && <Pill label={t('cards.default')} tone="green" icon="check" />}
          {source.isExpired && <Pill label={t('cards.expired')} tone="red" />}
          {showsOfferCount && source.newOfferCount > 0 && (
            <Pill label={t('cards.newOffers', { count: source.newOfferCount })} tone="amber" icon="tag" />
          )}
        </View>
      </View>
      <View style={styles.figures}>
        {hasBalance ? (
          <Balance card={source} isOutdated={isOffline || source.isStale} />
        ) : (
          <Figure label={t('cards.expiry')} value={formatExpiry(source)} />
        )}
        <Text variant="rowTitle" tone="white" isTabular style={styles.number}>
          •••• {last4}
        </Text>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: CARD_FACE_HEIGHT,
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: 20,
    borderRadius: radii.floating,
    overflow: 'hidden',
  },
  pattern: { position: 'absolute', right: 0, bottom: 0 },
  header: { gap: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  number: { paddingBottom: 3, letterSpacing: 1 },
  shrinking: { flexShrink: 1 },
});
