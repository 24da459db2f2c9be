import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useDescribeDeparture } from '../../hooks/useDescribeDeparture';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNowMs } from '../../hooks/useNowMs';
import { useTextFormat } from '../../hooks/useTextFormat';
import { isAnswerStale, removeLiveData } from '../../utils/departureFreshness';
import { describeCrowding, describeService } from '../../utils/describeDeparture';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { RouteBadge } from '../ui/RouteBadge';
import { Text } from '../ui/Text';
import { Note } from './DepartureDetails';
import { LiveMark } from './LiveMark';

const SEATED_OCCUPANCIES = ['empty', 'manySeats', 'fewSeats'];

function describeOccupancy(occupancy, t) {
  if (SEATED_OCCUPANCIES.includes(occupancy)) return { label: t('stop.buses.seatsFree'), icon: 'seat' };
  return describeCrowding(occupancy, t);
}

function describePositionAge({ updatedAt }, nowMs, t) {
  const seconds = Math.round((nowMs - Date.parse(updatedAt)) / 1000);
  return seconds < 1 ? t('stop.buses.positionNow') : t('stop.buses.positionSeconds', { seconds });
}

function Approach({ approach, isStale, nowMs }) {
  const { t } = useTextFormat();
  const describeDeparture = useDescribeDeparture();
  if (!approach) return <Text variant="bodyStrong">{t('stop.buses.passed')}</Text>;

  const departure = isStale ? removeLiveData(approach) : approach;
  const { label, statusLabel, tone, isLive, isStruck } = describeDeparture({ departure, nowMs });
  const { stopsAway } = approach;
  return (
    <View style={[styles.facts, styles.baseline]}>
      <Text variant="countdown" tone={tone} style={styles.shrinkable}>
        {isStruck ? statusLabel : label}
      </Text>
      <Text variant="bodyStrong" style={styles.shrinkable}>
        {stopsAway === 0 ? t('stop.buses.yourStopNext') : t('stop.buses.stopsAway', { count: stopsAway })}
      </Text>
      {!isStruck && !isLive && <LiveMark isLive={false} />}
    </View>
  );
}

/**
 * A tapped bus. `hasRiderStop` adds its stops and minutes to the rider's stop. Those minutes fall back to the timetable
 * when `isOffline`, or when the answer given at `answeredAt` is stale.
 */
export function BusCard({ vehicle, hasRiderStop, answeredAt, isOffline, isFollowing, onToggleFollow, onClose }) {
  const { t } = useTextFormat();
  const nowMs = useNowMs(1000);
  // Large text on a small phone would otherwise push the card's Close button off the screen.
  const maxHeight = useWindowDimensions().height / 2;
  const isLargeText = useIsLargeText();
  const occupancy = describeOccupancy(vehicle.occupancy, t);
  const nextStop = Boolean(vehicle.nextStopName) && (
    <Text variant="detail" tone="secondary">
      {t('stop.buses.nextStop', { name: vehicle.nextStopName })}
    </Text>
  );
  return (
    <Card isFloating isPadded={false} role="region" aria-label={t('stop.buses.cardLabel')}>
      <ScrollView bounces={false} style={{ maxHeight }}>
        <View style={styles.header}>
          <RouteBadge route={vehicle.route} />
          <View style={styles.titles}>
            <Text variant="rowTitle">
              {vehicle.headsign
                ? t('stop.to', { headsign: vehicle.headsign })
                : describeService(vehicle.route, null, t)}
            </Text>
            {!isLargeText && nextStop}
          </View>
          <IconButton icon="close" label={t('stop.buses.close')} onPress={onClose} style={styles.close} />
        </View>
        <Divider />
        <View style={styles.body}>
          <View style={[styles.summary, isLargeText && styles.fullWidth]}>
            {hasRiderStop && (
              <Approach
                approach={vehicle.approach}
                isStale={isOffline || isAnswerStale(answeredAt, nowMs)}
                nowMs={nowMs}
              />
            )}
            {isLargeText && nextStop}
            <View style={styles.facts}>
              {occupancy && <Note {...occupancy} />}
              <Note icon="clock" label={describePositionAge(vehicle, nowMs, t)} />
            </View>
          </View>
          <Button
            isCompact
            icon="locate"
            variant={isFollowing ? 'filled' : 'tinted'}
            label={t(isFollowing ? 'stop.buses.following' : 'stop.buses.follow')}
            onPress={onToggleFollow}
          />
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  close: { marginLeft: -spacing.md },
  body: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 2 },
  fullWidth: { flexBasis: '100%' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  baseline: { alignItems: 'baseline' },
  shrinkable: { flexShrink: 1 },
});
