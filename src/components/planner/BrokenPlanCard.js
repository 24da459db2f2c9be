import { View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { getErrorMessage } from '../../utils/errors';
import { describeOptionAloud, formatTimeRange, joinDetails } from '../../utils/journey/describeJourney';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { LegChain } from './options/LegChain';

function Replacement({ replacement: { option, fromName, isLoading, error }, nowMs, onSwitch }) {
  const format = useTextFormat();
  const { t, getDayOffset, formatDay } = format;
  const styles = useStyles();
  if (isLoading) {
    return (
      <SkeletonGroup style={styles.option}>
        <Skeleton width={100} height={26} />
        <Skeleton width={120} height={26} />
      </SkeletonGroup>
    );
  }
  if (!option)
    return <Text variant="detailStrong">{error ? getErrorMessage(t, error) : t('planner.results.empty')}</Text>;

  const day = getDayOffset(option.departAt) !== 0 && formatDay(option.departAt);
  return (
    <>
      <View accessible role="group" aria-label={describeOptionAloud(option, nowMs, format)} style={styles.option}>
        <View style={styles.times}>
          <Text variant="rowTitle" isTabular>
            {formatTimeRange(option, format)}
          </Text>
          <Text variant="detail" tone="secondary">
            {joinDetails([day, t('planner.problem.from', { name: fromName })])}
          </Text>
        </View>
        <LegChain legs={option.legs} />
      </View>
      <Button isCompact label={t('planner.problem.switch')} onPress={onSwitch} />
    </>
  );
}

/** Shows the `explanation` of a problem and offers `replacement`, which is `{ option, fromName, isLoading, error }`. */
export function BrokenPlanCard({ explanation, ...replacementProps }) {
  const format = useTextFormat();
  const styles = useStyles();
  useVoiceOverAnnouncement(explanation);
  return (
    <View style={styles.card}>
      <View style={styles.explanation}>
        <Icon name="alert" size={22} tone="red" />
        <View accessible role="alert" aria-live="assertive" style={styles.texts}>
          <Text variant="rowTitle">{format.t('planner.problem.title')}</Text>
          <Text variant="detail">{explanation}</Text>
        </View>
      </View>
      <Replacement {...replacementProps} />
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card, backgroundColor: theme.tones.red.tint },
  explanation: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
  times: { maxWidth: '100%' },
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    padding: 10,
    borderRadius: radii.field,
    backgroundColor: theme.colours.surface,
  },
}));
