import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapScope } from './mapScope';
import { useObservable } from './observable';

/** The points of the map that the home bar covers: zero while the tab bar lies between them. */
export function useMapSafeBottom() {
  const mapHeight = useObservable(useMapScope().viewport.size)?.height ?? 0;
  const heightBelowMap = useSafeAreaFrame().height - mapHeight;
  return Math.max(0, useSafeAreaInsets().bottom - Math.max(0, heightBelowMap));
}
