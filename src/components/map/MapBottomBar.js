import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { OVERLAY_MARGIN, SIDE_COLUMN_INSET, SIDE_COLUMN_WIDTH, useMeasuredHeight } from './overlayLayout';
import { useMapInset } from './useMapInset';
import { useMapSafeBottom } from './useMapSafeBottom';

/** Floats its children at the bottom of a screen that has no sheet, and pads the camera for them. */
export function MapBottomBar({ children }) {
  const isWideLayout = useIsWideLayout();
  const bottom = useMapSafeBottom() + OVERLAY_MARGIN;
  const [height, handleLayout] = useMeasuredHeight();
  useMapInset(isWideLayout ? 'left' : 'bottom', isWideLayout ? SIDE_COLUMN_INSET : bottom + height);

  return (
    <View style={[styles.bar, isWideLayout ? styles.column : styles.fullWidth, { bottom }]} onLayout={handleLayout}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: OVERLAY_MARGIN, maxHeight: '70%', gap: spacing.sm, pointerEvents: 'box-none' },
  fullWidth: { right: OVERLAY_MARGIN },
  column: { width: SIDE_COLUMN_WIDTH },
});
