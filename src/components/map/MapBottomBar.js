import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { CREDIT_HEIGHT, OVERLAY_MARGIN, useMeasuredHeight, useSideColumn, useTopBarEnd } from './overlayLayout';
import { useMapInset } from './useMapInset';
import { useMapSafeArea } from './useMapSafeArea';

/**
 * Floats its children at the bottom of a screen that has no sheet, and pads the camera for them. It never reaches the
 * top bar, so a child with `flexShrink` can scroll.
 */
export function MapBottomBar({ children }) {
  const isWideLayout = useIsWideLayout();
  const column = useSideColumn();
  const top = useTopBarEnd();
  const bottom = useMapSafeArea().bottom + OVERLAY_MARGIN;
  const [height, handleLayout] = useMeasuredHeight();
  useMapInset('bottom', isWideLayout ? 0 : bottom + height);
  useMapInset('controls', isWideLayout ? 0 : CREDIT_HEIGHT);

  return (
    <View style={[styles.area, isWideLayout ? column : styles.fullWidth, { top, bottom }]}>
      <View style={[styles.bar, !isWideLayout && styles.limited]} onLayout={handleLayout}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  fullWidth: { left: OVERLAY_MARGIN, right: OVERLAY_MARGIN },
  limited: { maxHeight: '80%' },
  bar: { flexShrink: 1, gap: spacing.sm, pointerEvents: 'box-none' },
});
