import { View } from 'react-native';
import { radii } from '../../config/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { getRouteLineColour, getRouteTextColour } from '../../utils/routeColours';
import { Icon } from '../ui/Icon';

const BUS_SIZE = 30;

function RailBus({ route, style }) {
  return (
    <View style={[useStyles().bus, { backgroundColor: route.colour }, style]}>
      <Icon name={route.vehicleKind === 'ferry' ? 'ferry' : 'bus'} size={17} colour={getRouteTextColour(route)} />
    </View>
  );
}

/**
 * One row's stretch of the rail. A bus lies on the edge between its last stop and its next, and both rows draw it,
 * because a recycling list does not guarantee which of them is painted on top.
 */
export function Rail({ route, item, nextItem, isFirst }) {
  const theme = useTheme();
  const styles = useStyles();
  const colour = item.isPassed ? theme.tones.neutral.bright : getRouteLineColour(route.colour, theme);
  const isEnd = isFirst || !nextItem;
  return (
    <View style={styles.rail}>
      <View style={[styles.line, !isFirst && { backgroundColor: colour }]} />
      <View style={[styles.line, nextItem && { backgroundColor: colour }]} />
      <View
        style={[styles.stop, isEnd && styles.endStop, { borderColor: colour }, item.isRiderStop && styles.riderStop]}
      />
      {item.vehicles.length > 0 && <RailBus route={route} style={!isFirst && styles.arrivingBus} />}
      {nextItem?.vehicles.length > 0 && <RailBus route={route} style={styles.departedBus} />}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  rail: { width: 32, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  line: { flex: 1, width: 5 },
  stop: {
    position: 'absolute',
    width: 13,
    height: 13,
    borderWidth: 3,
    borderRadius: radii.full,
    backgroundColor: theme.colours.surface,
  },
  endStop: { width: 19, height: 19, borderWidth: 5 },
  riderStop: {
    width: 19,
    height: 19,
    borderWidth: 3,
    borderColor: theme.colours.white,
    backgroundColor: theme.tones.blue.bright,
    ...theme.shadows.card,
  },
  bus: {
    position: 'absolute',
    width: BUS_SIZE,
    height: BUS_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: theme.colours.white,
  },
  arrivingBus: { top: -BUS_SIZE / 2 },
  departedBus: { bottom: -BUS_SIZE / 2 },
}));
