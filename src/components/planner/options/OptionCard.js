import { isRide } from '@waslet/core/guidance/track.js';
import { View } from 'react-native';

import { radii, spacing } from '../../../config/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { createStyles } from '../../../hooks/useTheme';
import {
  describeBoarding,
  describeEffort,
  describeLeaveTime,
  describeOptionAloud,
  formatDuration,
  formatTimeRange,
  getClockMinutes,
} from '../../../utils/journey/describeJourney';
import { LiveMark } from '../../stop/LiveMark';
import { Pill } from '../../ui/Pill';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { LegChain } from './LegChain';
import { OptionTag } from './OptionTag';

const SKELETON_CHAIN_WIDTHS = ['55%', '70%', '45%'];

/** Live, scheduled, or how late or early the first ride is. */
function LiveState({ boarding: { tone, statusLabel, isLive } }) {
  return tone === 'amber' ? <Pill label={statusLabel} tone={tone} /> : <LiveMark isLive={isLive} />;
}

/** `alerts` are those of the option, most severe first. `isDrawn` marks the option that the map shows. */
export function OptionCard({ option, tags, alerts, isDrawn, nowMs, onPress }) {
  const format = useTextFormat();
  const { t } = format;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const firstRide = option.legs.find(isRide);
  const boarding = firstRide && describeBoarding(firstRide, nowMs, format);
  const alertsLabel = alerts.length > 0 && t('alerts.count', { count: alerts.length });
  const spokenLabel = [
    describeOptionAloud(option, nowMs, format),
    ...tags.map((name) => t(`planner.tags.${name}`)),
    alertsLabel,
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <Touchable
      testID="journey-option"
      feedback="highlight"
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.card, isDrawn && styles.drawn]}
    >
      <View style={[styles.tier, !isLargeText && styles.timesTier]}>
        <View style={styles.group}>
          <Text variant="countdown">{formatTimeRange(option, format)}</Text>
          {boarding && <LiveState boarding={boarding} />}
        </View>
        <Text variant="countdown" style={styles.duration}>
          {formatDuration(getClockMinutes(option), t)}
        </Text>
      </View>
      <View style={styles.tier}>
        <LegChain legs={option.legs} alerts={alerts} />
        {tags.length > 0 && (
          <View style={styles.group}>
            {tags.map((name) => (
              <OptionTag key={name} name={name} />
            ))}
          </View>
        )}
      </View>
      <View style={styles.tier}>
        <Text variant="detail" tone="secondary">
          {describeEffort(option, t)}
        </Text>
        <Text variant="detailStrong" isTabular>
          {describeLeaveTime(option, nowMs, format)}
        </Text>
      </View>
    </Touchable>
  );
}

export function OptionCardsSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.skeletons}>
      {SKELETON_CHAIN_WIDTHS.map((chainWidth) => (
        <View key={chainWidth} style={styles.card}>
          <View style={styles.tier}>
            <Skeleton width={124} height={22} />
            <Skeleton width={56} height={22} />
          </View>
          <Skeleton width={chainWidth} height={26} />
          <Skeleton width="40%" height={16} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles((theme) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: theme.colours.border,
  },
  drawn: { borderColor: theme.tones.blue.bright, boxShadow: `inset 0 0 0 1px ${theme.tones.blue.bright}` },
  tier: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 6,
  },
  // A long status pill wraps under the times, and the duration keeps its corner.
  timesTier: { flexWrap: 'nowrap', alignItems: 'flex-start' },
  duration: { flexShrink: 0 },
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  skeletons: { gap: spacing.sm },
}));
