import { css, Easing, useReducedMotion } from 'react-native-reanimated';
import { motionMs } from '../../config/theme';

/** The `withTiming` configuration of a sheet, and of whatever must move in step with one. */
export const SHEET_TIMING = { duration: motionMs.normal, easing: Easing.out(Easing.cubic) };

// The distances are short, so that the content can be read from its first frame.
const ENTRANCE_KEYFRAMES = {
  bottom: css.keyframes({ from: { transform: [{ translateY: 48 }] }, to: { transform: [{ translateY: 0 }] } }),
  left: css.keyframes({ from: { transform: [{ translateX: -24 }] }, to: { transform: [{ translateX: 0 }] } }),
  right: css.keyframes({ from: { transform: [{ translateX: 24 }] }, to: { transform: [{ translateX: 0 }] } }),
};

/** A style that slides an Animated.View in from `edge`, a key of the above, on mount. Null under reduced motion. */
export function useEntranceStyle(edge) {
  if (useReducedMotion()) return null;
  return {
    animationName: ENTRANCE_KEYFRAMES[edge],
    animationDuration: motionMs.normal,
    animationTimingFunction: 'ease-out',
  };
}
