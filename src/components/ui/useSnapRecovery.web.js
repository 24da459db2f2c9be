import { useAnimatedReaction } from 'react-native-reanimated';

/**
 * A browser lays a covered screen out at zero size, where every snap point is at position 0. BottomSheet takes that for
 * the lowest, and jumps to `lowestTop` when the screen returns. This snaps it back to `index`.
 */
export function useSnapRecovery({ sheetRef, sheetTop, lowestTop, index }) {
  useAnimatedReaction(
    () => sheetTop.get(),
    (top, previousTop) => {
      if (previousTop === 0 && top === lowestTop) sheetRef.current.snapToIndex(index, { duration: 0 });
    },
  );
}
