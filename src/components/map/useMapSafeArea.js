import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapScope } from './mapScope';
import { useObservable } from './observable';

/** The points of the map that the system covers at each edge: zero where the tab bar or the rail lies between them. */
export function useMapSafeArea() {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const mapSize = useObservable(useMapScope().viewport.size) ?? frame;
  const subtractGap = (inset, gap) => Math.max(0, inset - Math.max(0, gap));
  return {
    ...insets,
    left: subtractGap(insets.left, frame.width - mapSize.width),
    bottom: subtractGap(insets.bottom, frame.height - mapSize.height),
  };
}
