import { FlashList } from '@shopify/flash-list';
import { Platform } from 'react-native';
import { motionMs } from '../../config/theme';
import { useHasElapsed } from '../../hooks/useHasElapsed';

/** FlashList's defaults, in points. */
const DRAW_DISTANCE = Platform.select({ web: 500, default: 250 });
// By default, FlashList fills its first screen two rows at a time, with a layout pass after each pair.
const OVERRIDE_PROPS = { initialDrawBatchSize: 20 };

/** A FlashList that mounts only its visible rows while its screen slides in, and the rows around them afterwards. */
export function VirtualList(props) {
  const hasEntered = useHasElapsed(motionMs.normal);
  return <FlashList drawDistance={hasEntered ? DRAW_DISTANCE : 0} overrideProps={OVERRIDE_PROPS} {...props} />;
}
