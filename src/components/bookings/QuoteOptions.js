import { View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { formatMoney } from '../../utils/formatMoney';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const OPTION_HEIGHT = 84;
const LOW_SEAT_COUNT = 4;

function QuoteOption({ quote, isSelected, ...props }) {
  const { t, formatClock, formatDay, formatDateTime } = useTextFormat();
  const styles = useStyles();
  const seatsLeft = t('bookings.quotes.seatsLeft', { count: quote.seatsLeft });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDateTime(quote.travelAt)}, ${formatMoney(quote.priceCents)}, ${seatsLeft}`}
      style={[styles.option, !useIsLargeText() && styles.equalWidth, isSelected && styles.selected]}
      {...props}
    >
      <Text variant="caption" tone={isSelected ? 'ink' : 'secondary'} isCentred>
        {formatDay(quote.travelAt)}
      </Text>
      <Text variant="tabTitle" tone={isSelected ? 'blue' : 'ink'} isTabular>
        {formatClock(quote.travelAt)}
      </Text>
      <Text variant="caption" tone={quote.seatsLeft <= LOW_SEAT_COUNT && !isSelected ? 'amber' : 'ink'} isCentred>
        {seatsLeft}
      </Text>
    </Touchable>
  );
}

/** One pickup time for each of `quotes`, side by side. */
export function QuoteOptions({ label, quotes, selectedQuote, isDisabled, onSelect }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.options, !useIsLargeText() && styles.row]}>
      {quotes.map((quote) => (
        <QuoteOption
          key={quote.id}
          quote={quote}
          isSelected={quote === selectedQuote}
          isDisabled={isDisabled}
          onPress={() => onSelect(quote)}
        />
      ))}
    </View>
  );
}

export function QuoteOptionsSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={[styles.options, styles.row]}>
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} width="auto" height={OPTION_HEIGHT} radius={radii.card} style={styles.equalWidth} />
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles((theme) => ({
  options: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  option: {
    minHeight: OPTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: theme.colours.surface,
    backgroundColor: theme.colours.surface,
    ...theme.shadows.card,
  },
  selected: { borderColor: theme.tones.blue.text, backgroundColor: theme.tones.blue.tint },
}));
