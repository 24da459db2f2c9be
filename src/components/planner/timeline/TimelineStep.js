import { useRef } from 'react';
import { View } from 'react-native';

import { radii, spacing, TOUCH_TARGET } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { createStyles, useTheme } from '../../../hooks/useTheme';
import { describeStop } from '../../../utils/describeStop';
import { formatDistance } from '../../../utils/formatDistance';
import { formatDuration, joinDetails } from '../../../utils/journey/describeJourney';
import { getRouteLineColour } from '../../../utils/routeColours';
import { AlertLine } from '../../alerts/AlertLine';
import { InlineIcon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { DottedRail } from '../DottedRail';
import { EndDot } from '../EndDot';
import { ChangeWarning } from './ChangeWarning';
import { PassedStops } from './PassedStops';
import { RideSummary } from './RideSummary';
import { TimelineRow } from './TimelineRow';
import { useTimelineLayout } from './useTimelineLayout';

const NODE_SIZE = 16;
const RIDE_RAIL_WIDTH = 6;
const WALK_RAIL_WIDTH = 4;

/** The line from the node of `step` to the node of the next step. */
function Rail({ step, colour }) {
  const { railCentreX, titleHeight } = useTimelineLayout();
  const nodeCentreY = spacing.sm + titleHeight / 2;
  const width = step.kind === 'ride' ? RIDE_RAIL_WIDTH : WALK_RAIL_WIDTH;
  const frame = { position: 'absolute', left: railCentreX - width / 2, top: nodeCentreY, bottom: -nodeCentreY };
  if (step.kind === 'ride') return <View style={[frame, { width, backgroundColor: colour }]} />;
  return <DottedRail width={width} style={[frame, { marginTop: NODE_SIZE / 2 + spacing.xs }]} />;
}

function describeTransfer({ kind, leg, walkMinutes, waitMinutes }, t) {
  const wait = { duration: formatDuration(waitMinutes, t) };
  if (kind === 'wait') {
    return joinDetails([t('planner.itinerary.changeHere'), waitMinutes > 0 && t('planner.itinerary.wait', wait)]);
  }
  return joinDetails([
    t('planner.itinerary.walk', { duration: formatDuration(walkMinutes, t) }),
    formatDistance(leg.metres, t),
    waitMinutes > 0 && t('planner.itinerary.wait', wait),
  ]);
}

/**
 * One result of `listTimelineSteps`. `end` is 'from' on the first step and 'to' on the last; there, `endName` names
 * a place that is not a stop. `alerts` are those of the step's ride. `onPress` receives the step's view.
 */
export function TimelineStep({ step, end, endName, alerts, isSelected, nowMs, onPress, onPressAlert }) {
  const { t, formatClock } = useTextFormat();
  const styles = useStyles();
  const theme = useTheme();
  const viewRef = useRef(null);
  const { kind, place, leg, previousLeg } = step;
  const stopDetails = kind === 'ride' && describeStop(place, t);
  const route = leg?.route ?? previousLeg?.route;
  const colour = route && getRouteLineColour(route.colour, theme);
  const node = end ? <EndDot end={end} size={NODE_SIZE} /> : <View style={[styles.node, { borderColor: colour }]} />;
  const time = (
    <Text variant="bodyStrong" isTabular>
      {formatClock(step.time)}
    </Text>
  );

  return (
    <View ref={viewRef} collapsable={false} style={isSelected && styles.selected}>
      {kind !== 'arrival' && <Rail step={step} colour={colour} />}
      <Touchable
        testID={`timeline-${kind}`}
        feedback="highlight"
        accessibilityHint={t('planner.itinerary.showOnMap')}
        onPress={() => onPress(viewRef.current)}
        style={styles.summary}
      >
        <TimelineRow time={time} node={node}>
          <Text variant="rowTitle">{place.name ?? endName}</Text>
          {Boolean(stopDetails) && (
            <Text variant="detail" tone="secondary">
              {stopDetails}
            </Text>
          )}
          {kind === 'ride' && (
            <View style={styles.ride}>
              <RideSummary ride={leg} nowMs={nowMs} />
              <ChangeWarning ride={leg} waitMinutes={step.waitMinutes} />
            </View>
          )}
          {(kind === 'walk' || kind === 'wait') && (
            <View style={styles.transfer}>
              <InlineIcon name={kind === 'walk' ? 'walk' : 'clock'} size={18} tone="secondary" />
              <Text variant="detail" tone="secondary" style={styles.transferText}>
                {describeTransfer(step, t)}
              </Text>
            </View>
          )}
        </TimelineRow>
      </Touchable>
      {alerts.length > 0 && (
        <TimelineRow>
          <View style={styles.alerts}>
            <AlertLine alerts={alerts} onPressAlert={onPressAlert} />
          </View>
        </TimelineRow>
      )}
      {kind === 'ride' && <PassedStops ride={leg} colour={colour} />}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  // Translucent, because the rail of the previous step runs beneath it.
  selected: { backgroundColor: `${theme.tones.blue.bright}0F` },
  summary: { minHeight: TOUCH_TARGET, paddingTop: spacing.sm },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderRadius: radii.full,
    borderWidth: 3.5,
    backgroundColor: theme.colours.white,
  },
  ride: { gap: spacing.sm, marginTop: spacing.sm },
  alerts: { marginTop: spacing.sm },
  transfer: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 10 },
  transferText: { flex: 1 },
}));
