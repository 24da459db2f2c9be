import { View } from 'react-native';

import { radii } from '../../../config/theme';
import { createStyles, useTheme } from '../../../hooks/useTheme';
import { getRouteLineColour } from '../../../utils/routeColours';

/** One segment for each stop of a ride, filled up to the one being approached. It repeats the headline. */
export function StopProgress({ stopCount, remainingStopCount, colour }) {
  const styles = useStyles();
  const backgroundColor = getRouteLineColour(colour, useTheme());
  const currentIndex = stopCount - remainingStopCount;
  return (
    <View aria-hidden style={styles.track}>
      {Array.from({ length: stopCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index <= currentIndex && { backgroundColor },
            index === currentIndex && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  track: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 8, borderRadius: radii.full, backgroundColor: theme.colours.border },
  current: { opacity: 0.5 },
}));
