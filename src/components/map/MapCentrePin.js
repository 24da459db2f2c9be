import { Image, StyleSheet, View } from 'react-native';
import { MARK_IMAGES } from '../../config/mapStyle/markImages';
import { getUncoveredArea } from './camera/framing';
import { useMapScope } from './mapScope';
import { useObservable } from './observable';

const PIN_WIDTH = 36;
const PIN_HEIGHT = 44;

/** A fixed pin whose tip is at the position that the camera's `getCentre` returns. */
export function MapCentrePin() {
  const scope = useMapScope();
  const size = useObservable(scope.viewport.size);
  const insets = useObservable(scope.insets);
  if (!size) return null;

  const { centreX, centreY } = getUncoveredArea(size, insets);
  return (
    <View aria-hidden style={[styles.pin, { left: centreX - PIN_WIDTH / 2, top: centreY - PIN_HEIGHT }]}>
      <Image source={MARK_IMAGES.pin} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', pointerEvents: 'none' },
  image: { width: PIN_WIDTH, height: PIN_HEIGHT },
});
