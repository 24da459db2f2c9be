import { View } from 'react-native';
import { radii } from '../../config/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { getRouteTextColour } from '../../utils/routeColours';
import { Icon } from '../ui/Icon';

/** One row's stretch of the rail: a stop's disc on the line, or the bus whose next stop it is. */
export function Rail({ route, isFirst, isLast, isPassed, isRunFront, isRiderStop, hasVehicle }) {
  const theme = useTheme();
  const styles = useStyles();
  const passedColour = theme.tones.neutral.bright;
  const colour = isPassed ? passedColour : route.colour;
  return (
    <View style={styles.rail}>
      <View style={[styles.line, !isFirst && { backgroundColor: isRunFront ? passedColour : colour }]} />
      {hasVehicle ? (
        <View testID="rail-bus" style={[styles.bus, { backgroundColor: route.colour }]}>
          <Icon name={route.vehicleKind === 'ferry' ? 'ferry' : 'bus'} size={17} colour={getRouteTextColour(route)} />
        </View>
      ) : (
        <View
          style={[
            styles.stop,
            (isFirst || isLast) && styles.endStop,
            { borderColor: colour },
            isRiderStop && styles.riderStop,
          ]}
        />
      )}
      <View style={[styles.line, !isLast && { backgroundColor: colour }]} />
    </View>
  );
}

const useStyles = createStyles((theme) => {
  // The negative margin closes the gap between the round mark and the square ends of the line.
  const mark = { zIndex: 1, marginVertical: -1, borderRadius: radii.full };
  return {
    rail: { width: 32, alignSelf: 'stretch', alignItems: 'center' },
    line: { flex: 1, width: 5 },
    stop: { ...mark, width: 13, height: 13, borderWidth: 3, backgroundColor: theme.colours.surface },
    endStop: { width: 19, height: 19, borderWidth: 5 },
    riderStop: {
      width: 21,
      height: 21,
      borderWidth: 3,
      borderColor: theme.colours.white,
      backgroundColor: theme.tones.blue.bright,
      ...theme.shadows.card,
    },
    bus: {
      ...mark,
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: theme.colours.white,
      ...theme.shadows.floating,
    },
  };
});
