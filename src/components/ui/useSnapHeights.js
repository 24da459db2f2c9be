import { useMemo, useSyncExternalStore } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import { useMapScope } from '../map/mapScope';

/** An expanded sheet stops beneath the top bar only if that leaves it this fraction of the map's height. */
const MIN_EXPANDED_FRACTION = 0.75;

/**
 * Converts `snapPoints` to heights in points. `topBarBottom` is 0 without a top bar. The highest snap point never cuts
 * through the top bar: it stops beneath a short one and covers a tall one.
 */
export function resolveSnapHeights(snapPoints, { mapHeight, safeTop, topBarBottom }) {
  const maxHeight = mapHeight - safeTop;
  const heightBeneathBar = mapHeight - topBarBottom - spacing.sm;
  return snapPoints.map((snapPoint, index) => {
    const height = Math.min(maxHeight, snapPoint <= 1 ? snapPoint * mapHeight : snapPoint);
    const reachesTopBar = index === snapPoints.length - 1 && height > heightBeneathBar;
    if (!reachesTopBar) return Math.round(height);
    return Math.round(heightBeneathBar >= mapHeight * MIN_EXPANDED_FRACTION ? heightBeneathBar : maxHeight);
  });
}

/** The sheet's snap heights. The array keeps its identity while the values stay the same. */
export function useSnapHeights(snapPoints, mapHeight) {
  const safeTop = useSafeAreaInsets().top;
  const { insets } = useMapScope();
  // The sheet writes other insets itself, and must not render again for them.
  const topBarBottom = useSyncExternalStore(insets.subscribe, () => insets.get().top);
  const heightsKey = resolveSnapHeights(snapPoints, { mapHeight, safeTop, topBarBottom }).join();
  return useMemo(() => heightsKey.split(',').map(Number), [heightsKey]);
}
