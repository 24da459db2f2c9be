import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motionMs, radii, TOUCH_TARGET } from '../../config/theme';
import { createStyles } from '../../hooks/useTheme';
import { playLightHaptic } from '../../services/haptics';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

/** A switch with a full-size touch target. `label` is its spoken name. */
export function Toggle({ label, value, onValueChange, isDisabled }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motionMs.fast }) }],
  }));

  function handlePress() {
    playLightHaptic();
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.track, value && !isDisabled && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  track: { width: 48, height: 28, padding: 3, borderRadius: radii.full, backgroundColor: theme.colours.outline },
  trackOn: { backgroundColor: theme.tones.blue.bright },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: theme.colours.white },
}));
