import { isRide } from '@waslet/core/guidance/track.js';
import { View } from 'react-native';

import { radii, spacing } from '../../../config/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { createStyles } from '../../../hooks/useTheme';
import { describeGuidance } from '../../../utils/journey/describeGuidance';
import { describeBoarding, describeRideDirection } from '../../../utils/journey/describeJourney';
import { getWaitMinutes } from '../../../utils/journey/timelineSteps';
import { Countdown } from '../../stop/Countdown';
import { DepartureDetails } from '../../stop/DepartureDetails';
import { LiveMark } from '../../stop/LiveMark';
import { IconTile } from '../../ui/IconTile';
import { RouteBadge } from '../../ui/RouteBadge';
import { Text } from '../../ui/Text';
import { ChangeWarning } from '../timeline/ChangeWarning';
import { getStageAppearance } from './stageAppearance';
import { StopProgress } from './StopProgress';

const ICON_TONES = { walk: 'blue', wait: 'amber', alight: 'red', arrived: 'blue' };

/** While waiting, the headline holds the countdown. On board, this is the ride after the change. */
function NextRide({ ride, guidance, isFresh, nowMs }) {
  const format = useTextFormat();
  const styles = useStyles();
  const description = describeBoarding(ride, nowMs, format);
  const isLargeText = useIsLargeText();
  const isLastKnown = description.isLive && !isFresh;
  return (
    <View accessible role="group" aria-label={isLastKnown ? undefined : description.spoken} style={styles.nextRide}>
      <RouteBadge route={ride.route} />
      <View style={isLargeText ? styles.stackedRideTexts : styles.rideTexts}>
        {guidance.progress.isAboard && (
          <Text variant="label" tone="secondary">
            {format.t('planner.go.changeTo')}
          </Text>
        )}
        <Text variant="bodyStrong">{describeRideDirection(ride, format.t)}</Text>
        <DepartureDetails description={description} />
      </View>
      {!isLastKnown &&
        !isLargeText &&
        (guidance.stage === 'wait' ? (
          <LiveMark isLive={description.isLive} />
        ) : (
          <Countdown description={description} />
        ))}
    </View>
  );
}

/**
 * The content of Go's card: the headline of the stage, the stops of a ride, and the next ride to board. Unless
 * `isFresh`, the predictions in `legs` are last known ones and are not marked live.
 */
export function StageDetails({ guidance, legs, isFresh, nowMs }) {
  const format = useTextFormat();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { stage, progress, ride } = guidance;
  const { headline, detail, tone } = describeGuidance(guidance, nowMs, format);
  const legsToBoard = legs.slice(progress.isAboard ? guidance.nextProgress.legIndex : progress.legIndex);
  const nextRide = guidance.problem ? null : legsToBoard.find(isRide);
  const emblem =
    stage === 'ride' ? (
      <RouteBadge route={ride.route} size="large" />
    ) : (
      <IconTile icon={getStageAppearance(guidance).icon} tone={ICON_TONES[stage]} size={52} isSquare />
    );

  return (
    <>
      <View style={styles.summary}>
        {!isLargeText && emblem}
        <View accessible style={styles.texts}>
          <Text variant={isLargeText ? 'sheetTitle' : 'hero'} tone={tone}>
            {headline}
          </Text>
          {Boolean(detail) && <Text tone="secondary">{detail}</Text>}
        </View>
      </View>
      {progress.isAboard && (
        <StopProgress
          stopCount={guidance.stopCount}
          remainingStopCount={guidance.remainingStopCount}
          colour={ride.route.colour}
        />
      )}
      {nextRide && <NextRide ride={nextRide} guidance={guidance} isFresh={isFresh} nowMs={nowMs} />}
      {nextRide && progress.isAboard && guidance.delayMs === 0 && (
        <ChangeWarning ride={nextRide} waitMinutes={getWaitMinutes(legs, legs.indexOf(nextRide))} />
      )}
    </>
  );
}

const useStyles = createStyles((theme) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  nextRide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: theme.colours.border,
  },
  stackedRideTexts: { width: '100%' },
  rideTexts: { flexGrow: 1, flexBasis: '42%' },
}));
