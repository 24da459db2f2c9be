import { isQuoteExpired, QUOTE_LIFETIME_MS } from '@waslet/core/bookings/rules.js';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useNowMs } from '../../hooks/useNowMs';
import { useTextFormat } from '../../hooks/useTextFormat';
import { InlineIcon } from '../ui/Icon';
import { Text } from '../ui/Text';

const WARNING_SECONDS = 60;

/** The time for which `quote` still holds its price. Only this component renders each second. */
export function QuoteCountdown({ quote, onExpire }) {
  const { t } = useTextFormat();
  const nowMs = useNowMs(1000);
  const isExpired = isQuoteExpired(quote, nowMs);
  const handleExpiry = useEffectEvent(onExpire);

  useEffect(() => {
    if (isExpired) handleExpiry();
  }, [isExpired]);

  const remainingMs = Math.min(QUOTE_LIFETIME_MS, Math.max(0, Date.parse(quote.expiresAt) - nowMs));
  const seconds = Math.ceil(remainingMs / 1000);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  const tone = seconds <= WARNING_SECONDS ? 'amber' : 'secondary';
  return (
    <View role="timer" style={styles.countdown}>
      <InlineIcon name="clock" size={15} tone={tone} />
      <Text variant="detailStrong" tone={tone} isTabular style={styles.text}>
        {t('bookings.quotes.heldFor', { time })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
